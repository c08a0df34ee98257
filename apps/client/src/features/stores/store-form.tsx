import { DEFAULT_PAYMENT_TERM_DAYS, StoreFields, type Store } from "@iom/core/contract/stores";
import { VAT_TREATMENTS } from "@iom/core/rules/sales-totals";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import { writes } from "../../data/writes";
import { FieldRow } from "../../ui/form/field";
import { PostalAddressFields } from "../../ui/form/postal-address-fields";
import { SelectField } from "../../ui/form/select-field";
import { TextField } from "../../ui/form/text-field";
import type { ControlOf, DraftOf, Form } from "../../ui/form/use-form";
import { useRecordForm, type SavedRecord } from "../../ui/form/use-record-form";
import { useFormatter } from "../../ui/use-formatter";

interface StoreFormOptions {
  store?: Store;
  initialName?: string;
  onSaved: (saved: SavedRecord) => void;
}

export function useStoreForm({
  store,
  initialName,
  onSaved,
}: StoreFormOptions): Form<DraftOf<typeof StoreFields>> {
  const { language } = useFormatter();
  const companyCountry = useQuery("getCompany", {}).data?.country;
  const form = useRecordForm({
    schema: StoreFields,
    record: store,
    blankValues: {
      name: initialName,
      country: companyCountry ?? "FR",
      language,
      paymentTermDays: DEFAULT_PAYMENT_TERM_DAYS,
      isEndOfMonthTerm: false,
      vatTreatment: "domestic",
    },
    create: writes.createStore,
    update: writes.updateStore,
    onSaved,
  });

  // The company may load after the form has opened.
  const adoptCompanyCountry = useEffectEvent((country: Store["country"]) => {
    if (store || form.getFieldState("country").isDirty) return;
    form.resetField("country", { defaultValue: country });
  });
  useEffect(() => {
    if (companyCountry) adoptCompanyCountry(companyCountry);
  }, [companyCountry]);

  return form;
}

interface StoreFieldsProps {
  control: ControlOf<typeof StoreFields>;
}

/** The fields without which a store cannot be invoiced. */
export function StoreAddressFields({ control }: StoreFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField control={control} name="name" label={t("common.name")} />
      <PostalAddressFields control={control} />
    </>
  );
}

export function StoreTaxFields({ control }: StoreFieldsProps): ReactNode {
  const { t } = useTranslation();
  const treatments = VAT_TREATMENTS.map((value) => ({
    value,
    label: t(`stores.vatTreatments.${value}`),
  }));
  return (
    <>
      <FieldRow>
        <TextField
          control={control}
          name="siret"
          kind="code"
          label={t("company.details.siret")}
          isOptional
        />
        <TextField
          control={control}
          name="vatNumber"
          kind="code"
          label={t("company.details.vatNumber")}
          isOptional
        />
      </FieldRow>
      <SelectField
        control={control}
        name="vatTreatment"
        label={t("stores.vatTreatment")}
        options={treatments}
      />
    </>
  );
}
