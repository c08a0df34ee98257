import { assert } from "vitest";
import type { TextPage } from "../../src/positioned-text";

export function listTexts(page: TextPage | null | undefined) {
  return page?.boxes.map(({ text }) => text);
}

export function findBox(page: TextPage | null | undefined, text: string) {
  const box = page?.boxes.find((candidate) => candidate.text === text);
  assert(box, `No box has the text "${text}"`);
  return box;
}
