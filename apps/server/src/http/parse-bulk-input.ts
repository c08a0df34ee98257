import { parseInput, toFieldErrors } from "@iom/core/contract/field-errors";
import { AppError, type FieldErrors } from "@iom/core/errors";
import { z } from "zod";
import { mapInTimeSlices } from "../time-slices";
import { ensureStorableText } from "./storable-text";

type Fields = Record<string, unknown>;

async function parseItems(
  key: string,
  schema: z.core.$ZodType,
  items: unknown[],
): Promise<unknown[]> {
  const errors: FieldErrors = {};
  const parsedItems = await mapInTimeSlices(items, (item, index) => {
    const result = z.safeParse(schema, item, { reportInput: true });
    if (!result.success) {
      Object.assign(errors, toFieldErrors(result.error, [key, index]));
      return null;
    }
    ensureStorableText(result.data as Fields, `${key}.${index}.`);
    return result.data;
  });
  if (Object.keys(errors).length > 0) throw new AppError("invalid_input", {}, errors);
  return parsedItems;
}

/** Validates an input whose arrays hold thousands of objects, without stalling other requests. */
export async function parseBulkInput(schema: z.ZodObject, fields: Fields): Promise<Fields> {
  const input: Fields = {};
  for (const [key, field] of Object.entries(schema.shape)) {
    if (field instanceof z.ZodArray) {
      // The length is checked first, so that an oversized array is refused quickly.
      const uncheckedItems = field.clone({ ...field.def, element: z.unknown() });
      const { [key]: items = [] } = parseInput(z.object({ [key]: uncheckedItems }), fields);
      input[key] = await parseItems(key, field.element, items);
    } else {
      const parsedField = parseInput(z.object({ [key]: field }), fields);
      ensureStorableText(parsedField);
      Object.assign(input, parsedField);
    }
  }
  return input;
}
