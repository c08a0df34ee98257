import { i18n } from "@iom/core/locales/i18n";
import type { WriteOutcome } from "../data/outbox";
import { showToast, type Toast } from "./toast";

/** Shows `savedToast` only for a write that the server has stored, never for a queued one. */
export function showWriteOutcome(outcome: WriteOutcome, savedToast: Toast): void {
  showToast(outcome === "saved" ? savedToast : { text: i18n.t("outbox.queued") });
}
