import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { runAction } from "../../ui/action";
import { Button, IconButton } from "../../ui/button";
import { CameraIcon, ImageIcon } from "../../ui/icons";
import { Section } from "../../ui/section";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { StoredImage } from "../files/stored-image";
import type { ImportFiles } from "./use-import-files";

const THUMBNAIL_SIZE = 96;

export function FactoryPhotos({
  files,
  onOpen,
}: {
  files: ImportFiles;
  onOpen: (index: number) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useTheme();
  const { photos, addPhotos } = files;
  return (
    <Section title={t("importFiles.photos")} isPadded>
      {photos.length === 0 ? (
        <Text color="textMuted">{t("importFiles.noPhotos")}</Text>
      ) : (
        <Row wrap gap="sm">
          {photos.map(({ key }, index) => (
            <Touchable
              key={key}
              aria-label={t("importFiles.photo", { number: index + 1, total: photos.length })}
              feedback="fade"
              onPress={() => onOpen(index)}
            >
              <StoredImage
                fileKey={key}
                style={{ width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE }}
              />
            </Touchable>
          ))}
        </Row>
      )}
      <Row wrap gap="sm">
        <Button
          label={t("importFiles.addPhotos")}
          icon={ImageIcon}
          onPress={() => addPhotos("library")}
        />
        {!isWide && (
          <IconButton
            label={t("importFiles.takePhoto")}
            icon={CameraIcon}
            onPress={() => runAction(() => addPhotos("camera"))}
          />
        )}
      </Row>
    </Section>
  );
}
