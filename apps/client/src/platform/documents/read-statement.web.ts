import type { StatementAnswers } from "@iom/reader/statements/questions";
import type { StatementReading } from "@iom/reader/statements/read-statement";
import type { StatementWorker } from "../../../workers/statement-worker";
import { WorkerClient } from "./worker-client.web";

const statementWorker = new WorkerClient<StatementWorker>("/vendor/statement-worker.js");

export function readStatementOnDevice(
  bytes: Uint8Array,
  answers: StatementAnswers,
  signal: AbortSignal,
): Promise<StatementReading> {
  return statementWorker.enqueueCall(signal, (api) => api.readBytes(bytes, answers));
}
