import { AppError } from "@iom/core/errors";
import { i18n } from "@iom/core/locales/i18n";
import type { WriteOutcome } from "../../data/outbox";
import type { Upload } from "../../data/writes";
import { showToast } from "../../ui/toast";

/** Saves a review and says if it is queued. A file that the server refuses does not block it. */
export async function writeWithUploads(
  uploads: readonly Upload[],
  write: (uploads: readonly Upload[]) => Promise<WriteOutcome>,
): Promise<WriteOutcome> {
  const outcome = await write(uploads).catch((error: unknown) => {
    if (!(error instanceof AppError) || error.code !== "unsupported_file_type") throw error;
    showToast({ text: i18n.t("documents.notAttached") });
    return write([]);
  });
  if (outcome === "queued") showToast({ text: i18n.t("outbox.queued") });
  return outcome;
}
