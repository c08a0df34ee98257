import type { Supplier } from "@iom/core/contract/suppliers";
import type { ProformaDraft } from "@iom/reader/proforma/draft";
import { randomUUID } from "expo-crypto";
import { use, useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { matchSupplier } from "../../data/match-supplier";
import type { Query } from "../../data/use-query";
import { FieldFrame } from "../../ui/form/field";
import { PickerButton } from "../../ui/form/picker-button";
import { CountryField } from "../../ui/form/standard-fields";
import { TextField } from "../../ui/form/text-field";
import { EvidenceContext, SourcedField } from "../documents/sourced-field";
import type { ReviewForm } from "./review-values";
import { SupplierPicker } from "./supplier-picker";

interface SupplierFieldsProps {
  form: ReviewForm;
  directory: Query<Supplier[]>;
  draft: ProformaDraft | null;
}

/** The supplier: recognised from the document, chosen, or created with the import. */
export function SupplierFields({ form, directory, draft }: SupplierFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  const evidence = use(EvidenceContext);
  const { field, fieldState } = useController({ control, name: "supplierId" });
  const isNew = useWatch({ control, name: "newSupplier", compute: Boolean });
  const [isPicking, setIsPicking] = useState(false);
  const suppliers = directory.data;
  const printedName = draft?.supplierName ?? null;

  /** Returns the value of `supplierId`. A string is the name of a supplier to create. */
  function prepareSupplier(choice: Supplier | string): string {
    if (typeof choice === "string") {
      setValue("newSupplier", { name: choice, country: draft?.supplierCountry ?? null });
      return randomUUID();
    }
    setValue("newSupplier", null);
    if (!getValues("currency")) setValue("currency", choice.currency);
    return choice.id;
  }

  const recognizeSupplier = useEffectEvent((candidates: Supplier[]) => {
    const preset = candidates.find(({ id }) => id === field.value);
    if (preset && !isNew) prepareSupplier(preset);
    if (field.value) return;

    const accountNumber = getValues("bank.accountNumber") ?? null;
    const match = matchSupplier(candidates, { name: printedName, accountNumber });
    const choice = match?.supplier ?? printedName;
    if (choice) setValue("supplierId", prepareSupplier(choice));
    if (match?.isDoubtful) evidence.addDoubt("supplierId");
    if (!match && printedName && draft?.doubts.includes("supplierName"))
      evidence.addDoubt("newSupplier.name");
  });
  useEffect(() => {
    if (suppliers) recognizeSupplier(suppliers);
  }, [suppliers]);

  function chooseSupplier(choice: Supplier | string): void {
    setIsPicking(false);
    evidence.clearDoubt("newSupplier.name");
    field.onChange(prepareSupplier(choice));
  }

  return (
    <>
      <SourcedField fieldId="supplierId">
        <FieldFrame
          label={t("suppliers.one")}
          error={fieldState.error?.message}
          warning={!suppliers && directory.error ? t("proformas.suppliersUnavailable") : undefined}
        >
          <PickerButton
            ref={field.ref}
            label={t("suppliers.one")}
            valueText={
              isNew ? t("suppliers.new") : suppliers?.find(({ id }) => id === field.value)?.name
            }
            isInvalid={fieldState.invalid}
            onPress={() => setIsPicking(true)}
          />
        </FieldFrame>
      </SourcedField>
      {isNew && (
        <>
          <SourcedField fieldId="newSupplier.name">
            <TextField control={control} name="newSupplier.name" label={t("common.name")} />
          </SourcedField>
          <CountryField control={control} name="newSupplier.country" />
        </>
      )}
      {isPicking && (
        <SupplierPicker
          suppliers={suppliers ?? []}
          onSelect={chooseSupplier}
          onCreate={(search) => chooseSupplier(search || (printedName ?? ""))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
