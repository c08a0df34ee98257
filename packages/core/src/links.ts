// This module imports no schema, because the portals load it.

export const LINK_KINDS = ["catalogue", "store", "picker", "driver"] as const;

export type LinkKind = (typeof LINK_KINDS)[number];

export interface LinkAddress {
  kind: LinkKind;
  token: string;
}

export const LINK_TOKEN_LENGTH = 32;

const LINK_PATH_PATTERN = /\/p\/(\w+)\/(\w+)/;

export function buildLinkUrl(origin: string, { kind, token }: LinkAddress): string {
  return `${origin}/p/${kind}/${token}`;
}

/** Reads a web address or a deep link. Null when it is not a portal's. */
export function parseLinkUrl(url: string): LinkAddress | null {
  const [, name, token] = LINK_PATH_PATTERN.exec(url) ?? [];
  const kind = LINK_KINDS.find((candidate) => candidate === name);
  return kind && token ? { kind, token } : null;
}
