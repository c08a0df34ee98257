import { expect, test } from "vitest";
import { mergeEdits } from "../../src/data/merge-edits";

const base = { name: "Old", city: "Paris", phone: null };

test("a field that one side changed keeps that side's value", () => {
  const versions = { base, mine: { ...base, name: "Mine" }, theirs: { ...base, phone: "01" } };
  const { fields, differences } = mergeEdits(versions);
  expect(fields).toEqual({ name: "Mine", city: "Paris", phone: "01" });
  expect(differences.map(({ changedBy }) => changedBy)).toEqual(["mine", "theirs"]);
});

test("a field that both sides changed follows the choice", () => {
  const versions = { base, mine: { ...base, city: "Lyon" }, theirs: { ...base, city: "Nice" } };
  const { fields, differences } = mergeEdits(versions, { city: "theirs" });
  expect(differences).toMatchObject([{ path: "city", changedBy: null }]);
  expect(fields.city).toBe("Nice");
});

test("without a base, every difference is left to the user", () => {
  const { differences } = mergeEdits({ base: null, mine: base, theirs: { ...base, phone: "01" } });
  expect(differences).toMatchObject([{ path: "phone", changedBy: null }]);
});

test("lines that each side added, removed or changed all take effect", () => {
  const [a, b, c, d] = ["a", "b", "c", "d"].map((id) => ({ id, qty: 1, unitPrice: "1" }));
  const { fields } = mergeEdits({
    base: { lines: [a, b] },
    mine: { lines: [{ ...a, qty: 5 }, b, c] },
    theirs: { lines: [{ ...a, unitPrice: "2" }, d] },
  });
  expect(fields.lines).toEqual([{ id: "a", qty: 5, unitPrice: "2" }, c, d]);
});

test("a line that one side changed and the other removed is left to the user", () => {
  const { differences } = mergeEdits({
    base: { lines: [{ id: "a", qty: 1 }] },
    mine: { lines: [{ id: "a", qty: 5 }] },
    theirs: { lines: [] },
  });
  expect(differences).toMatchObject([{ path: "lines.a", changedBy: null }]);
});
