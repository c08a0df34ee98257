import { isConverted, isDebit, settleTransfer } from "@iom/core/rules/bank/transfer";
import { isRateUnusual } from "@iom/core/rules/exchange-rates";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { Amount } from "../../ui/amount";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { LedgerRow } from "../../ui/ledger-row";
import { Row, Stack } from "../../ui/stack";
import { SPACE } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";
import type { MatchForm } from "./use-match-form";

/** The rate and the remainder that the typed amounts give, by the server's own rule. */
export function MatchTotals({ match }: { match: MatchForm }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();
  const { form, transfer, fee, parts } = match;

  const filledParts = parts.flatMap(({ target, amount }) => (amount ? { target, amount } : []));
  if (filledParts.length < parts.length) return null;
  const settlement = settleTransfer(transfer, fee, filledParts);
  if (!settlement) {
    return (
      <Stack style={{ paddingTop: SPACE.md }}>
        <Banner tone="warning" title={t("errors.match_not_convertible")} />
      </Stack>
    );
  }

  const { rate, remainder } = settlement;
  const converted = parts.find((part) => isConverted(transfer, part));
  const expectedRate = transfer.currency === baseCurrency ? converted?.target.expectedRate : null;
  const missingFee = isDebit(transfer) ? remainder : remainder.neg();
  const invoiceIndex = parts.findLastIndex(
    ({ target }) => target.kind === "invoice" && !target.isDebit,
  );
  const invoiceAmount = isDebit(transfer) ? null : parts[invoiceIndex]?.amount;
  return (
    <Stack gap="md">
      <Stack>
        {rate && <LedgerRow label={t("matching.rate")}>{formatter.formatRate(rate)}</LedgerRow>}
        <LedgerRow label={t(remainder.lt(0) ? "matching.excess" : "matching.leftToMatch")} isStrong>
          <Amount
            variant="strong"
            color={remainder.eq(0) ? "text" : "warning"}
            value={remainder.abs()}
            currency={transfer.currency}
          />
        </LedgerRow>
      </Stack>
      {rate && expectedRate && isRateUnusual(rate, expectedRate) && (
        <Banner
          tone="warning"
          title={t("matching.unusualRate", { rate: formatter.formatRate(expectedRate) })}
        />
      )}
      {invoiceAmount && remainder.gt(0) && !rate && (
        <Row justify="flex-end">
          <Button
            label={t("matching.countAsOverpayment")}
            onPress={() =>
              form.setValue(
                `parts.${invoiceIndex}.amount`,
                remainder.plus(invoiceAmount).toString(),
              )
            }
          />
        </Row>
      )}
      {missingFee.gt(0) && !rate && (
        <Row justify="flex-end">
          <Button
            label={t("matching.countAsFee")}
            onPress={() => form.setValue("fee", missingFee.plus(fee).toString())}
          />
        </Row>
      )}
    </Stack>
  );
}
