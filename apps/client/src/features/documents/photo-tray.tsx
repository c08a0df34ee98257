import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image } from "react-native";
import type { LocalFile } from "../../platform/local-file";
import { Button, IconButton } from "../../ui/button";
import { CameraIcon, XIcon } from "../../ui/icons";
import { Row, Stack } from "../../ui/stack";
import { Caption } from "../../ui/text";

const THUMBNAIL_SIZE = { width: 96, height: 128 };

interface PhotoTrayProps {
  photos: readonly LocalFile[];
  onChange: (photos: LocalFile[]) => void;
  onTakePhoto: () => unknown;
  onConfirm: () => unknown;
}

/** The pages photographed so far. */
export function PhotoTray({ photos, onChange, onTakePhoto, onConfirm }: PhotoTrayProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row gap="sm" justify="center" wrap>
        {photos.map((photo, index) => {
          const label = t("documents.page", { number: index + 1 });
          return (
            <Stack key={photo.uri}>
              <Image source={{ uri: photo.uri }} aria-label={label} style={THUMBNAIL_SIZE} />
              <Row justify="space-between">
                <Caption>{label}</Caption>
                <IconButton
                  label={t("common.removeLine", { line: label })}
                  icon={XIcon}
                  onPress={() => onChange(photos.filter((other) => other !== photo))}
                />
              </Row>
            </Stack>
          );
        })}
      </Row>
      <Stack gap="sm">
        <Button
          variant="primary"
          label={t("documents.readPages", { count: photos.length })}
          onPress={onConfirm}
        />
        <Button label={t("documents.addPage")} icon={CameraIcon} onPress={onTakePhoto} />
      </Stack>
    </>
  );
}
