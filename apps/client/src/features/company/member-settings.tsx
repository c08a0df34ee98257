import type { Company } from "@iom/core/contract/company";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyNote } from "../../ui/empty-state";
import { Fact } from "../../ui/fact";
import { FORM_MAX_WIDTH } from "../../ui/form/form-screen";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { useFormatter } from "../../ui/use-formatter";
import { DevicesSection } from "../auth/devices-section";
import { AccountSection } from "./account-section";

/** Settings for a member who is not an owner: the company's are read-only. */
export function MemberSettings({ company }: { company: Company }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Screen title={t("company.settings")}>
      <Stack gap="xl" style={{ maxWidth: FORM_MAX_WIDTH }}>
        <Section title={t("navigation.company")}>
          <Fact label={t("company.name")}>{company.name}</Fact>
          <Fact label={t("company.depotAddress")}>{company.depotAddress}</Fact>
          <Fact label={t("company.baseCurrency")}>{company.baseCurrency}</Fact>
          <Fact label={t("company.timeZone")}>{company.timeZone}</Fact>
          <Fact label={t("company.defaultVat")}>
            {formatter.formatPercent(company.defaultVatPct)}
          </Fact>
          <EmptyNote>{t("team.settingsReadOnly")}</EmptyNote>
        </Section>
        <AccountSection />
        <DevicesSection />
      </Stack>
    </Screen>
  );
}
