import type { Company } from "@iom/core/contract/company";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOpenAction } from "../../navigation/use-open-action";
import { Banner } from "../../ui/banner";
import { PencilIcon } from "../../ui/icons";
import { Section } from "../../ui/section";
import { Text } from "../../ui/text";
import { describeMissingDetails } from "./describe-missing-details";

export function LegalDetailsSection({ company }: { company: Company }): ReactNode {
  const { t } = useTranslation();
  const details = describeMissingDetails(company, t);
  const editAction = useOpenAction({
    label: t("common.edit"),
    icon: PencilIcon,
    to: { screen: "LegalDetails" },
    endpoint: "updateLegalDetails",
  });
  return (
    <Section title={t("company.legalDetails")} action={editAction} isPadded>
      <Text color="textMuted">{t("company.legalDetailsHint")}</Text>
      {details && <Banner tone="warning" title={t("company.missingDetails", { details })} />}
    </Section>
  );
}
