import { z } from "zod";
import type { Permission } from "../permissions";

export const HiddenMarker = z.object({ hidden: z.literal(true) });

const permissionsBySchema = new WeakMap<z.core.$ZodType, readonly Permission[]>();

/** Tags a field with the permissions needed to read or write it. Others get the HIDDEN marker. */
export function restricted<Schema extends z.ZodType>(
  permissions: readonly Permission[],
  schema: Schema,
): z.ZodUnion<readonly [Schema, typeof HiddenMarker]> {
  // The tag is on the marker, which survives the copies that .describe() or .refine() make.
  const marker = HiddenMarker.describe(`Hidden without: ${permissions.join(", ")}`);
  permissionsBySchema.set(marker, permissions);
  return z.union([schema, marker]);
}

/** Returns the replacement for the value of a restricted field. */
export type RestrictedVisitor = (value: unknown, required: readonly Permission[]) => unknown;

export type RestrictedMapper = (value: unknown, visit: RestrictedVisitor) => unknown;

function compileObject(schema: z.ZodObject): RestrictedMapper | null {
  const fields = Object.entries(schema.shape).flatMap(([key, fieldSchema]) => {
    const mapField = compileRestrictedMapper(fieldSchema);
    return mapField ? [{ key, mapField }] : [];
  });
  if (fields.length === 0) return null;

  return (value, visit) => {
    const copy = { ...(value as Record<string, unknown>) };
    for (const { key, mapField } of fields) copy[key] = mapField(copy[key], visit);
    return copy;
  };
}

function compileUnion(schema: z.ZodUnion): RestrictedMapper | null {
  const [valueSchema, marker] = schema.options;
  const required = marker && permissionsBySchema.get(marker);
  if (!valueSchema || !required) return rejectRestricted(schema.options);

  const mapValue = compileRestrictedMapper(valueSchema);
  return (value, visit) => visit(mapValue ? mapValue(value, visit) : value, required);
}

/** Fails at start-up rather than leak a field that the mapper cannot reach. */
function rejectRestricted(schemas: readonly z.core.$ZodType[]): null {
  if (schemas.some(compileRestrictedMapper)) {
    throw new TypeError("restricted() is supported in objects, arrays and nullables only");
  }
  return null;
}

/** Builds a function that visits the restricted fields of a value. Null when `schema` has none. */
export function compileRestrictedMapper(schema: z.core.$ZodType): RestrictedMapper | null {
  if (schema instanceof z.ZodObject) return compileObject(schema);
  if (schema instanceof z.ZodUnion) return compileUnion(schema);
  if (schema instanceof z.ZodDefault) return compileRestrictedMapper(schema.unwrap());

  if (schema instanceof z.ZodArray) {
    const mapItem = compileRestrictedMapper(schema.element);
    return mapItem && ((items, visit) => (items as unknown[]).map((item) => mapItem(item, visit)));
  }
  if (schema instanceof z.ZodNullable) {
    const mapValue = compileRestrictedMapper(schema.unwrap());
    return mapValue && ((value, visit) => (value === null ? null : mapValue(value, visit)));
  }

  const children = Object.values((schema as z.ZodType).def).flat();
  return rejectRestricted(children.filter((child) => child instanceof z.ZodType));
}
