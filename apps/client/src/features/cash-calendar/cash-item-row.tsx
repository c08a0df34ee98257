import type { CashItem } from "@iom/core/contract/cash-calendar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { toRecord, type Destination } from "../../navigation/routes";
import { useNavigator } from "../../navigation/use-navigator";
import { Amount } from "../../ui/amount";
import { LedgerRow } from "../../ui/ledger-row";
import { Stack } from "../../ui/stack";
import { Caption } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { OWNER_SCREENS } from "../bank/owner-screens";

const SCREENS_BY_KIND: Partial<Record<CashItem["kind"], Destination>> = {
  otherInvoices: { screen: "Invoices", params: { filter: "unpaid" } },
  refunds: { screen: "Receivables" },
  account: { screen: "BankAccounts" },
};

function findDestination({ record, kind }: CashItem): Destination | undefined {
  return record ? toRecord(OWNER_SCREENS[record.kind], record.id) : SCREENS_BY_KIND[kind];
}

export function CashItemRow({ item }: { item: CashItem }): ReactNode {
  const { kind, label, party, date, amount, currency, baseAmount, isEstimated, omission } = item;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigator = useNavigator();
  const { baseCurrency } = useCompany();
  const destination = findDestination(item);
  // An account's name already says what it is.
  const kindLabel = kind !== "account" && t(`cashCalendar.kinds.${kind}`);
  const rowProps = {
    label: [kindLabel, label].filter(Boolean).join(" "),
    onPress: destination && (() => navigator.open(destination)),
  };

  if (omission) {
    return (
      <LedgerRow {...rowProps} details={[t(`cashCalendar.omissions.${omission}`)]}>
        {amount !== null && <Amount color="textMuted" value={amount} currency={currency} />}
      </LedgerRow>
    );
  }

  const details = [
    date && formatter.formatDay(date),
    party,
    currency !== baseCurrency && amount && formatter.formatMoney(amount, currency),
    ...item.notes.map((note) => t(`cashCalendar.notes.${note}`)),
  ];
  return (
    <LedgerRow {...rowProps} details={details}>
      <Stack align="flex-end">
        <Amount value={baseAmount} />
        <Caption color={isEstimated ? "warning" : "textMuted"}>
          {t(isEstimated ? "cashCalendar.estimated" : "cashCalendar.known")}
        </Caption>
      </Stack>
    </LedgerRow>
  );
}
