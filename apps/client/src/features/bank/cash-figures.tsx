import { CASH_FLOW_DAYS, type CashSummary } from "@iom/core/contract/bank-accounts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Fact } from "../../ui/fact";
import { KeyFigure, KeyFigures } from "../../ui/key-figures";
import { Section } from "../../ui/section";
import { useFormatter } from "../../ui/use-formatter";

const FIGURE_NAMES = ["balance", "moneyIn", "moneyOut"] as const;

interface CashFigure {
  label: string;
  /** One per currency, since amounts in different currencies are never added up. */
  amounts: string[];
}

/** Leaves out the balance where no account has one. */
function useCashFigures({ totals }: CashSummary): CashFigure[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const figures = FIGURE_NAMES.map((name) => ({
    label: t(`bank.cash.${name}`, { days: CASH_FLOW_DAYS }),
    amounts: totals.flatMap(({ [name]: amount, currency }) =>
      amount === null ? [] : formatter.formatMoney(amount, currency),
    ),
  }));
  return figures.filter((figure) => figure.amounts.length > 0);
}

export function CashFigures({ cash }: { cash: CashSummary }): ReactNode {
  const figures = useCashFigures(cash);
  if (figures.length === 0) return null;
  return (
    <KeyFigures>
      {figures.map(({ label, amounts: [first, ...others] }) => (
        <KeyFigure key={label} label={label} note={others.join(" · ") || undefined}>
          {first}
        </KeyFigure>
      ))}
    </KeyFigures>
  );
}

export function CashSection({ cash }: { cash: CashSummary }): ReactNode {
  const { t } = useTranslation();
  const figures = useCashFigures(cash);
  if (figures.length === 0) return null;
  return (
    <Section title={t("bank.cash.title")}>
      {figures.map(({ label, amounts }) => (
        <Fact key={label} label={label}>
          {amounts.join("\n")}
        </Fact>
      ))}
    </Section>
  );
}
