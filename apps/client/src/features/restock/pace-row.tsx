import { endpoints } from "@iom/core/contract/api";
import type { ProductForecast } from "@iom/core/contract/restock";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCanCall } from "../../data/member";
import { writes } from "../../data/writes";
import { FormDialog } from "../../ui/form/form-dialog";
import { NumberField } from "../../ui/form/number-field";
import { useForm } from "../../ui/form/use-form";
import { LedgerRow } from "../../ui/ledger-row";
import { Units } from "../stock/units";

interface PaceProps {
  productId: string;
  forecast: ProductForecast;
}

function PaceDialog({
  productId,
  forecast,
  onClose,
}: PaceProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const monthlySales = forecast.paceSource === "typed" ? forecast.monthlySales : null;
  const form = useForm({
    schema: endpoints.setMonthlySales.input,
    initialValues: { id: productId, monthlySales },
    onSubmit: (fields) => writes.setMonthlySales(fields).then(onClose),
  });
  return (
    <FormDialog title={t("restock.pace")} form={form} onClose={onClose}>
      <NumberField
        control={form.control}
        name="monthlySales"
        kind="integer"
        label={t("restock.expectedSales")}
        hint={t("restock.expectedSalesHint")}
        autoFocus
      />
    </FormDialog>
  );
}

export function PaceRow({ productId, forecast }: PaceProps): ReactNode {
  const { paceSource, monthlySales, soldQty, stockedDays } = forecast;
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const canType = useCanCall("setMonthlySales") && paceSource !== "sales";
  return (
    <>
      <LedgerRow
        label={t("restock.pace")}
        details={[
          paceSource !== "sales" && t(`restock.${paceSource}`),
          t("restock.measuredPace", { soldQty, count: stockedDays }),
        ]}
        onPress={canType ? () => setIsEditing(true) : undefined}
      >
        <Units value={monthlySales} color={paceSource === "shortHistory" ? "warning" : "text"} />
      </LedgerRow>
      {isEditing && (
        <PaceDialog productId={productId} forecast={forecast} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
