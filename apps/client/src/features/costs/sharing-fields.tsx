import { groupBy } from "@iom/core/collections";
import type { CostEntryFields, CostSheet } from "@iom/core/contract/costs";
import { COST_BASES } from "@iom/core/rules/cost-sharing";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldRow } from "../../ui/form/field";
import { SelectField } from "../../ui/form/select-field";
import type { DraftOf, Form } from "../../ui/form/use-form";
import type { CostOwner } from "./cost-owner";

interface SharingFieldsProps {
  form: Form<DraftOf<typeof CostEntryFields>>;
  sheet: CostSheet;
  owner: CostOwner;
}

/** Which goods bear a bill, and by what key it is shared among them. */
export function SharingFields({ form, sheet, owner }: SharingFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const [type, importId, importLineId] = useWatch({
    control,
    name: ["type", "importId", "importLineId"],
  });

  const allowsDuty = type === "customs" && owner.containerId !== null;
  const bases = COST_BASES.filter((basis) => basis !== "duty" || allowsDuty);
  const basisOptions = bases.map((value) => ({ value, label: t(`costs.basis.${value}`) }));
  const orderOptions = [
    { value: null, label: t("costs.wholeContainer") },
    ...sheet.orders.map((order) => ({ value: order.id, label: order.ref })),
  ];
  const orderLots = sheet.lines.filter((lot) => lot.importId === importId);
  const lineOptions = [
    { value: null, label: t("costs.allProducts") },
    ...[...groupBy(orderLots, (lot) => lot.importLineId)].map(([value, [lot]]) => ({
      value,
      label: lot.name,
    })),
  ];

  return (
    <FieldRow>
      {owner.containerId !== null && (
        <SelectField
          control={control}
          name="importId"
          label={t("costs.order")}
          options={orderOptions}
          onSelect={() => form.setValue("importLineId", null)}
        />
      )}
      {importId && (
        <SelectField
          control={control}
          name="importLineId"
          label={t("products.one")}
          options={lineOptions}
        />
      )}
      {!importLineId && (
        <SelectField
          control={control}
          name="basis"
          label={t("costs.basisLabel")}
          options={basisOptions}
        />
      )}
    </FieldRow>
  );
}
