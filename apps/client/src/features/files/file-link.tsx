import type { Download, StoredFile } from "@iom/core/contract/files";
import { useState, type ReactNode } from "react";
import { api } from "../../data/api";
import { readUnsentFile } from "../../data/unsent-files";
import { saveDownload } from "../../platform/save-download";
import { runAction } from "../../ui/action";
import { DownloadIcon, FileTextIcon } from "../../ui/icons";
import { OptionRow } from "../../ui/option-row";
import { FileViewer, isViewable } from "./file-viewer";

/** Opens a PDF or a photo in the app, and downloads any other file. */
export function FileLink({ label, file }: { label: string; file: StoredFile }): ReactNode {
  const [openFile, setOpenFile] = useState<Download | null>(null);

  async function fetchFile(): Promise<void> {
    const download =
      (await readUnsentFile(file.key)) ?? (await api.downloadFile({ key: file.key }));
    if (isViewable(file)) setOpenFile(download);
    else await saveDownload(download);
  }

  return (
    <>
      <OptionRow
        icon={isViewable(file) ? FileTextIcon : DownloadIcon}
        label={label}
        detail={file.name}
        onPress={() => runAction(fetchFile)}
      />
      {openFile && <FileViewer file={openFile} onClose={() => setOpenFile(null)} />}
    </>
  );
}
