import type { BankLine, BankMatch } from "@iom/core/contract/bank-lines";
import { toDecimal } from "@iom/core/money/decimal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { toRecord } from "../../navigation/routes";
import { useNavigator } from "../../navigation/use-navigator";
import { Amount } from "../../ui/amount";
import { EmptyNote } from "../../ui/empty-state";
import { LedgerRow } from "../../ui/ledger-row";
import { Section } from "../../ui/section";
import { useFormatter } from "../../ui/use-formatter";
import { OWNER_SCREENS } from "./owner-screens";
import { useMatchText } from "./use-match-text";

function MatchRow({ match }: { match: BankMatch }): ReactNode {
  const { target, amount, currency, baseAmount, baseFee } = match;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigator = useNavigator();
  const { baseCurrency } = useCompany();
  const { getTargetTitle } = useMatchText();

  const conversion = t("supplierPayments.converted", {
    amount: formatter.formatMoney(baseAmount, baseCurrency),
    rate: formatter.formatRate(toDecimal(baseAmount).div(amount)),
  });
  const fee = t("supplierPayments.feeAmount", {
    amount: formatter.formatMoney(baseFee, baseCurrency),
  });
  return (
    <LedgerRow
      label={getTargetTitle(target)}
      details={[
        target.party,
        currency !== baseCurrency && conversion,
        toDecimal(baseFee).gt(0) && fee,
      ]}
      onPress={() => navigator.open(toRecord(OWNER_SCREENS[target.ownerKind], target.ownerId))}
    >
      <Amount value={amount} currency={currency} />
    </LedgerRow>
  );
}

export function LineMatches({ line }: { line: BankLine }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t("matching.matchedWith")}>
      {line.matches.map((match) => (
        <MatchRow key={match.id} match={match} />
      ))}
      {line.hasHiddenMatches && <EmptyNote>{t("matching.hidden")}</EmptyNote>}
      {line.status !== "matched" && (
        <LedgerRow label={t(`matching.status.${line.status}`)} isStrong>
          <Amount
            variant="strong"
            value={toDecimal(line.unmatchedAmount).abs()}
            currency={line.currency}
          />
        </LedgerRow>
      )}
    </Section>
  );
}
