import { captureOutcome, type Outcome } from "@iom/reader/sources/outcome";
import type { StatementAnswers } from "@iom/reader/statements/questions";
import { readStatement, type StatementReading } from "@iom/reader/statements/read-statement";
import { expose } from "comlink";

function readBytes(
  bytes: Uint8Array,
  answers: StatementAnswers,
): Promise<Outcome<StatementReading>> {
  return captureOutcome(() => readStatement(bytes, answers));
}

const api = { readBytes };
export type StatementWorker = typeof api;
expose(api);
