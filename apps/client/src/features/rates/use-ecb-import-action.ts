import { AppError } from "@iom/core/errors";
import { LIMITS } from "@iom/core/limits";
import { useTranslation } from "react-i18next";
import { api } from "../../data/api";
import { useDisabledReason } from "../../data/member";
import { refreshQueries } from "../../data/query-cache";
import { readFileBytes } from "../../platform/file-bytes";
import { pickFiles } from "../../platform/pick-files";
import type { Action } from "../../ui/action";
import { UploadIcon } from "../../ui/icons";
import { showToast } from "../../ui/toast";
import { useFormatter } from "../../ui/use-formatter";

/** Windows reports a zip and a CSV file under types of its own. */
const ECB_CONTENT_TYPES = [
  "application/zip",
  "application/x-zip-compressed",
  "text/csv",
  "text/comma-separated-values",
  "application/vnd.ms-excel",
];

export function useEcbImportAction(): Action {
  const { t } = useTranslation();
  const formatter = useFormatter();

  // Not through the outbox, which stores JSON: the file is still there to pick again.
  async function importFile(): Promise<void> {
    const [file] = await pickFiles({ contentTypes: ECB_CONTENT_TYPES });
    if (!file) return;
    if (file.size > LIMITS.fileBytes) throw new AppError("payload_too_large");
    const { addedDayCount: count, lastDate } = await api.importEcbRates({
      bytes: await readFileBytes(file),
    });
    await refreshQueries();
    const date = formatter.formatDate(lastDate);
    showToast({
      text: count > 0 ? t("rates.imported", { count, date }) : t("rates.alreadyImported"),
    });
  }

  return {
    label: t("rates.importEcb"),
    icon: UploadIcon,
    onPress: importFile,
    disabledReason: useDisabledReason("importEcbRates"),
  };
}
