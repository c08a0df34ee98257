import type { ImportFile } from "@iom/core/contract/import-files";
import type { Import } from "@iom/core/contract/imports";
import { DOCUMENT_TYPES } from "@iom/core/file-kinds";
import { isHidden, omitHidden } from "@iom/core/permissions";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { pickFiles } from "../../platform/pick-files";
import { runAction } from "../../ui/action";
import { IconButton } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { EmptyNote } from "../../ui/empty-state";
import { PlusIcon, XIcon } from "../../ui/icons";
import { OptionRow } from "../../ui/option-row";
import { Section } from "../../ui/section";
import { Row, Stack } from "../../ui/stack";
import { FileLink } from "../files/file-link";
import type { ImportFiles } from "./use-import-files";

const DOCUMENT_KINDS = ["proforma", "shipping_document"] as const;

export function ImportDocuments({
  order,
  files,
}: {
  order: Import;
  files: ImportFiles;
}): ReactNode {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const proformaFile = omitHidden(order.proformaFile);

  // The dialog closes after the picker: iOS presents nothing over a modal that is closing.
  async function addDocuments(kind: ImportFile["kind"]): Promise<void> {
    const pickedFiles = await pickFiles({ contentTypes: DOCUMENT_TYPES, multiple: true });
    setIsAdding(false);
    await files.attachFiles(kind, pickedFiles);
  }

  return (
    <Section
      title={t("importFiles.documents")}
      action={{ label: t("common.add"), icon: PlusIcon, onPress: () => setIsAdding(true) }}
    >
      {proformaFile && <FileLink label={t("imports.proforma")} file={proformaFile} />}
      {files.documents.map((file) => (
        <Row key={file.key}>
          <Stack grow>
            <FileLink label={t(`importFiles.kind.${file.kind}`)} file={file} />
          </Stack>
          <IconButton
            label={t("common.removeLine", { line: file.name })}
            icon={XIcon}
            onPress={() => runAction(() => files.removeFile(file))}
          />
        </Row>
      ))}
      {!proformaFile && files.documents.length === 0 && (
        <EmptyNote>{t("importFiles.noDocuments")}</EmptyNote>
      )}
      {isAdding && (
        <Dialog title={t("importFiles.addDocument")} onClose={() => setIsAdding(false)}>
          <Stack>
            {DOCUMENT_KINDS.map((kind) => (
              <OptionRow
                key={kind}
                label={t(`importFiles.kind.${kind}`)}
                detail={t(`importFiles.readers.${kind}`)}
                isDisabled={kind === "proforma" && isHidden(order.proformaFile)}
                onPress={() => runAction(() => addDocuments(kind))}
              />
            ))}
          </Stack>
        </Dialog>
      )}
    </Section>
  );
}
