import { expect, test } from "vitest";
import { DocumentError } from "../../src/sources/document-error";
import { captureOutcome, unwrapOutcome } from "../../src/sources/outcome";

async function sendAsJson(task: () => unknown) {
  return unwrapOutcome(JSON.parse(JSON.stringify(await captureOutcome(task))));
}

test("a value survives serialisation", async () => {
  await expect(sendAsJson(() => [1, 2])).resolves.toEqual([1, 2]);
});

test("a DocumentError keeps its class and reason", async () => {
  const error = new DocumentError("encrypted", "No password");
  await expect(sendAsJson(() => Promise.reject(error))).rejects.toStrictEqual(error);
});

test("another error is not blamed on the document", async () => {
  const result = sendAsJson(() => Promise.reject(new TypeError("Failed to fetch")));
  await expect(result).rejects.not.toBeInstanceOf(DocumentError);
});
