import type { ImportFile } from "@iom/core/contract/import-files";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, useWindowDimensions } from "react-native";
import { runAction } from "../../ui/action";
import { IconButton } from "../../ui/button";
import { ChevronLeftIcon, ChevronRightIcon, TrashIcon, XIcon } from "../../ui/icons";
import { ModalWindow } from "../../ui/modal-window";
import { Row, Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { SPACE, useTheme } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";
import { StoredImage } from "../files/stored-image";
import type { ImportFiles } from "./use-import-files";

interface PhotoViewerProps {
  files: ImportFiles;
  initialIndex: number;
  onClose: () => void;
}

/** The photos on the whole screen, one at a time: swipe, or use the arrows. */
export function PhotoViewer({
  files: { photos, removeFile },
  initialIndex,
  onClose,
}: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors, gutter } = useTheme();
  const windowWidth = useWindowDimensions().width;
  const listRef = useRef<FlatList<ImportFile>>(null);
  const [index, setIndex] = useState(initialIndex);
  const [{ width, height }, setSize] = useState({ width: windowWidth, height: 0 });

  const photo = photos[index];
  const total = photos.length;
  if (!photo) return null;

  function showPhoto(offset: number): void {
    listRef.current?.scrollToIndex({ index: (index + offset + total) % total, animated: false });
  }

  function removePhoto(removed: ImportFile): void {
    onClose();
    void runAction(() => removeFile(removed));
  }

  return (
    <ModalWindow
      aria-label={t("importFiles.photos")}
      onRequestClose={onClose}
      style={{ backgroundColor: colors.background }}
    >
      <Row style={{ padding: SPACE.sm, paddingLeft: gutter }}>
        <Stack grow>
          <Text variant="heading">{t("importFiles.photo", { number: index + 1, total })}</Text>
          <Caption>{formatter.formatDate(photo.addedOn)}</Caption>
        </Stack>
        {total > 1 && (
          <>
            <IconButton
              label={t("importFiles.previous")}
              icon={ChevronLeftIcon}
              onPress={() => showPhoto(-1)}
            />
            <IconButton
              label={t("importFiles.next")}
              icon={ChevronRightIcon}
              onPress={() => showPhoto(1)}
            />
          </>
        )}
        <IconButton
          label={t("common.delete")}
          icon={TrashIcon}
          onPress={() => removePhoto(photo)}
        />
        <IconButton label={t("common.close")} icon={XIcon} onPress={onClose} />
      </Row>
      <FlatList
        ref={listRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        initialScrollIndex={initialIndex}
        getItemLayout={(_, itemIndex) => ({
          index: itemIndex,
          length: width,
          offset: width * itemIndex,
        })}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        onScroll={({ nativeEvent }) =>
          setIndex(
            Math.min(Math.max(Math.round(nativeEvent.contentOffset.x / width), 0), total - 1),
          )
        }
        renderItem={({ item }) => (
          <StoredImage fileKey={item.key} fit="contain" style={{ width, height }} />
        )}
      />
    </ModalWindow>
  );
}
