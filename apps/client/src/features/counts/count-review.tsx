import type { CountLine, StockCount } from "@iom/core/contract/counts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCanCall, useDisabledReason } from "../../data/member";
import { useObservable } from "../../data/use-observable";
import { outboxEntries, writes } from "../../data/writes";
import { useScreenPosition } from "../../navigation/use-screen-position";
import type { Action } from "../../ui/action";
import { Amount } from "../../ui/amount";
import { useConfirm } from "../../ui/confirm";
import { CheckIcon, CircleCheckIcon } from "../../ui/icons";
import { KeyFigure, KeyFigures } from "../../ui/key-figures";
import type { Column } from "../../ui/list/columns";
import { List } from "../../ui/list/list";
import { Screen } from "../../ui/screen";
import { SPACE, useTheme } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";
import { useHistoryDialog } from "../audit/record-history";
import { FamilyFilter } from "../products/product-controls";
import { useProductColumns } from "../products/use-product-columns";
import { Units } from "../stock/units";
import { CountLineDialog } from "./count-line-dialog";

const FIGURE_LAYOUT = { width: 90, align: "right" } as const;

function useColumns(): Column<CountLine>[] {
  const { t } = useTranslation();
  const { name, sku } = useProductColumns();
  return [
    name,
    sku,
    {
      ...FIGURE_LAYOUT,
      title: t("counts.expected"),
      slot: "detail",
      render: (line) => line.expectedQty !== null && <Units value={line.expectedQty} />,
    },
    {
      ...FIGURE_LAYOUT,
      title: t("counts.counted"),
      slot: "detail",
      render: (line) => line.countedQty !== null && <Units value={line.countedQty} />,
    },
    {
      ...FIGURE_LAYOUT,
      title: t("counts.difference"),
      slot: "value",
      render: (line) => <Units variant="strong" value={line.difference} isChange />,
    },
    {
      title: t("stock.value"),
      width: 110,
      align: "right",
      slot: "detail",
      render: (line) => line.difference !== 0 && <Amount value={line.value} />,
    },
  ];
}

function usePostAction({ id, differenceCount }: StockCount): Action {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();
  const { goBack } = useScreenPosition();
  const hasUnsentCounts = useObservable(outboxEntries).some(
    ({ input }) => input.stockCountId === id,
  );
  const disabledReason = useDisabledReason("postStockCount");

  async function postCount(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("counts.postTitle"),
      message: t("counts.postMessage", { count: differenceCount }),
      confirmLabel: t("counts.post"),
    });
    if (!isConfirmed) return;
    await writes.postStockCount({ id });
    goBack();
  }

  return {
    label: t("counts.post"),
    icon: CheckIcon,
    onPress: postCount,
    disabledReason: disabledReason ?? (hasUnsentCounts ? t("counts.unsent") : undefined),
  };
}

/** A count's differences: to check before posting, and as its record afterwards. */
export function CountReview({ count }: { count: StockCount }): ReactNode {
  const { t } = useTranslation();
  const history = useHistoryDialog({ kind: "stock_counts", recordId: count.id });
  const formatter = useFormatter();
  const { gutter } = useTheme();
  const columns = useColumns();
  const postAction = usePostAction(count);
  const canCount = useCanCall("saveCountLine");
  const [openLine, setOpenLine] = useState<CountLine>();
  const { postedOn, missingCostCount } = count;
  const isOpen = postedOn === null;

  return (
    <Screen
      title={t(isOpen ? "counts.review" : "counts.one")}
      subtitle={postedOn && t("counts.postedOn", { date: formatter.formatDate(postedOn) })}
      primaryAction={isOpen && postAction}
      actions={[history.action]}
      isFixed
    >
      <View style={{ paddingHorizontal: gutter, paddingBottom: SPACE.md }}>
        <KeyFigures>
          <KeyFigure
            label={t("counts.differences")}
            note={t("counts.progress", { count: count.lineCount })}
          >
            {formatter.formatNumber(count.differenceCount)}
          </KeyFigure>
          <KeyFigure
            label={t("counts.netValue")}
            note={
              missingCostCount > 0
                ? t("dashboard.missingCosts", { count: missingCostCount })
                : t("dashboard.atLandedCost")
            }
          >
            <Amount variant="figure" value={count.value} />
          </KeyFigure>
        </KeyFigures>
      </View>
      <List
        endpoint="listCountLines"
        input={{ stockCountId: count.id }}
        filters={[
          { value: "different", label: t("counts.differences") },
          { value: "counted", label: t("counts.countedFilter") },
        ]}
        controls={<FamilyFilter />}
        columns={columns}
        getTarget={(line) => (isOpen && canCount ? () => setOpenLine(line) : undefined)}
        empty={{
          icon: CircleCheckIcon,
          title: t("counts.noDifference"),
          hint: t("counts.noDifferenceHint"),
        }}
      />
      {openLine && (
        <CountLineDialog
          stockCountId={count.id}
          line={openLine}
          onClose={() => setOpenLine(undefined)}
        />
      )}
      {history.dialog}
    </Screen>
  );
}
