import type { StatementAnswers } from "@iom/reader/statements/questions";
import type { StatementReading } from "@iom/reader/statements/read-statement";
import { runUntilAborted } from "./abort";

export function readStatementOnDevice(
  bytes: Uint8Array,
  answers: StatementAnswers,
  signal: AbortSignal,
): Promise<StatementReading> {
  return runUntilAborted(signal, async () => {
    // Evaluating the readers on first use keeps them out of the app's start-up.
    const { readStatement } = await import("@iom/reader/statements/read-statement");
    return readStatement(bytes, answers);
  });
}
