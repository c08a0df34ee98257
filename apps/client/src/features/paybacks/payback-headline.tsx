import type { ContainerPayback } from "@iom/core/contract/paybacks";
import { toDecimal, type DecimalSource } from "@iom/core/money/decimal";
import { isHidden } from "@iom/core/permissions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { Banner } from "../../ui/banner";
import { useFormatter } from "../../ui/use-formatter";

/** Gives no date while part of the cost is missing, since the true one would be later. */
export function PaybackHeadline({ payback }: { payback: ContainerPayback }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();
  const { cost, hasBills, invoiced, collection } = payback;
  const formatMoney = (value: DecimalSource): string => formatter.formatMoney(value, baseCurrency);

  if (cost === null || !hasBills) {
    const gap = cost === null ? "incomplete" : "noBills";
    return (
      <Banner tone="warning" title={t(`paybacks.${gap}`)}>
        {t(`paybacks.${gap}Hint`)}
      </Banner>
    );
  }
  if (isHidden(collection)) return null;

  const { collected, uncoveredCost, paidBackOn } = collection;
  if (paidBackOn) {
    return (
      <Banner
        tone="success"
        title={t("paybacks.paidBack", { date: formatter.formatDate(paidBackOn) })}
      >
        {t("paybacks.surplus", { amount: formatMoney(toDecimal(collected).minus(cost)) })}
      </Banner>
    );
  }
  const unpaid = toDecimal(invoiced).minus(collected);
  return (
    <Banner
      tone="info"
      title={t("paybacks.uncovered", { amount: formatMoney(uncoveredCost ?? cost) })}
    >
      {unpaid.gt(0) && t("paybacks.outstanding", { amount: formatMoney(unpaid) })}
    </Banner>
  );
}
