import type { SalesDocSummary } from "@iom/core/contract/sales-docs";
import { SALES_LIFECYCLES } from "@iom/core/lifecycles/sales-lifecycle";
import { toDecimal } from "@iom/core/money/decimal";
import { isHidden, omitHidden } from "@iom/core/permissions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Amount } from "../../ui/amount";
import { Fact } from "../../ui/fact";
import { KeyFigure } from "../../ui/key-figures";
import { useDueText } from "./use-due-text";

export function BalanceFigure({ invoice }: { invoice: SalesDocSummary }): ReactNode {
  const { t } = useTranslation();
  const getDueText = useDueText();
  const { kind, status, settlement } = invoice;
  if (settlement === null || !SALES_LIFECYCLES[kind].allowsAction(status, "settle")) return null;
  if (isHidden(settlement)) {
    return (
      <KeyFigure label={t("payments.balanceDue")}>
        <Amount variant="figure" value={settlement} />
      </KeyFigure>
    );
  }

  const balance = toDecimal(settlement.balance);
  const figure = <Amount variant="figure" value={balance.abs()} />;
  if (balance.lt(0)) return <KeyFigure label={t("payments.refundDue")}>{figure}</KeyFigure>;

  const note = balance.gt(0) ? getDueText(invoice.dueOn) : t(`sales.state.${settlement.status}`);
  return (
    <KeyFigure label={t("payments.balanceDue")} note={note}>
      {figure}
    </KeyFigure>
  );
}

/** How the invoice's total became its balance. */
export function SettlementFacts({ invoice }: { invoice: SalesDocSummary }): ReactNode {
  const { t } = useTranslation();
  const settlement = omitHidden(invoice.settlement);
  if (!settlement) return null;

  const deductions = [
    { label: t("payments.credited"), amount: toDecimal(settlement.creditedTotal) },
    { label: t("payments.paid"), amount: toDecimal(settlement.paidTotal) },
  ].filter(({ amount }) => !amount.eq(0));
  if (deductions.length === 0) return null;
  return (
    <>
      {deductions.map(({ label, amount }) => (
        <Fact key={label} label={label}>
          <Amount value={amount.neg()} />
        </Fact>
      ))}
      <Fact label={t("payments.balance")} isStrong>
        <Amount variant="strong" value={settlement.balance} />
      </Fact>
    </>
  );
}
