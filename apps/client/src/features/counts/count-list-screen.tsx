import type { StockCountSummary } from "@iom/core/contract/counts";
import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { writes } from "../../data/writes";
import { toRecord } from "../../navigation/routes";
import { useNavigator } from "../../navigation/use-navigator";
import type { Action } from "../../ui/action";
import { ClipboardListIcon, PlusIcon } from "../../ui/icons";
import type { Column } from "../../ui/list/columns";
import { List } from "../../ui/list/list";
import { Screen } from "../../ui/screen";
import { Status } from "../../ui/status";
import { useFormatter } from "../../ui/use-formatter";

/** Resumes the count in progress, or starts one. */
function useCountAction(): Action {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const disabledReason = useDisabledReason("startStockCount");
  const latest = useQuery("listStockCounts", { limit: 1 }).data?.items[0];

  async function startCount(): Promise<void> {
    const id = randomUUID();
    const outcome = await writes.startStockCount({ id });
    if (outcome === "saved") navigator.open(toRecord("StockCount", id));
  }

  if (latest?.postedOn === null) {
    return {
      label: t("counts.resume"),
      icon: ClipboardListIcon,
      onPress: () => navigator.open(toRecord("StockCount", latest.id)),
    };
  }
  return { label: t("counts.start"), icon: PlusIcon, onPress: startCount, disabledReason };
}

export function CountListScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const countAction = useCountAction();

  const columns: Column<StockCountSummary>[] = [
    {
      title: t("common.date"),
      slot: "title",
      render: (row) => formatter.formatDate(row.startedOn),
    },
    {
      title: t("counts.families"),
      flex: 2,
      slot: "subtitle",
      render: (row) => row.families.join(", "),
    },
    {
      title: t("common.status"),
      width: 110,
      slot: "status",
      render: (row) =>
        row.postedOn === null ? (
          <Status tone="info" label={t("counts.inProgress")} />
        ) : (
          <Status tone="success" label={t("counts.posted")} />
        ),
    },
    {
      title: t("counts.productsCounted"),
      width: 110,
      align: "right",
      slot: "detail",
      render: (row) => formatter.formatNumber(row.lineCount),
    },
    {
      title: t("counts.differences"),
      width: 80,
      align: "right",
      slot: "detail",
      render: (row) => formatter.formatNumber(row.differenceCount),
    },
  ];

  return (
    <Screen title={t("counts.title")} primaryAction={countAction} isFixed>
      <List
        endpoint="listStockCounts"
        columns={columns}
        getTarget={(row) => toRecord("StockCount", row.id)}
        empty={{ icon: ClipboardListIcon, title: t("counts.empty"), hint: t("counts.emptyHint") }}
      />
    </Screen>
  );
}
