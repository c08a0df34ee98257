import { DOCUMENT_TYPES } from "@iom/core/file-kinds";
import { useIsFocused } from "@react-navigation/native";
import { getStringAsync } from "expo-clipboard";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { capturePhoto } from "../../platform/documents/capture-photo";
import { DocumentReaderHost } from "../../platform/documents/document-reader-host";
import { preloadPdfReader, preloadPhotoReader } from "../../platform/documents/preload-readers";
import { createTextFile } from "../../platform/documents/text-file";
import { useDroppedFiles } from "../../platform/documents/use-dropped-files";
import type { LocalFile } from "../../platform/local-file";
import { pickFiles } from "../../platform/pick-files";
import { runAction } from "../../ui/action";
import { Button } from "../../ui/button";
import { DropZone } from "../../ui/drop-zone";
import { CameraIcon, ClipboardPasteIcon, FileUpIcon, ScanLineIcon } from "../../ui/icons";
import { ProgressBar } from "../../ui/progress-bar";
import { Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { showToast } from "../../ui/toast";
import { PhotoTray } from "./photo-tray";
import { PromptHeading } from "./prompt-heading";
import type { CapturedDocument, ExpectedKind } from "./read-document";
import { useDocumentReading } from "./use-document-reading";

const READABLE_TYPES = [
  ...DOCUMENT_TYPES,
  "image/*",
  "text/csv",
  "text/comma-separated-values",
  "text/tab-separated-values",
];

interface SourceChoiceProps {
  kind: ExpectedKind;
  onFiles: (files: LocalFile[]) => Promise<void>;
  onTakePhoto: () => Promise<void>;
}

function SourceChoice({ kind, onFiles, onTakePhoto }: SourceChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useTheme();

  async function chooseFiles(): Promise<void> {
    preloadPdfReader();
    await onFiles(await pickFiles({ contentTypes: READABLE_TYPES, multiple: true }));
  }

  async function pasteRows(): Promise<void> {
    // Rejects when the clipboard permission is denied.
    const text = await getStringAsync().catch(() => "");
    if (text.trim() === "") showToast({ text: t("documents.nothingToPaste") });
    else await onFiles([createTextFile(text)]);
  }

  const fileAction = { label: t("documents.pickFile"), icon: FileUpIcon, onPress: chooseFiles };
  const photoAction = { label: t("documents.takePhoto"), icon: CameraIcon, onPress: onTakePhoto };
  return (
    <>
      <PromptHeading
        icon={ScanLineIcon}
        title={t(`documents.prompt.${kind}`)}
        hint={t(isWide ? "documents.dropHint" : "documents.formats")}
      />
      <Stack gap="sm">
        <Button variant="primary" {...(isWide ? fileAction : photoAction)} />
        <Button {...(isWide ? photoAction : fileAction)} />
        {kind !== "bill-of-lading" && (
          <Button label={t("documents.pasteRows")} icon={ClipboardPasteIcon} onPress={pasteRows} />
        )}
      </Stack>
      <Caption align="center">{t("documents.privacy")}</Caption>
    </>
  );
}

interface DocumentCaptureProps {
  kind: ExpectedKind;
  /** Read without asking for a document. */
  initialFiles?: LocalFile[];
  /** Also called when the document could not be read, with its `failure` set. */
  onRead: (document: CapturedDocument) => void;
}

/** Takes a document from the camera, a file, a drop or the clipboard, and reads it on this device. */
export function DocumentCapture({ kind, initialFiles, onRead }: DocumentCaptureProps): ReactNode {
  const { t } = useTranslation();
  const [photos, setPhotos] = useState<LocalFile[]>([]);
  const { progress, readFiles, cancelReading } = useDocumentReading(kind, onRead);
  const isIdle = progress === null;
  const startReading = useEffectEvent((files: LocalFile[]) => runAction(() => readFiles(files)));
  useEffect(() => {
    if (initialFiles) void startReading(initialFiles);
  }, [initialFiles]);
  const { isDragging } = useDroppedFiles({
    enabled: useIsFocused() && isIdle,
    onFiles: (files) => void runAction(() => readFiles(files)),
  });

  async function takePhoto(): Promise<void> {
    const photo = await capturePhoto();
    if (!photo) return;
    setPhotos((previous) => [...previous, photo]);
    // Not before: a phone short of memory closes the page while its camera is open.
    preloadPhotoReader();
  }

  return (
    <DropZone isDragging={isDragging}>
      <DocumentReaderHost />
      {isIdle && photos.length === 0 && (
        <SourceChoice kind={kind} onFiles={readFiles} onTakePhoto={takePhoto} />
      )}
      {isIdle && photos.length > 0 && (
        <PhotoTray
          photos={photos}
          onChange={setPhotos}
          onTakePhoto={takePhoto}
          onConfirm={() => readFiles(photos)}
        />
      )}
      {!isIdle && (
        <>
          <Text variant="heading" align="center">
            {t("documents.reading")}
          </Text>
          <ProgressBar label={t("documents.reading")} fraction={progress} />
          <Button label={t("common.cancel")} onPress={cancelReading} />
        </>
      )}
    </DropZone>
  );
}
