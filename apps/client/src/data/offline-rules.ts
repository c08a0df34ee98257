import { endpoints } from "@iom/core/contract/api";
import type { Endpoint } from "@iom/core/contract/endpoint";
import { DAY_MS } from "@iom/core/dates";
import type { ErrorCode } from "@iom/core/errors";
import type { OutboxEntry } from "./outbox-entry";

/** The fields that hold bank details in writes that otherwise queue. */
const BANK_DETAIL_KEYS = ["account", "accountNumber", "iban", "bic"];

/** A clock that was set back by over a day does not extend the sign-in either. */
export function isConfirmationExpired(confirmedAt: number): boolean {
  return Math.abs(Date.now() - confirmedAt) > DAY_MS;
}

/** Why a write cannot be queued while the server is unreachable. Null if it can. */
export function getOfflineRefusal(
  { endpointName, input, origin }: Pick<OutboxEntry, "endpointName" | "input" | "origin">,
  confirmedAt: number,
): ErrorCode | null {
  const { isOnlineOnly }: Endpoint = endpoints[endpointName];
  if (isConfirmationExpired(confirmedAt)) return "offline_too_long";
  if (isOnlineOnly || input.shouldIssue) return "unreachable";

  const changesBankDetails = BANK_DETAIL_KEYS.some(
    (key) => (input[key] ?? null) !== (origin?.fields?.[key] ?? null),
  );
  return changesBankDetails ? "bank_details_offline" : null;
}
