import { PriceListFields, type PriceList } from "@iom/core/contract/pricing";
import { hasPermissions, HIDDEN, LANDED_COST_RIGHTS } from "@iom/core/permissions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMember } from "../../data/member";
import { writes } from "../../data/writes";
import { FormDialog } from "../../ui/form/form-dialog";
import { NumberField } from "../../ui/form/number-field";
import { TextField } from "../../ui/form/text-field";
import { useRecordForm } from "../../ui/form/use-record-form";

export function PriceListDialog({
  priceList,
  onClose,
}: {
  priceList?: PriceList;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useMember();
  const form = useRecordForm({
    schema: PriceListFields,
    record: priceList,
    blankValues: { markupPct: hasPermissions(permissions, LANDED_COST_RIGHTS) ? null : HIDDEN },
    create: writes.createPriceList,
    update: writes.updatePriceList,
    onSaved: onClose,
  });
  return (
    <FormDialog title={priceList?.name ?? t("pricing.new")} form={form} onClose={onClose}>
      <TextField control={form.control} name="name" label={t("common.name")} />
      <NumberField
        control={form.control}
        name="markupPct"
        kind="decimal"
        suffix="%"
        label={t("pricing.markup")}
        hint={t("pricing.markupHint")}
      />
    </FormDialog>
  );
}
