import type { Import } from "@iom/core/contract/imports";
import type {
  ImportBalance,
  SupplierCredit,
  SupplierPayment,
} from "@iom/core/contract/supplier-payments";
import { importLifecycle } from "@iom/core/lifecycles/import-lifecycle";
import type { Currency } from "@iom/core/money/currency";
import { toDecimal, ZERO, type DecimalString } from "@iom/core/money/decimal";
import { HIDDEN, isHidden, omitHidden } from "@iom/core/permissions";
import { computeRefundDue, isRefund } from "@iom/core/rules/import-balance";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { toRecord } from "../../navigation/routes";
import { useNavigator } from "../../navigation/use-navigator";
import { Amount } from "../../ui/amount";
import { Button } from "../../ui/button";
import { PlusIcon } from "../../ui/icons";
import { LedgerRow } from "../../ui/ledger-row";
import { Section } from "../../ui/section";
import { Row } from "../../ui/stack";
import { SPACE } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";
import { SupplierCreditDialog } from "./credit-dialog";
import { SupplierPaymentDialog } from "./payment-dialog";

interface AccountProps {
  order: Import;
  account: ImportBalance;
}

interface PaymentDialogState {
  payment?: SupplierPayment;
  initialValues?: { amount: DecimalString };
}

interface PaymentRowProps {
  payment: SupplierPayment;
  currency: Currency;
  onPress: () => void;
}

function PaymentRow({ payment, currency, onPress }: PaymentRowProps): ReactNode {
  const { amount, baseAmount, fee, paidOn, bankLineId } = payment;
  const navigator = useNavigator();
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();
  const conversion = baseAmount
    ? t("supplierPayments.converted", {
        amount: formatter.formatMoney(toDecimal(baseAmount).abs(), baseCurrency),
        rate: formatter.formatRate(toDecimal(baseAmount).div(amount)),
      })
    : t("supplierPayments.unconverted");
  return (
    <LedgerRow
      label={t(isRefund(payment) ? "supplierPayments.refundedOn" : "supplierPayments.paidOn", {
        date: formatter.formatDate(paidOn),
      })}
      details={[
        currency !== baseCurrency && conversion,
        fee &&
          t("supplierPayments.feeAmount", { amount: formatter.formatMoney(fee, baseCurrency) }),
        bankLineId && t("matching.fromBank"),
      ]}
      onPress={bankLineId ? () => navigator.open(toRecord("BankLine", bankLineId)) : onPress}
    >
      <Amount value={toDecimal(amount).neg()} currency={currency} />
    </LedgerRow>
  );
}

function BalanceRow({ order, account }: AccountProps): ReactNode {
  const { t } = useTranslation();
  const balance = isHidden(account.balance) ? null : toDecimal(account.balance);
  return (
    <LedgerRow
      label={t(balance?.lt(0) ? "supplierPayments.overpaid" : "supplierPayments.balance")}
      isStrong
    >
      <Amount variant="strong" value={balance?.abs() ?? HIDDEN} currency={order.currency} />
    </LedgerRow>
  );
}

/** The order's total, less each payment and credit, down to the balance. */
export function SupplierPaymentsSection({ order, account }: AccountProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [paymentDialog, setPaymentDialog] = useState<PaymentDialogState | null>(null);
  const [creditDialog, setCreditDialog] = useState<{ credit?: SupplierCredit } | null>(null);

  const { currency } = order;
  const payments = omitHidden(account.payments);
  const credits = omitHidden(account.credits);
  const depositPct = omitHidden(order.depositPct);
  const deposit = omitHidden(account.deposit);
  const depositText =
    depositPct &&
    deposit &&
    t("supplierPayments.deposit", {
      percent: formatter.formatPercent(depositPct),
      amount: formatter.formatMoney(deposit, currency),
    });
  const isCancelled = order.status === "cancelled";
  const canPay = payments && importLifecycle.allowsAction(order.status, "pay");
  const balance = omitHidden(account.balance);
  const refundDue =
    payments && balance ? computeRefundDue(order.status, { balance, payments }) : ZERO;

  return (
    <Section
      title={t("supplierPayments.title")}
      action={
        canPay && {
          label: t("supplierPayments.add"),
          icon: PlusIcon,
          onPress: () => setPaymentDialog({}),
        }
      }
    >
      <LedgerRow label={t("supplierPayments.orderTotal")} details={[depositText]}>
        <Amount value={order.total} currency={currency} />
      </LedgerRow>
      {payments?.map((payment) => (
        <PaymentRow
          key={payment.id}
          payment={payment}
          currency={currency}
          onPress={() => setPaymentDialog({ payment })}
        />
      ))}
      {credits?.map((credit) => (
        <LedgerRow
          key={credit.id}
          label={t("supplierPayments.credit", { label: credit.label })}
          details={[
            formatter.formatDate(credit.creditedOn),
            order.lines.find((line) => line.id === credit.importLineId)?.description,
          ]}
          onPress={() => setCreditDialog({ credit })}
        >
          <Amount value={toDecimal(credit.amount).neg()} currency={currency} />
        </LedgerRow>
      ))}
      {!isCancelled && <BalanceRow order={order} account={account} />}
      {isCancelled && refundDue.gt(0) && (
        <LedgerRow label={t("supplierPayments.refundDue")} isStrong>
          <Amount variant="strong" value={refundDue} currency={currency} />
        </LedgerRow>
      )}
      {credits && (
        <Row wrap gap="sm" style={{ paddingTop: SPACE.md }}>
          {refundDue.gt(0) && (
            <Button
              label={t("payments.refund.record")}
              onPress={() =>
                setPaymentDialog({ initialValues: { amount: refundDue.neg().toString() } })
              }
            />
          )}
          <Button label={t("supplierPayments.addCredit")} onPress={() => setCreditDialog({})} />
        </Row>
      )}
      {paymentDialog && (
        <SupplierPaymentDialog
          {...paymentDialog}
          order={order}
          account={account}
          onClose={() => setPaymentDialog(null)}
        />
      )}
      {creditDialog && (
        <SupplierCreditDialog
          {...creditDialog}
          order={order}
          onClose={() => setCreditDialog(null)}
        />
      )}
    </Section>
  );
}
