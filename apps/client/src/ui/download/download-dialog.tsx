import { endpoints } from "@iom/core/contract/api";
import { TABLE_FORMATS, type TableFormat } from "@iom/core/contract/exports";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "../dialog";
import { FileSpreadsheetIcon, FileTextIcon } from "../icons";
import { OptionRow } from "../option-row";
import { Stack } from "../stack";
import { Text } from "../text";
import { DownloadProgress } from "./download-progress";
import type { DownloadRequest } from "./use-download";

const FORMAT_ICONS = { xlsx: FileSpreadsheetIcon, csv: FileTextIcon };

interface DownloadDialogProps {
  title: string;
  /** Above the choice of format. */
  hint?: string;
  request: DownloadRequest;
  onClose: () => void;
}

/** Asks for the format where the endpoint has several, then downloads the file. */
export function DownloadDialog({ title, hint, request, onClose }: DownloadDialogProps): ReactNode {
  const { t } = useTranslation();
  const [format, setFormat] = useState<TableFormat | null>(null);
  const [attemptCount, setAttemptCount] = useState(1);
  const needsFormat = format === null && "format" in endpoints[request.endpoint].input.shape;

  return (
    <Dialog title={title} onClose={onClose}>
      {needsFormat ? (
        <>
          {hint !== undefined && <Text color="textMuted">{hint}</Text>}
          <Stack>
            {TABLE_FORMATS.map((value) => (
              <OptionRow
                key={value}
                label={t(`exports.formats.${value}`)}
                detail={t(`exports.formatHints.${value}`)}
                icon={FORMAT_ICONS[value]}
                onPress={() => setFormat(value)}
              />
            ))}
          </Stack>
        </>
      ) : (
        <DownloadProgress
          key={attemptCount}
          request={request}
          format={format}
          onRetry={() => setAttemptCount(attemptCount + 1)}
          onClose={onClose}
        />
      )}
    </Dialog>
  );
}
