import type { Currency } from "@iom/core/money/currency";
import type { Decimal, DecimalString } from "@iom/core/money/decimal";
import { computeImportTotal } from "@iom/core/rules/import-totals";
import { use, useDeferredValue, useMemo, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Amount } from "../../ui/amount";
import { Fact } from "../../ui/fact";
import { Section } from "../../ui/section";
import { Status } from "../../ui/status";
import { Text } from "../../ui/text";
import { Touchable } from "../../ui/touchable";
import { useFormatter } from "../../ui/use-formatter";
import { EvidenceContext } from "../documents/sourced-field";
import { PricedCharge, PricedLine } from "./line-figures";
import type { ReviewControl } from "./review-values";

interface TotalsProps {
  control: ReviewControl;
  printedTotal: DecimalString | null;
}

/** Of the lines and charges whose figures are complete. Null until the currency is known. */
function useTotal(control: ReviewControl): { value: Decimal; currency: Currency } | null {
  const [currency, charges] = useWatch({ control, name: ["currency", "charges"] });
  // Narrowed, so that typing a description does not add up every line again.
  const lines = useWatch({
    control,
    name: "lines",
    compute: (values) =>
      (values ?? []).map(({ pricedQty, unitPrice }) => ({ pricedQty, unitPrice })),
  });
  // Deferred, so that a keystroke is painted before the lines are added up.
  const deferredLines = useDeferredValue(lines);
  return useMemo(() => {
    if (!currency) return null;
    const value = computeImportTotal({
      currency,
      lines: deferredLines.flatMap((line) => PricedLine.safeParse(line).data ?? []),
      charges: (charges ?? []).flatMap((charge) => PricedCharge.safeParse(charge).data ?? []),
    });
    return { value, currency };
  }, [currency, deferredLines, charges]);
}

/** The total and whether it is the printed one, for the screen's header. */
export function TotalSummary({ control, printedTotal }: TotalsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const total = useTotal(control);
  if (!total) return null;

  const amount = formatter.formatMoney(total.value, total.currency);
  if (printedTotal === null) return <Text color="textMuted">{amount}</Text>;
  if (total.value.eq(printedTotal))
    return <Status tone="success" label={t("proformas.total.matches", { amount })} />;
  const printed = formatter.formatMoney(printedTotal, total.currency);
  return <Status tone="warning" label={t("proformas.total.differs", { amount, printed })} />;
}

export function ReviewTotals({ control, printedTotal }: TotalsProps): ReactNode {
  const { t } = useTranslation();
  const evidence = use(EvidenceContext);
  const total = useTotal(control);
  if (!total) return null;
  const { value, currency } = total;
  const difference = value.minus(printedTotal ?? value);

  return (
    <Section title={t("common.total")}>
      <Fact label={t("proformas.total.computed")} isStrong>
        <Amount variant="strong" value={value} currency={currency} />
      </Fact>
      {printedTotal !== null && (
        <Touchable onPress={() => evidence.showField("total")}>
          <Fact label={t("proformas.total.printed")}>
            <Amount
              value={printedTotal}
              currency={currency}
              color={difference.eq(0) ? "success" : "text"}
            />
          </Fact>
        </Touchable>
      )}
      <Fact label={t("proformas.total.difference")}>
        {!difference.eq(0) && (
          <Amount variant="strong" value={difference} currency={currency} color="warning" />
        )}
      </Fact>
    </Section>
  );
}
