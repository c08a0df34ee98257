import type { Store } from "@iom/core/contract/stores";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import type { RouteProps } from "../../navigation/routes";
import { useLeaveForm } from "../../navigation/use-leave-form";
import { DateField } from "../../ui/form/date-field";
import { FieldRow } from "../../ui/form/field";
import { FormScreen } from "../../ui/form/form-screen";
import { RecordField } from "../../ui/form/record-field";
import { LanguageField } from "../../ui/form/standard-fields";
import { TextField } from "../../ui/form/text-field";
import { LoadingScreen } from "../../ui/loading-screen";
import { Section } from "../../ui/section";
import { PaymentTermInputs } from "./payment-term-inputs";
import { StoreAddressFields, StoreTaxFields, useStoreForm } from "./store-form";

function StoreForm({ store }: { store?: Store }): ReactNode {
  const { t } = useTranslation();
  const form = useStoreForm({ store, onSaved: useLeaveForm("Store") });
  const { control } = form;

  return (
    <FormScreen title={t(store ? "stores.edit" : "stores.new")} form={form}>
      <Section title={t("stores.address")} isPadded>
        <StoreAddressFields control={control} />
        <FieldRow>
          <DateField
            control={control}
            name="opensAt"
            mode="time"
            label={t("addresses.opensAt")}
            isOptional
          />
          <DateField
            control={control}
            name="closesAt"
            mode="time"
            label={t("addresses.closesAt")}
            isOptional
          />
        </FieldRow>
      </Section>
      <Section title={t("stores.contact")} isPadded>
        <TextField
          control={control}
          name="contactName"
          label={t("stores.contactName")}
          isOptional
        />
        <TextField
          control={control}
          name="email"
          kind="email"
          label={t("common.email")}
          isOptional
        />
        <FieldRow>
          <TextField
            control={control}
            name="phone"
            kind="phone"
            label={t("stores.phone")}
            isOptional
          />
          <LanguageField control={control} name="language" />
        </FieldRow>
        <TextField
          control={control}
          name="billingEmail"
          kind="email"
          label={t("stores.billingEmail")}
          hint={t("stores.billingEmailHint")}
          isOptional
        />
      </Section>
      <Section title={t("stores.legal")} isPadded>
        <TextField control={control} name="legalName" label={t("stores.legalName")} isOptional />
        <StoreTaxFields control={control} />
      </Section>
      <Section title={t("stores.terms")} isPadded>
        <RecordField
          control={control}
          name="priceListId"
          label={t("pricing.one")}
          source={{ endpoint: "listPriceLists", describe: ({ name }) => ({ label: name }) }}
          valueText={store?.priceListName ?? t("pricing.default")}
        />
        <PaymentTermInputs control={control} />
      </Section>
    </FormScreen>
  );
}

export function NewStoreScreen(): ReactNode {
  return <StoreForm />;
}

export function EditStoreScreen({ route }: RouteProps<"EditStore">): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getStore", route.params);
  if (!query.data) return <LoadingScreen title={t("stores.edit")} query={query} />;
  return <StoreForm store={query.data} />;
}
