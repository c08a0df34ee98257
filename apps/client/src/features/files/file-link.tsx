import type { StoredFile } from "@iom/core/contract/files";
import type { ReactNode } from "react";
import { api } from "../../data/api";
import { saveDownload } from "../../platform/save-download";
import { runAction } from "../../ui/action";
import { DownloadIcon } from "../../ui/icons";
import { OptionRow } from "../../ui/option-row";

export function FileLink({ label, file }: { label: string; file: StoredFile }): ReactNode {
  async function downloadFile(): Promise<void> {
    await saveDownload(await api.downloadFile({ key: file.key }));
  }
  return (
    <OptionRow
      icon={DownloadIcon}
      label={label}
      detail={file.name}
      onPress={() => runAction(downloadFile)}
    />
  );
}
