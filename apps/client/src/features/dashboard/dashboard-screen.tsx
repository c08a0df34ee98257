import { PORT_ALERT_DAYS } from "@iom/core/contract/containers";
import type { Dashboard } from "@iom/core/contract/dashboard";
import { isHidden } from "@iom/core/permissions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { Amount } from "../../ui/amount";
import { Columns } from "../../ui/columns";
import { EmptyState } from "../../ui/empty-state";
import { ScanLineIcon } from "../../ui/icons";
import { KeyFigure, KeyFigures } from "../../ui/key-figures";
import { Table } from "../../ui/list/table";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { useFormatter } from "../../ui/use-formatter";
import { CashSection } from "../bank/cash-figures";
import { UnmatchedLinesTile } from "../bank/unmatched-lines-tile";
import { LowestWeekTile } from "../cash-calendar/lowest-week";
import { useContainerTable } from "../containers/use-container-table";
import { RecentSales } from "../margins/recent-sales";
import { DashboardChecklist } from "../onboarding/dashboard-checklist";
import { OrderTiles } from "../orders/order-tiles";
import { UnpaidInvoicesTile } from "../payments/unpaid-invoices-tile";
import { PortAlerts } from "../daily-checks/port-alerts";
import { PortCountdownList } from "../port-countdowns/port-countdown-list";
import { useScanAction } from "../proformas/use-scan-action";
import { useNewSupplierAction } from "../suppliers/use-new-supplier-action";
import { ReceivedInvitations } from "../team/received-invitations";
import { ImportsByStage } from "./imports-by-stage";

function Tiles({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { dueContainers, lowStockCount, missingCostCount } = dashboard;
  return (
    <KeyFigures>
      <UnpaidInvoicesTile dashboard={dashboard} />
      <LowestWeekTile />
      <UnmatchedLinesTile cash={dashboard.cash} />
      <OrderTiles />
      <KeyFigure
        label={t("products.stockValue")}
        note={
          missingCostCount > 0
            ? t("dashboard.missingCosts", { count: missingCostCount })
            : t("dashboard.atLandedCost")
        }
        to={{ screen: "Products" }}
      >
        <Amount variant="figure" value={dashboard.stockValue} />
      </KeyFigure>
      <KeyFigure
        label={t("containers.title")}
        note={t("dashboard.dueContainers", { days: PORT_ALERT_DAYS })}
        to={{ screen: "Containers", params: { filter: "due" } }}
      >
        {formatter.formatNumber(dueContainers.length)}
      </KeyFigure>
      <KeyFigure
        label={t("dashboard.stockAlerts")}
        note={t("dashboard.belowThreshold")}
        to={{ screen: "Products", params: { filter: "low" } }}
      >
        {formatter.formatNumber(lowStockCount)}
      </KeyFigure>
    </KeyFigures>
  );
}

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const query = useQuery("getDashboard", {});
  const scanAction = useScanAction();
  const supplierAction = { ...useNewSupplierAction(), label: t("suppliers.addFirst") };
  const containerTable = useContainerTable();
  const dashboard = query.data;

  return (
    <Screen
      title={t("navigation.home")}
      subtitle={formatter.formatInstant(new Date(today), { dateStyle: "full", timeZone: "UTC" })}
      primaryAction={dashboard?.hasImport && scanAction}
    >
      <ReceivedInvitations />
      {!dashboard && <QueryPlaceholder query={query} />}
      {dashboard?.hasImport === false && (
        <EmptyState
          icon={ScanLineIcon}
          title={t("dashboard.welcome")}
          hint={t("dashboard.welcomeHint")}
          primaryAction={dashboard.hasSupplier ? scanAction : supplierAction}
          actions={[!dashboard.hasSupplier && scanAction]}
        />
      )}
      {dashboard && (
        <>
          <PortAlerts />
          <DashboardChecklist />
          <Columns
            aside={
              <>
                <ImportsByStage stages={dashboard.importsByStage} />
                {!isHidden(dashboard.cash) && <CashSection cash={dashboard.cash} />}
              </>
            }
          >
            <Tiles dashboard={dashboard} />
            <PortCountdownList />
            <Section title={t("dashboard.arrivals")}>
              <Table
                items={dashboard.dueContainers}
                emptyText={t("dashboard.noDueContainers")}
                {...containerTable}
              />
            </Section>
            <RecentSales />
          </Columns>
        </>
      )}
    </Screen>
  );
}
