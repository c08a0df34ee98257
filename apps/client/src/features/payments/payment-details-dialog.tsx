import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import { writes } from "../../data/writes";
import { toRecord } from "../../navigation/routes";
import { useNavigator } from "../../navigation/use-navigator";
import { Amount } from "../../ui/amount";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { Fact } from "../../ui/fact";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { Stack } from "../../ui/stack";
import { useFormatter } from "../../ui/use-formatter";
import { useNestedConfirm } from "../../ui/use-nested-confirm";

export function PaymentDetailsDialog({
  id,
  onClose,
}: {
  id: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigator = useNavigator();
  const query = useQuery("getPayment", { id });
  const payment = query.data;

  async function reversePayment(): Promise<void> {
    onClose();
    await writes.reversePayment({ id });
  }

  function openBankLine(lineId: string): void {
    onClose();
    navigator.open(toRecord("BankLine", lineId));
  }

  const confirmation = useNestedConfirm(
    {
      title: t("payments.reverseTitle"),
      message: t("payments.reverseMessage"),
      confirmLabel: t("payments.reverse"),
      cancelLabel: t("payments.keep"),
      isDestructive: true,
    },
    reversePayment,
  );
  const bankLineId = payment?.bankLineId;
  const bankLineButton = bankLineId && (
    <Button label={t("matching.openLine")} onPress={() => openBankLine(bankLineId)} />
  );
  const reverseButton = payment?.isReversed === false && (
    <Button label={t("payments.reverse")} isDestructive onPress={confirmation.open} />
  );
  return (
    <Dialog
      title={t("payments.entryKinds.payment")}
      onClose={onClose}
      footer={bankLineButton ?? reverseButton}
    >
      {!payment && <QueryPlaceholder query={query} />}
      {payment && (
        <Stack>
          <Fact label={t("common.status")}>{payment.isReversed && t("payments.reversed")}</Fact>
          <Fact label={t("stores.one")}>{payment.storeName}</Fact>
          <Fact label={t("common.date")}>{formatter.formatDate(payment.paidOn)}</Fact>
          <Fact label={t("payments.method")}>{t(`payments.methods.${payment.method}`)}</Fact>
          <Fact label={t("payments.reference")}>{payment.reference}</Fact>
          {payment.allocations.map(({ number, amount }) => (
            <Fact key={number} label={number}>
              <Amount value={amount} />
            </Fact>
          ))}
          <Fact label={t("common.total")} isStrong>
            <Amount variant="strong" value={payment.amount} />
          </Fact>
        </Stack>
      )}
      {confirmation.dialog}
    </Dialog>
  );
}
