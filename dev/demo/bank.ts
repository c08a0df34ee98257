import { setTimeout } from "node:timers/promises";
import type { BankLine } from "@iom/core/contract/bank-lines";
import { acceptSuggestion } from "@iom/core/contract/bank-suggestions";
import type { ApiClient } from "@iom/core/contract/client";
import { LIMITS } from "@iom/core/limits";
import { toDemoDate } from "./demo-schedule";

const LAST_MATCHED_DAY = -8;
const POLL_INTERVAL_MS = 50;

function isOld(line: BankLine): boolean {
  return line.date <= toDemoDate(LAST_MATCHED_DAY);
}

/** Connects the simulated bank, and leaves the last week's lines to match. */
export async function reconcileBank(api: ApiClient): Promise<void> {
  await api.connectBank({ credentials: { login: "belleville", secretKey: "demo" } });
  while ((await api.getBankConnection({})).status === "syncing") await setTimeout(POLL_INTERVAL_MS);

  const { lines: certainLines } = await api.listCertainMatches({});
  await api.confirmBankMatches({ lines: certainLines.filter(isOld).map(acceptSuggestion) });

  const { items } = await api.listBankLines({ limit: LIMITS.pageSize });
  const overheads = items.filter((line) => isOld(line) && line.suggestions.length === 0);
  await api.setBankLinesAside({ lineIds: overheads.map((line) => line.id), isSetAside: true });
}
