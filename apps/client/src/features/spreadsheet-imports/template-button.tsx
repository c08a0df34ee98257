import type { SpreadsheetKind } from "@iom/core/spreadsheets";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { buildTemplateOnDevice } from "../../platform/documents/read-spreadsheet";
import { saveDownload } from "../../platform/save-download";
import { Button } from "../../ui/button";
import { DownloadIcon } from "../../ui/icons";
import { useWritableFields } from "./use-writable-fields";

export function TemplateButton({ kind }: { kind: SpreadsheetKind }): ReactNode {
  const { t } = useTranslation();
  const fields = useWritableFields(kind);

  async function saveTemplate(): Promise<void> {
    const columns = fields.map((field) => ({
      field,
      heading: t(`spreadsheetImports.fields.${field}`),
    }));
    await saveDownload({
      name: `${t(`spreadsheetImports.templateName.${kind}`)}.xlsx`,
      contentType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
      bytes: await buildTemplateOnDevice(columns),
    });
  }

  return (
    <Button label={t("spreadsheetImports.template")} icon={DownloadIcon} onPress={saveTemplate} />
  );
}
