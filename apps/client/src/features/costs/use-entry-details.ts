import type { CostEntry, CostSheet } from "@iom/core/contract/costs";
import { toDecimal } from "@iom/core/money/decimal";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { useFormatter } from "../../ui/use-formatter";
import { useRateText } from "../rates/use-rate-text";

export interface EntryDetails {
  label: string | null;
  /** How the bill's amount becomes its cost, where they differ. */
  conversion: string;
  /** Who bears the bill, or how it is shared. */
  sharing: string;
}

export function useEntryDetails(sheet: CostSheet): (entry: CostEntry) => EntryDetails {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();
  const getRateText = useRateText();

  function describeConversion({
    amount,
    vatAmount,
    currency,
    fxRate,
    referenceRate,
  }: CostEntry): string {
    const rate = referenceRate
      ? getRateText(referenceRate)
      : fxRate && formatter.formatRate(fxRate);
    const netAmount = formatter.formatMoney(toDecimal(amount).minus(vatAmount ?? 0), currency);
    const steps = [
      currency !== baseCurrency && `${netAmount} × ${rate}`,
      vatAmount && t("costs.withoutVat", { amount: formatter.formatMoney(vatAmount, currency) }),
    ];
    return steps.filter(Boolean).join(" · ");
  }

  function describeSharing({ containerId, importId, importLineId, basis }: CostEntry): string {
    const line = sheet.lines.find((candidate) => candidate.importLineId === importLineId);
    const order = containerId && sheet.orders.find((candidate) => candidate.id === importId);
    const basisText = t(`costs.basis.${basis}`);
    return line?.name ?? (order ? `${order.ref} · ${basisText}` : basisText);
  }

  return (entry) => ({
    label: entry.supplierPaymentId ? t("costs.transferFee") : entry.label,
    conversion: describeConversion(entry),
    sharing: describeSharing(entry),
  });
}
