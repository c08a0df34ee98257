import type { ImportFile } from "@iom/core/contract/import-files";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import { createUpload, writes } from "../../data/writes";
import type { LocalFile } from "../../platform/local-file";
import { pickPhotos, type PhotoSource } from "../../platform/pick-photos";
import { showToast } from "../../ui/toast";

/** Enough to read a carton's label. */
const PHOTO_MAX_LENGTH = 2000;

export interface ImportFiles {
  photos: ImportFile[];
  documents: ImportFile[];
  addPhotos: (source: PhotoSource) => Promise<void>;
  attachFiles: (kind: ImportFile["kind"], files: readonly LocalFile[]) => Promise<void>;
  removeFile: (file: ImportFile) => Promise<void>;
}

export function useImportFiles(importId: string): ImportFiles {
  const { t } = useTranslation();
  const { data: files = [] } = useQuery("listImportFiles", { importId });

  async function attachFiles(
    kind: ImportFile["kind"],
    pickedFiles: readonly LocalFile[],
  ): Promise<void> {
    for (const file of pickedFiles) {
      const upload = createUpload(kind, file);
      await writes.attachImportFile({ importId, fileKey: upload.key }, [upload]);
    }
  }

  async function addPhotos(source: PhotoSource): Promise<void> {
    await attachFiles(
      "factory_photo",
      await pickPhotos({ source, maxLength: PHOTO_MAX_LENGTH, multiple: true }),
    );
  }

  async function removeFile({ key }: ImportFile): Promise<void> {
    const link = { importId, fileKey: key };
    await writes.detachImportFile(link);
    showToast({ text: t("importFiles.removed"), onUndo: () => writes.attachImportFile(link) });
  }

  return {
    photos: files.filter((file) => file.kind === "factory_photo"),
    documents: files.filter((file) => file.kind !== "factory_photo"),
    addPhotos,
    attachFiles,
    removeFile,
  };
}
