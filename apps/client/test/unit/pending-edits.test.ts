import { expect, test } from "vitest";
import { applyPendingEdits } from "../../src/data/pending-edits";

const RECORD = { id: "1", version: 3, name: "Old", city: "Paris" };
const RENAMING = { input: { id: "1", version: 3, name: "New" } };

test("successive edits are laid over a record in order", () => {
  const moving = { input: { id: "1", version: 4, city: "Lyon" } };
  expect(applyPendingEdits(RECORD, [RENAMING, moving])).toEqual({
    id: "1",
    version: 5,
    name: "New",
    city: "Lyon",
  });
});

test("an edit is laid over its own row of a page", () => {
  const page = {
    items: [
      { id: "1", name: "Old" },
      { id: "2", name: "Other" },
    ],
  };
  expect(applyPendingEdits(page, [RENAMING]).items).toMatchObject([
    { name: "New" },
    { name: "Other" },
  ]);
});

test("a parked edit is not shown", () => {
  expect(applyPendingEdits(RECORD, [{ ...RENAMING, refusal: { code: "forbidden" } }])).toEqual(
    RECORD,
  );
});

test("an edit does not hide a newer version from the server", () => {
  const newer = { ...RECORD, version: 4, name: "Theirs" };
  expect(applyPendingEdits(newer, [RENAMING])).toEqual(newer);
});
