import { companyEndpoints, type Company } from "@iom/core/contract/company";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCanCall, useDisabledReason } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { writes } from "../../data/writes";
import { Columns } from "../../ui/columns";
import { EnterKeyContext, FieldRow } from "../../ui/form/field";
import { FormScreen } from "../../ui/form/form-screen";
import { NumberField } from "../../ui/form/number-field";
import { CurrencyField } from "../../ui/form/standard-fields";
import { TextField } from "../../ui/form/text-field";
import { useRecordForm } from "../../ui/form/use-record-form";
import { LoadingScreen } from "../../ui/loading-screen";
import { Section } from "../../ui/section";
import { showToast } from "../../ui/toast";
import { HistorySection } from "../audit/record-history";
import { DevicesSection } from "../auth/devices-section";
import { DailyChecksSection } from "../daily-checks/daily-checks-section";
import { CompanyArchiveSection } from "../exports/company-archive-section";
import { OnboardingSection } from "../onboarding/onboarding-section";
import { AccountSection } from "./account-section";
import { LegalDetailsSection } from "./legal-details-section";
import { MemberSettings } from "./member-settings";
import { TimeZoneField } from "./time-zone-field";

function SettingsForm({ company }: { company: Company }): ReactNode {
  const { t } = useTranslation();
  const disabledReason = useDisabledReason("updateCompany");
  const form = useRecordForm({
    schema: companyEndpoints.updateCompany.input,
    record: company,
    update: writes.updateCompany,
    onSaved: () => showToast({ text: t("common.saved") }),
  });
  const { control } = form;

  return (
    <FormScreen
      title={t("company.settings")}
      form={form}
      submitAction={{ disabledReason }}
      isFullWidth
    >
      <Columns
        aside={
          <>
            <AccountSection />
            <DevicesSection />
          </>
        }
      >
        <Section title={t("navigation.company")} isPadded>
          <EnterKeyContext value={form.submit}>
            <TextField control={control} name="name" label={t("company.name")} />
            <TextField control={control} name="depotAddress" label={t("company.depotAddress")} />
            <NumberField
              control={control}
              name="unloadMinutes"
              kind="integer"
              suffix="min"
              label={t("rounds.unloadMinutes")}
              hint={t("rounds.unloadHint")}
            />
            <CurrencyField
              control={control}
              name="baseCurrency"
              label={t("company.baseCurrency")}
              hint={t(
                company.isBaseCurrencyLocked
                  ? "errors.base_currency_locked"
                  : "company.baseCurrencyHint",
              )}
              isReadOnly={company.isBaseCurrencyLocked}
            />
            <FieldRow>
              <TimeZoneField control={control} name="timeZone" />
              <NumberField
                control={control}
                name="defaultVatPct"
                kind="decimal"
                suffix="%"
                label={t("company.defaultVat")}
              />
            </FieldRow>
          </EnterKeyContext>
        </Section>
        <LegalDetailsSection company={company} />
        <OnboardingSection />
        <CompanyArchiveSection />
        <DailyChecksSection />
        <HistorySection kind="companies" recordId={company.id} />
      </Columns>
    </FormScreen>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getCompany", {});
  const canEdit = useCanCall("updateCompany");
  if (!query.data) return <LoadingScreen title={t("company.settings")} query={query} />;
  return canEdit ? <SettingsForm company={query.data} /> : <MemberSettings company={query.data} />;
}
