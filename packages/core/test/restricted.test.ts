import { expect, test } from "vitest";
import { z } from "zod";
import { compileRestrictedMapper, restricted } from "../src/contract/restricted";

const Cost = restricted(["costs"], z.string());

test("restricted fields are reached through objects, arrays and nullables", () => {
  const mapValue = compileRestrictedMapper(
    z.object({ rows: z.array(z.object({ name: z.string(), cost: Cost }).nullable()) }),
  );
  const mapped = mapValue({ rows: [{ name: "Mug", cost: "1" }, null] }, (_, required) => required);
  expect(mapped).toEqual({ rows: [{ name: "Mug", cost: ["costs"] }, null] });
});

test.each([
  ["record", z.record(z.string(), Cost)],
  ["tuple", z.tuple([Cost])],
  ["optional", Cost.optional()],
  ["union", z.union([z.object({ cost: Cost }), z.null()])],
])("a restricted field inside a %s is refused rather than leaked", (_, schema) => {
  expect(() => compileRestrictedMapper(schema)).toThrow(TypeError);
});
