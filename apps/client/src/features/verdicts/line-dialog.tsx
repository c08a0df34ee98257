import { LineAssumptions } from "@iom/core/contract/verdicts";
import { getMinorUnitDigits } from "@iom/core/money/currency";
import type { Decimal } from "@iom/core/money/decimal";
import { computeSuggestedPrice } from "@iom/core/rules/pricing";
import { getOwnDutyPct } from "@iom/core/rules/quote-costs";
import type { LineVerdict } from "@iom/core/rules/quote-verdict";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Amount } from "../../ui/amount";
import { Fact } from "../../ui/fact";
import { FormDialog } from "../../ui/form/form-dialog";
import { NumberField } from "../../ui/form/number-field";
import { useForm } from "../../ui/form/use-form";
import { LedgerRow } from "../../ui/ledger-row";
import { Stack } from "../../ui/stack";
import { useFormatter } from "../../ui/use-formatter";
import { LineMargin } from "./line-margin";
import type { Verdict } from "./use-verdict";
import { useVerdictTexts } from "./use-verdict-texts";

interface LineProps {
  verdict: Verdict;
  line: LineVerdict;
}

function LineBreakdown({ verdict, line }: LineProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatUnitCost, formatSupplierPrice, formatHighestPrice } = useVerdictTexts();
  const { currency, baseCurrency, markupPct } = verdict.sources;
  const target = formatter.formatPercent(verdict.assumptions.targetMarginPct?.value ?? 0);
  const unitCost = line.total?.div(line.qty).toString() ?? null;
  const suggestedPrice = computeSuggestedPrice({ unitCost, markupPct }, baseCurrency);
  const formatPerUnit = (amount: Decimal | null): string =>
    amount ? formatUnitCost(amount.div(line.qty)) : t("verdicts.unknown");

  return (
    <Stack>
      <Fact label={t("costs.type.goods")}>{formatPerUnit(line.goods)}</Fact>
      <Fact label={t("costs.type.freight")}>{formatPerUnit(line.freight)}</Fact>
      <Fact label={t("verdicts.fees")}>{formatPerUnit(line.fees)}</Fact>
      <Fact label={t("costs.type.customs")}>{formatPerUnit(line.customs)}</Fact>
      <Fact label={t("verdicts.unitCost")} isStrong>
        {formatPerUnit(line.total)}
      </Fact>
      <Fact label={t("pricing.margin")}>
        <LineMargin line={line} />
      </Fact>
      <Fact label={t("verdicts.suggestedPrice")}>
        {suggestedPrice && <Amount value={suggestedPrice} isUnitPrice />}
      </Fact>
      <Fact label={t("verdicts.quotedPrice")}>
        {formatSupplierPrice(line.unitPrice, currency, line)}
      </Fact>
      {line.highestPrice && (
        <LedgerRow
          label={t("verdicts.highestPrice")}
          details={[t("verdicts.highestPriceHint", { target })]}
          isStrong
        >
          {formatHighestPrice(currency, line)}
        </LedgerRow>
      )}
    </Stack>
  );
}

interface LineDialogProps extends LineProps {
  onSubmit: (line: LineAssumptions) => Promise<void>;
  onClose: () => void;
}

export function LineDialog({ verdict, line, onSubmit, onClose }: LineDialogProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency } = verdict.sources;
  const initialValues = line.typed ?? { importLineId: line.id, sellingPrice: null, dutyPct: null };
  const form = useForm({ schema: LineAssumptions, initialValues, onSubmit });
  const defaultDutyPct = getOwnDutyPct({ ...line, typed: null }, verdict.assumptions) ?? undefined;

  function getPriceHint(): string {
    const { product } = line;
    if (!product?.price) return t("verdicts.priceHint.none");
    const price = formatter.formatUnitPrice(product.price, baseCurrency);
    return t(`verdicts.priceHint.${product.priceSource === "markup" ? "markup" : "fixed"}`, {
      price,
    });
  }

  return (
    <FormDialog
      title={line.description}
      form={form}
      submitLabel={t("verdicts.apply")}
      onClose={onClose}
    >
      <NumberField
        control={form.control}
        name="sellingPrice"
        kind="decimal"
        suffix={baseCurrency}
        minScale={getMinorUnitDigits(baseCurrency)}
        label={t("verdicts.sellingPrice")}
        hint={getPriceHint()}
      />
      <NumberField
        control={form.control}
        name="dutyPct"
        kind="decimal"
        suffix="%"
        label={t("verdicts.dutyPct")}
        hint={
          defaultDutyPct &&
          t("verdicts.productDutyHint", { rate: formatter.formatPercent(defaultDutyPct) })
        }
      />
      <LineBreakdown verdict={verdict} line={line} />
    </FormDialog>
  );
}
