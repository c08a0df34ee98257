import { StoreFields, type Store } from "@iom/core/contract/stores";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { writes } from "../../data/writes";
import { FieldRow } from "../../ui/form/field";
import { CountryField } from "../../ui/form/standard-fields";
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
  return useRecordForm({
    schema: StoreFields,
    record: store,
    blankValues: { name: initialName, country: "FR", language, paymentTermDays: 30 },
    create: writes.createStore,
    update: writes.updateStore,
    onSaved,
  });
}

/** The fields without which a store cannot be invoiced. */
export function StoreAddressFields({
  control,
}: {
  control: ControlOf<typeof StoreFields>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField control={control} name="name" label={t("common.name")} />
      <TextField control={control} name="street" label={t("stores.street")} />
      <FieldRow>
        <TextField control={control} name="postalCode" kind="code" label={t("stores.postalCode")} />
        <TextField control={control} name="city" label={t("stores.city")} />
        <CountryField control={control} name="country" />
      </FieldRow>
    </>
  );
}
