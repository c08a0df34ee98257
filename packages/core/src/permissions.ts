export const RIGHTS = ["purchasePrices", "costs", "cash", "sell", "stock"] as const;

/** What an owner can grant to a member. */
export type Right = (typeof RIGHTS)[number];

export const ROLES = ["member", "owner"] as const;

export type Role = (typeof ROLES)[number];

export const PERMISSIONS = [...RIGHTS, "owner"] as const;

export type Permission = (typeof PERMISSIONS)[number];

/** Landed cost, margin, markup, suggested price and stock value each reveal both. */
export const LANDED_COST_RIGHTS = ["purchasePrices", "costs"] as const;

export function listPermissions(user: { role: Role; rights: readonly string[] }): Permission[] {
  if (user.role === "owner") return [...PERMISSIONS];
  return RIGHTS.filter((right) => user.rights.includes(right));
}

export function hasPermissions(
  granted: readonly Permission[],
  required: readonly Permission[],
): boolean {
  return required.every((permission) => granted.includes(permission));
}

/** Replaces a figure that the reader may not see. Null means unknown, which is different. */
export const HIDDEN = { hidden: true } as const;

export type Hidden = typeof HIDDEN;

export function isHidden(value: unknown): value is Hidden {
  return typeof value === "object" && value !== null && "hidden" in value;
}

/** In an update, undefined leaves the column as it is. */
export function omitHidden<Value>(value: Value): Exclude<Value, Hidden> | undefined {
  return isHidden(value) ? undefined : (value as Exclude<Value, Hidden>);
}
