import type { Dashboard } from "@iom/core/contract/dashboard";
import { isHidden } from "@iom/core/permissions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Amount } from "../../ui/amount";
import { KeyFigure } from "../../ui/key-figures";

export function UnpaidInvoicesTile({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation();
  const { unpaidAmount, unpaidInvoiceCount, overdueInvoiceCount } = dashboard;
  const label = t("dashboard.unpaidInvoices");
  const figure = <Amount variant="figure" value={unpaidAmount} />;
  if (isHidden(unpaidInvoiceCount) || isHidden(overdueInvoiceCount)) {
    return <KeyFigure label={label}>{figure}</KeyFigure>;
  }

  const counts = [t("dashboard.invoiceCount", { count: unpaidInvoiceCount })];
  if (overdueInvoiceCount > 0)
    counts.push(t("dashboard.overdueCount", { count: overdueInvoiceCount }));
  return (
    <KeyFigure
      label={label}
      note={counts.join(", ")}
      to={{ screen: "Invoices", params: { filter: "unpaid" } }}
    >
      {figure}
    </KeyFigure>
  );
}
