import { companyEndpoints } from "@iom/core/contract/company";
import { getCalendars } from "expo-localization";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { api } from "../../data/api";
import { refreshSession, signOut } from "../../data/session";
import { Button } from "../../ui/button";
import { NumberField } from "../../ui/form/number-field";
import { CURRENCY_OPTIONS } from "../../ui/form/currency-options";
import { SelectField } from "../../ui/form/select-field";
import { TextField } from "../../ui/form/text-field";
import { useForm } from "../../ui/form/use-form";
import { useFormatter } from "../../ui/use-formatter";
import { EntryForm } from "../auth/entry-form";
import { EntryLayout } from "../auth/entry-layout";
import { TimeZoneField } from "./time-zone-field";

const SetupFields = companyEndpoints.createCompany.input.omit({ language: true });

export function CompanySetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const form = useForm({
    schema: SetupFields,
    initialValues: { baseCurrency: "EUR", timeZone: getCalendars()[0].timeZone, markupPct: "40" },
    async onSubmit(fields) {
      await api.createCompany({ ...fields, language });
      await refreshSession();
    },
  });
  const { control } = form;

  return (
    <EntryLayout>
      <EntryForm
        form={form}
        title={t("company.setupTitle")}
        hint={t("company.setupHint")}
        submitLabel={t("company.create")}
      >
        <TextField control={control} name="name" label={t("company.name")} />
        <TextField control={control} name="depotAddress" label={t("company.depotAddress")} />
        <SelectField
          options={CURRENCY_OPTIONS}
          control={control}
          name="baseCurrency"
          label={t("company.baseCurrency")}
          hint={t("company.baseCurrencyHint")}
        />
        <TimeZoneField control={control} name="timeZone" />
        <NumberField
          control={control}
          name="markupPct"
          kind="decimal"
          suffix="%"
          label={t("company.markup")}
          hint={t("pricing.markupHint")}
        />
      </EntryForm>
      <Button variant="quiet" label={t("auth.signOut")} onPress={signOut} />
    </EntryLayout>
  );
}
