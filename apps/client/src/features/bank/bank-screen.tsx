import { BANK_LINE_STATUSES } from "@iom/core/contract/bank-lines";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany, useDisabledReason } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { toRecord } from "../../navigation/routes";
import { useOpenAction } from "../../navigation/use-open-action";
import { CheckIcon, CircleCheckIcon, LandmarkIcon, SendIcon } from "../../ui/icons";
import { List } from "../../ui/list/list";
import { LoadingScreen } from "../../ui/loading-screen";
import { Screen } from "../../ui/screen";
import { Stack } from "../../ui/stack";
import { SPACE, useTheme } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";
import { CashFigures } from "./cash-figures";
import { CertainMatchesDialog } from "./certain-matches-dialog";
import { OutageBanner } from "./connection-section";
import { useBankConnection, type ConnectionControls } from "./use-bank-connection";
import { useLineActions } from "./use-line-actions";
import { useLineColumns } from "./use-line-columns";
import { useMatchText } from "./use-match-text";
import { useStatementAction } from "./use-statement-action";

interface LineListProps {
  hasAccounts: boolean;
  connection: ConnectionControls;
}

function LineList({ hasAccounts, connection }: LineListProps): ReactNode {
  const { t } = useTranslation();
  const columns = useLineColumns();
  const { getLineTitle } = useMatchText();
  const { getSetAsideAction, getBringBackAction } = useLineActions();

  const statusFilters = BANK_LINE_STATUSES.map((value) => ({
    value,
    label: t(`matching.status.${value}`),
  }));
  const empty = hasAccounts
    ? { icon: CircleCheckIcon, title: t("matching.allMatched"), hint: t("matching.allMatchedHint") }
    : { icon: LandmarkIcon, title: t("matching.empty"), hint: t("matching.emptyHint") };
  return (
    <List
      endpoint="listBankLines"
      columns={columns}
      filters={[...statusFilters, { value: "all", label: t("common.all") }]}
      getTarget={(line) => toRecord("BankLine", line.id)}
      bulk={{
        getName: getLineTitle,
        getActions: ({ items }) => [getSetAsideAction(items), getBringBackAction(items)],
      }}
      empty={{ ...empty, actions: [!connection.query.data?.status && connection.connectAction] }}
    />
  );
}

function useConnectionText({ query }: ConnectionControls): string | undefined {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = useCompany();
  if (!query.data) return undefined;

  const { status, syncedAt } = query.data;
  if (status === "syncing") return t("bank.connection.status.syncing");
  if (!syncedAt) return t("bank.connection.notConnected");
  return t("bank.connection.syncedAt", { time: formatter.formatDateTime(syncedAt, timeZone) });
}

export function BankScreen(): ReactNode {
  const { t } = useTranslation();
  const { isWide, gutter } = useTheme();
  const [isReviewing, setIsReviewing] = useState(false);
  const cashQuery = useQuery("getCashSummary", {});
  const certain = useQuery("listCertainMatches", {}).data;
  const connection = useBankConnection();
  const connectionText = useConnectionText(connection);

  const statementAction = useStatementAction();
  const accountsAction = useOpenAction({
    label: t("bank.accounts"),
    icon: LandmarkIcon,
    to: { screen: "BankAccounts" },
    endpoint: "listBankAccounts",
  });
  const draftsAction = useOpenAction({
    label: t("paymentDrafts.title"),
    icon: SendIcon,
    to: { screen: "PaymentDrafts" },
    endpoint: "listPaymentDrafts",
  });
  const reviewAction = {
    label: t("matching.certain.review", { count: certain?.count ?? 0 }),
    icon: CheckIcon,
    onPress: () => setIsReviewing(true),
    disabledReason: useDisabledReason("confirmBankMatches"),
  };

  const cash = cashQuery.data;
  if (!cash) return <LoadingScreen title={t("bank.title")} query={cashQuery} />;
  const hasCertain = Boolean(certain?.count);
  const hasAccounts = cash.totals.length > 0;
  const status = connection.query.data?.status;
  const blockStyle = { paddingHorizontal: gutter, paddingBottom: SPACE.lg };
  return (
    <Screen
      title={t("bank.title")}
      subtitle={connectionText}
      primaryAction={hasCertain ? reviewAction : statementAction}
      actions={[connection.syncAction, hasCertain && statementAction, accountsAction, draftsAction]}
      isFixed
    >
      {(status === "refused" || status === "unavailable") && (
        <Stack style={blockStyle}>
          <OutageBanner status={status} connection={connection} />
        </Stack>
      )}
      {isWide && hasAccounts && (
        <Stack style={blockStyle}>
          <CashFigures cash={cash} />
        </Stack>
      )}
      <LineList hasAccounts={hasAccounts} connection={connection} />
      {connection.dialog}
      {isReviewing && certain && (
        <CertainMatchesDialog certain={certain} onClose={() => setIsReviewing(false)} />
      )}
    </Screen>
  );
}
