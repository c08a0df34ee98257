import type { CostSheetOrder } from "@iom/core/contract/costs";
import { sumDecimals, toDecimal } from "@iom/core/money/decimal";
import { omitHidden } from "@iom/core/permissions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import { LedgerRow } from "../../ui/ledger-row";
import { Section } from "../../ui/section";
import { useFormatter } from "../../ui/use-formatter";
import { useRateText } from "../rates/use-rate-text";

/** The transfers and the reference rate that an import's rate is the weighted average of. */
export function OrderRate({ order }: { order: CostSheetOrder }): ReactNode {
  const { currency, referenceRate } = order;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getRateText = useRateText();
  const account = useQuery("getImportBalance", { id: order.id }).data;
  const payments = omitHidden(account?.payments) ?? [];
  const balance = omitHidden(account?.balance);
  const unconvertedAmounts = payments.flatMap(({ amount, baseAmount }) =>
    baseAmount ? [] : amount,
  );
  const rate = omitHidden(order.rate);

  return (
    <Section title={t("costs.rateOf", { ref: order.ref })}>
      {payments.map(
        ({ id, paidOn, amount, baseAmount }) =>
          baseAmount && (
            <LedgerRow
              key={id}
              label={t("supplierPayments.paidOn", { date: formatter.formatDate(paidOn) })}
              details={[formatter.formatMoney(amount, currency)]}
            >
              {formatter.formatRate(toDecimal(baseAmount).div(amount))}
            </LedgerRow>
          ),
      )}
      {referenceRate && (
        <LedgerRow
          label={t("costs.unpaidPart")}
          details={[
            balance &&
              formatter.formatMoney(sumDecimals([balance, ...unconvertedAmounts]), currency),
            t("costs.atReferenceRate", { rate: getRateText(referenceRate) }),
          ]}
        >
          {formatter.formatRate(referenceRate.rate)}
        </LedgerRow>
      )}
      <LedgerRow label={t("costs.appliedRate")} isStrong>
        {rate ? formatter.formatRate(rate) : t("rates.missing")}
      </LedgerRow>
    </Section>
  );
}
