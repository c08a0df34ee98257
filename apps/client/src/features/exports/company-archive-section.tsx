import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DownloadSection } from "../../ui/download/download-section";
import { Text } from "../../ui/text";

export function CompanyArchiveSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <DownloadSection
      title={t("exports.company.title")}
      request={{ endpoint: "exportCompany", input: {} }}
      isPadded
    >
      <Text color="textMuted">{t("exports.company.hint")}</Text>
    </DownloadSection>
  );
}
