import { endpoints } from "@iom/core/contract/api";
import type { LeadTime } from "@iom/core/contract/restock";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import { writes } from "../../data/writes";
import { FormDialog } from "../../ui/form/form-dialog";
import { NumberField } from "../../ui/form/number-field";
import { useForm } from "../../ui/form/use-form";
import { LedgerRow } from "../../ui/ledger-row";
import { Status } from "../../ui/status";

function LeadTimeDialog({
  leadTime,
  onClose,
}: {
  leadTime: LeadTime;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: endpoints.setLeadTime.input,
    initialValues: { id: leadTime.supplierId, leadDays: leadTime.leadDays },
    onSubmit: (fields) => writes.setLeadTime(fields).then(onClose),
  });
  return (
    <FormDialog title={leadTime.supplierName} form={form} onClose={onClose}>
      <NumberField
        control={form.control}
        name="leadDays"
        kind="integer"
        label={t("restock.leadDays")}
        hint={t("restock.leadDaysHint")}
        autoFocus
      />
    </FormDialog>
  );
}

interface LeadTimeRowProps {
  leadTime: LeadTime;
  showsSupplier?: boolean;
}

export function LeadTimeRow({ leadTime, showsSupplier }: LeadTimeRowProps): ReactNode {
  const { supplierName, leadDays, importCount } = leadTime;
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const isMeasured = importCount > 0;
  const basis = isMeasured
    ? t("restock.measuredLead", { count: importCount })
    : t("restock.noLeadHistory");
  return (
    <>
      <LedgerRow
        label={t("restock.leadTime")}
        details={[
          showsSupplier && supplierName,
          !isMeasured && leadDays !== null && t("restock.typed"),
          basis,
        ]}
        onPress={isMeasured ? undefined : () => setIsEditing(true)}
      >
        {leadDays === null ? (
          <Status tone="warning" label={t("common.toEnter")} />
        ) : (
          t("restock.days", { count: leadDays })
        )}
      </LedgerRow>
      {isEditing && <LeadTimeDialog leadTime={leadTime} onClose={() => setIsEditing(false)} />}
    </>
  );
}

export function SupplierLeadTime({ supplierId }: { supplierId: string }): ReactNode {
  const { data: leadTime } = useQuery("getLeadTime", { id: supplierId });
  return leadTime && <LeadTimeRow leadTime={leadTime} />;
}
