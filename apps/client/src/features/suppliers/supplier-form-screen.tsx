import { supplierEndpoints, type Supplier } from "@iom/core/contract/suppliers";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useQuery } from "../../data/use-query";
import { writes } from "../../data/writes";
import type { RouteProps } from "../../navigation/routes";
import { useLeaveForm } from "../../navigation/use-leave-form";
import { FieldRow } from "../../ui/form/field";
import { FormScreen } from "../../ui/form/form-screen";
import { NotesField } from "../../ui/form/notes-field";
import { CountryField, CurrencyField } from "../../ui/form/standard-fields";
import { TextField } from "../../ui/form/text-field";
import { useRecordForm } from "../../ui/form/use-record-form";
import { LoadingScreen } from "../../ui/loading-screen";
import { Section } from "../../ui/section";
import { Text } from "../../ui/text";
import { BankFields } from "./bank-fields";

const NewSupplier = supplierEndpoints.createSupplier.input;

/** Three blank bank fields mean no account. */
const SupplierFormFields = NewSupplier.omit({ id: true }).extend({
  account: z.preprocess(
    (account: z.input<typeof NewSupplier.shape.account>) =>
      Object.values(account ?? {}).some(Boolean) ? account : null,
    NewSupplier.shape.account,
  ),
});

function SupplierForm({ supplier }: { supplier?: Supplier }): ReactNode {
  const { t } = useTranslation();
  const form = useRecordForm({
    schema: SupplierFormFields,
    record: supplier,
    blankValues: { country: "CN", currency: "USD" },
    create: writes.createSupplier,
    update: writes.updateSupplier,
    onSaved: useLeaveForm("Supplier"),
  });
  const { control } = form;

  return (
    <FormScreen title={t(supplier ? "suppliers.edit" : "suppliers.new")} form={form}>
      <Section title={t("common.details")} isPadded>
        <TextField control={control} name="name" label={t("common.name")} />
        <FieldRow>
          <CountryField control={control} name="country" />
          <CurrencyField control={control} name="currency" />
        </FieldRow>
        <TextField
          control={control}
          name="email"
          kind="email"
          label={t("common.email")}
          isOptional
        />
        <NotesField control={control} name="notes" />
      </Section>
      {!supplier && (
        <Section title={t("suppliers.accounts.title")} isPadded>
          <Text color="textMuted">{t("suppliers.accounts.hint")}</Text>
          <BankFields control={control} getName={(field) => `account.${field}` as const} />
        </Section>
      )}
    </FormScreen>
  );
}

export function NewSupplierScreen(): ReactNode {
  return <SupplierForm />;
}

export function EditSupplierScreen({ route }: RouteProps<"EditSupplier">): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getSupplier", route.params);
  if (!query.data) return <LoadingScreen title={t("suppliers.edit")} query={query} />;
  return <SupplierForm supplier={query.data} />;
}
