import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import { writes } from "../../data/writes";
import { toRecord } from "../../navigation/routes";
import { useNavigator } from "../../navigation/use-navigator";
import { runAction } from "../../ui/action";
import { Amount } from "../../ui/amount";
import { Button } from "../../ui/button";
import { ConfirmDialog } from "../../ui/confirm";
import { Dialog } from "../../ui/dialog";
import { Fact } from "../../ui/fact";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { Stack } from "../../ui/stack";
import { useFormatter } from "../../ui/use-formatter";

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
  const [isAsking, setIsAsking] = useState(false);
  const query = useQuery("getPayment", { id });
  const payment = query.data;

  function handleAnswer(isConfirmed: boolean): void {
    setIsAsking(false);
    if (!isConfirmed) return;
    onClose();
    void runAction(() => writes.reversePayment({ id }));
  }

  function openBankLine(lineId: string): void {
    onClose();
    navigator.open(toRecord("BankLine", lineId));
  }

  const bankLineId = payment?.bankLineId;
  const bankLineButton = bankLineId && (
    <Button label={t("matching.openLine")} onPress={() => openBankLine(bankLineId)} />
  );
  const reverseButton = payment?.isReversed === false && (
    <Button label={t("payments.reverse")} isDestructive onPress={() => setIsAsking(true)} />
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
      {isAsking && (
        <ConfirmDialog
          title={t("payments.reverseTitle")}
          message={t("payments.reverseMessage")}
          confirmLabel={t("payments.reverse")}
          cancelLabel={t("payments.keep")}
          isDestructive
          onAnswer={handleAnswer}
        />
      )}
    </Dialog>
  );
}
