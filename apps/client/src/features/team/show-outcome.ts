import { i18n } from "@iom/core/locales/i18n";
import type { WriteOutcome } from "../../data/outbox";
import { showToast } from "../../ui/toast";

/** An owner must not read that an access has changed while the write is still queued. */
export function showOutcome(outcome: WriteOutcome, savedText: string): void {
  showToast({ text: outcome === "saved" ? savedText : i18n.t("outbox.queued") });
}
