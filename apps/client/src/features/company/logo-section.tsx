import { AppError } from "@iom/core/errors";
import { LIMITS } from "@iom/core/limits";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image } from "react-native";
import { createUpload, type Upload } from "../../data/writes";
import type { LocalFile } from "../../platform/local-file";
import { pickFiles } from "../../platform/pick-files";
import { resizePhoto } from "../../platform/pick-photos";
import { Button } from "../../ui/button";
import { Picture } from "../../ui/picture";
import { Section } from "../../ui/section";
import { Row } from "../../ui/stack";
import { StoredImage } from "../files/stored-image";

/** On white in both themes, as it prints. */
const PREVIEW_STYLE = { width: 160, height: 56, backgroundColor: "white" };

function measureLongerSide({ uri }: LocalFile): Promise<number> {
  return new Promise((resolve, reject) => {
    Image.getSize(
      uri,
      (width, height) => resolve(Math.max(width, height)),
      () => reject(new AppError("unsupported_file_type")),
    );
  });
}

/** A PNG of printable size is kept as it is, with its transparency and its sharp edges. */
async function toPrintableLogo(file: LocalFile): Promise<LocalFile> {
  const isPrintable =
    file.mimeType === "image/png" && (await measureLongerSide(file)) <= LIMITS.logoSidePixels;
  return isPrintable ? file : resizePhoto(file.uri, LIMITS.logoSidePixels);
}

interface LogoSectionProps {
  fileKey: string | null;
  /** The picked image, which the server does not have until the form is saved. */
  upload: Upload | null;
  onChange: (upload: Upload | null) => void;
}

export function LogoSection({ fileKey, upload, onChange }: LogoSectionProps): ReactNode {
  const { t } = useTranslation();
  const preview = { label: t("company.logo"), fit: "contain", style: PREVIEW_STYLE } as const;

  async function pickLogo(): Promise<void> {
    const [file] = await pickFiles({ contentTypes: ["image/*"] });
    if (file) onChange(createUpload("logo", await toPrintableLogo(file)));
  }

  const deleteAction = { label: t("common.delete"), onPress: () => onChange(null) };
  return (
    <Section title={t("company.logo")} action={fileKey !== null && deleteAction} isPadded>
      <Row gap="md" wrap>
        {upload && <Picture source={{ uri: upload.file.uri }} {...preview} />}
        {!upload && fileKey !== null && <StoredImage fileKey={fileKey} {...preview} />}
        <Button label={t("company.chooseLogo")} onPress={pickLogo} />
      </Row>
    </Section>
  );
}
