import { expect, test } from "vitest";
import { messages } from "../src/locales/messages";

function listTexts(english, french): { english: string; french: string }[] {
  if (typeof english === "string") return [{ english, french }];
  return Object.keys(english).flatMap((key) => listTexts(english[key], french[key]));
}

test("an owner's approval is never translated with 'valider'", () => {
  const approvals = Object.values(messages)
    .flatMap(({ en, fr }) => listTexts(en, fr))
    .filter(({ english }) => /approv/i.test(english));

  expect(approvals).not.toEqual([]);
  expect(approvals.filter(({ french }) => /valid/i.test(french))).toEqual([]);
});
