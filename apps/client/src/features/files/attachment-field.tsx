import type { StoredFile } from "@iom/core/contract/files";
import { FILE_KINDS, type FileKind } from "@iom/core/file-kinds";
import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { createUpload, type Upload } from "../../data/writes";
import { pickFiles } from "../../platform/pick-files";
import { runAction } from "../../ui/action";
import { IconButton } from "../../ui/button";
import type { FieldProps } from "../../ui/form/field";
import { PaperclipIcon, XIcon } from "../../ui/icons";
import { OptionRow } from "../../ui/option-row";
import { Row, Stack } from "../../ui/stack";
import { FileLink } from "./file-link";

interface AttachmentFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  kind: FileKind;
  addLabel: string;
  /** The file that the record already cites. */
  storedFile: StoredFile | null | undefined;
  /** What the form must send with its write: the chosen file, or nothing. */
  uploads: readonly Upload[];
  onUploadsChange: (uploads: Upload[]) => void;
}

/** Holds the key of one file, which is uploaded when the form is saved. */
export function AttachmentField<Values extends FieldValues>(
  props: AttachmentFieldProps<Values>,
): ReactNode {
  const { control, name, label, addLabel, kind, storedFile, uploads, onUploadsChange } = props;
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const [upload] = uploads;

  async function chooseFile(): Promise<void> {
    const [file] = await pickFiles({ contentTypes: FILE_KINDS[kind].contentTypes });
    if (!file) return;
    const chosen = createUpload(kind, file);
    onUploadsChange([chosen]);
    field.onChange(chosen.key);
  }

  function removeFile(): void {
    onUploadsChange([]);
    field.onChange(null);
  }

  return (
    <Row>
      <Stack grow>
        {storedFile && storedFile.key === field.value ? (
          <FileLink label={label} file={storedFile} />
        ) : (
          <OptionRow
            icon={PaperclipIcon}
            label={field.value ? label : addLabel}
            detail={upload?.file.name}
            onPress={() => runAction(chooseFile)}
          />
        )}
      </Stack>
      {field.value && (
        <IconButton
          label={t("common.removeLine", { line: label })}
          icon={XIcon}
          onPress={removeFile}
        />
      )}
    </Row>
  );
}
