import { readStatement } from "../../src/statements/read-statement";

export function readText(content: string | Uint8Array, answers = {}) {
  return readStatement(Buffer.from(content), answers);
}

export function readAccounts(content: string | Uint8Array, answers = {}) {
  const reading = readText(content, answers);
  if (!("statement" in reading)) throw new Error(JSON.stringify(reading));
  return reading.statement.accounts;
}

export function readLines(content: string | Uint8Array, answers = {}) {
  return readAccounts(content, answers).flatMap((account) => account.lines);
}

export function readAmounts(content: string | Uint8Array, answers = {}) {
  return readLines(content, answers).map((line) => line.amount);
}
