import type { Download } from "@iom/core/contract/files";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PdfView } from "../../platform/documents/pdf-view";
import { createTemporaryFile } from "../../platform/documents/temporary-file";
import { saveDownload } from "../../platform/save-download";
import { Button, IconButton } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { CircleAlertIcon, DownloadIcon, XIcon } from "../../ui/icons";
import { ModalWindow } from "../../ui/modal-window";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { createStyles, SPACE } from "../../ui/theme";
import { ZoomablePhoto } from "./zoomable-photo";

const PDF_TYPE = "application/pdf";

export function isViewable({ contentType }: { contentType: string }): boolean {
  return contentType === PDF_TYPE || contentType.startsWith("image/");
}

/** Covers the screen with a PDF or a photo. Shown while mounted. */
export function FileViewer({ file, onClose }: { file: Download; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // Not under the file's own name, which may hold a path separator.
  const [{ uri }] = useState(() =>
    createTemporaryFile(file.contentType.replace("/", "."), file.contentType, file.bytes),
  );
  const [hasFailed, setHasFailed] = useState(false);
  const Viewer = file.contentType === PDF_TYPE ? PdfView : ZoomablePhoto;

  return (
    <ModalWindow
      aria-label={file.name}
      animationType="fade"
      onRequestClose={onClose}
      style={styles.viewer}
    >
      <Row gap="sm" style={styles.header}>
        <IconButton label={t("common.close")} icon={XIcon} onPress={onClose} />
        <Stack grow>
          <Text variant="heading" numberOfLines={1}>
            {file.name}
          </Text>
        </Stack>
        <Button
          label={t("documents.download")}
          icon={DownloadIcon}
          onPress={() => saveDownload(file)}
        />
      </Row>
      <View style={styles.content}>
        {hasFailed ? (
          <EmptyState icon={CircleAlertIcon} title={t("documents.cannotShow")} />
        ) : (
          <Viewer uri={uri} title={file.name} onError={() => setHasFailed(true)} />
        )}
      </View>
    </ModalWindow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.surface },
  header: {
    padding: SPACE.sm,
    paddingRight: SPACE.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  content: { flex: 1, alignSelf: "center", width: "100%", maxWidth: 960 },
}));
