import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { createUpload, type Upload } from "../../data/writes";
import { pickPhotos, resizePhoto, type PhotoSource } from "../../platform/pick-photos";
import { Button } from "../../ui/button";
import { CameraIcon, ImageIcon, TrashIcon } from "../../ui/icons";
import { Picture } from "../../ui/picture";
import { Row, Stack } from "../../ui/stack";
import { useTheme } from "../../ui/theme";
import { StoredImage } from "../files/stored-image";

const PHOTO_LENGTH_PX = 1400;

/** Sharp in the catalogue's grid on a phone. */
const THUMBNAIL_LENGTH_PX = 400;

export interface NewPhoto {
  photo: Upload;
  thumbnail: Upload;
}

interface ProductPhotoFieldProps {
  fileKey: string | null;
  /** Picked but not yet uploaded. */
  newPhoto: NewPhoto | null;
  /** Null removes the photo. */
  onChange: (newPhoto: NewPhoto | null) => void;
}

export function ProductPhotoField({
  fileKey,
  newPhoto,
  onChange,
}: ProductPhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useTheme();
  const label = t("products.photo");

  async function pickPhoto(source: PhotoSource): Promise<void> {
    const [photo] = await pickPhotos({ source, maxLength: PHOTO_LENGTH_PX });
    if (!photo) return;
    const thumbnail = await resizePhoto(photo.uri, THUMBNAIL_LENGTH_PX);
    onChange({
      photo: createUpload("product_photo", photo),
      thumbnail: createUpload("product_photo", thumbnail),
    });
  }

  return (
    <Row gap="lg">
      {newPhoto ? (
        <Picture source={{ uri: newPhoto.thumbnail.file.uri }} label={label} style={styles.photo} />
      ) : (
        <StoredImage fileKey={fileKey} label={label} style={styles.photo} />
      )}
      <Stack grow align="flex-start">
        {!isWide && (
          <Button
            variant="quiet"
            icon={CameraIcon}
            label={t("products.takePhoto")}
            onPress={() => pickPhoto("camera")}
          />
        )}
        <Button
          variant="quiet"
          icon={ImageIcon}
          label={t("products.choosePhoto")}
          onPress={() => pickPhoto("library")}
        />
        {fileKey !== null && (
          <Button
            variant="quiet"
            icon={TrashIcon}
            label={t("products.removePhoto")}
            onPress={() => onChange(null)}
          />
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ photo: { width: 120, height: 120 } });
