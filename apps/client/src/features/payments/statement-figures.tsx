import type { Statement } from "@iom/core/contract/payments";
import { toDecimal } from "@iom/core/money/decimal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Destination } from "../../navigation/routes";
import { Amount } from "../../ui/amount";
import { KeyFigure, KeyFigures } from "../../ui/key-figures";
import { useFormatter } from "../../ui/use-formatter";

export function StatementFigures({
  statement,
  to,
}: {
  statement: Statement;
  to?: Destination;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { balance, overdue, remindedOn, openInvoices } = statement;
  const reminderNote = remindedOn
    ? t("payments.reminded", { date: formatter.formatDate(remindedOn) })
    : undefined;
  return (
    <KeyFigures>
      <KeyFigure
        label={t("payments.balance")}
        note={t("dashboard.invoiceCount", { count: openInvoices.length })}
        to={to}
      >
        <Amount variant="figure" value={balance} />
      </KeyFigure>
      <KeyFigure label={t("payments.overdue")} note={reminderNote} to={to}>
        <Amount
          variant="figure"
          value={overdue}
          color={toDecimal(overdue).gt(0) ? "warning" : "text"}
        />
      </KeyFigure>
    </KeyFigures>
  );
}
