import type { CountLine, StockCount } from "@iom/core/contract/counts";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { prefetchList, schedulePrefetch } from "../../data/prefetch";
import { readQuery } from "../../data/reads";
import { writes } from "../../data/writes";
import { toRecord } from "../../navigation/routes";
import { useNavigator } from "../../navigation/use-navigator";
import { useScreenPosition } from "../../navigation/use-screen-position";
import type { Action } from "../../ui/action";
import { useConfirm } from "../../ui/confirm";
import { PackageIcon, TrashIcon } from "../../ui/icons";
import type { Column } from "../../ui/list/columns";
import { List } from "../../ui/list/list";
import { Screen } from "../../ui/screen";
import { Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { useHistoryDialog } from "../audit/record-history";
import { FamilyFilter, ProductControls } from "../products/product-controls";
import { useCartonText } from "../products/use-carton-text";
import { useProductColumns } from "../products/use-product-columns";
import { Units } from "../stock/units";
import { CountLineDialog } from "./count-line-dialog";

function CountedQuantity({ line }: { line: CountLine }): ReactNode {
  const { t } = useTranslation();
  const getCartonText = useCartonText();
  if (line.countedQty === null) return <Text color="textMuted">{t("counts.notCounted")}</Text>;

  const cartonText = getCartonText({ ...line, qty: line.countedQty });
  return (
    <Stack align="flex-end">
      <Units variant="strong" color="text" value={line.countedQty} />
      {cartonText !== undefined && <Caption align="right">{cartonText}</Caption>}
    </Stack>
  );
}

function useDiscardAction(id: string): Action {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();
  const { goBack } = useScreenPosition();

  async function discardCount(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("counts.discardTitle"),
      message: t("counts.discardMessage"),
      confirmLabel: t("counts.discard"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await writes.discardStockCount({ id });
    goBack();
  }

  return {
    label: t("counts.discard"),
    icon: TrashIcon,
    isDestructive: true,
    onPress: discardCount,
    disabledReason: useDisabledReason("discardStockCount"),
  };
}

/** It does not show the expected quantities, which would bias the count. */
export function CountSheet({ count }: { count: StockCount }): ReactNode {
  const { t } = useTranslation();
  const history = useHistoryDialog({ kind: "stock_counts", recordId: count.id });
  const navigator = useNavigator();
  const { name, sku } = useProductColumns();
  const discardAction = useDiscardAction(count.id);
  const canCount = useDisabledReason("saveCountLine") === undefined;
  const [openLine, setOpenLine] = useState<CountLine>();

  // Cached in advance, because the device may go offline during the count.
  useEffect(
    () => schedulePrefetch(() => prefetchList("listCountLines", { stockCountId: count.id })),
    [count.id],
  );

  function closeLine({ sku: code }: CountLine): void {
    setOpenLine(undefined);
    // A scanned line may not be among the rows on screen, which alone are refetched.
    schedulePrefetch(() => prefetchList("listCountLines", { stockCountId: count.id, code }));
  }

  async function openByCode(code: string): Promise<boolean> {
    const [line] = (await readQuery("listCountLines", { stockCountId: count.id, code })).items;
    if (line) setOpenLine(line);
    return line !== undefined;
  }

  const columns: Column<CountLine>[] = [
    name,
    sku,
    { title: t("products.family"), render: (line) => line.family },
    {
      title: t("counts.counted"),
      width: 190,
      align: "right",
      slot: "value",
      render: (line) => <CountedQuantity line={line} />,
    },
  ];

  return (
    <Screen
      title={t("counts.one")}
      subtitle={t("counts.progress", { count: count.lineCount })}
      primaryAction={
        count.lineCount > 0 && {
          label: t("counts.review"),
          onPress: () => navigator.open(toRecord("ReviewStockCount", count.id)),
        }
      }
      actions={[history.action, discardAction]}
      isFixed
    >
      <List
        endpoint="listCountLines"
        input={{ stockCountId: count.id }}
        filters={[
          { value: "all", label: t("common.all") },
          { value: "uncounted", label: t("counts.toCount") },
          { value: "counted", label: t("counts.countedFilter") },
        ]}
        controls={canCount ? <ProductControls openByCode={openByCode} /> : <FamilyFilter />}
        onSubmitSearch={canCount ? openByCode : undefined}
        columns={columns}
        getTarget={(line) => (canCount ? () => setOpenLine(line) : undefined)}
        empty={{ icon: PackageIcon, title: t("products.empty"), hint: t("products.emptyHint") }}
      />
      {openLine && (
        <CountLineDialog
          stockCountId={count.id}
          line={openLine}
          onClose={() => closeLine(openLine)}
        />
      )}
      {history.dialog}
    </Screen>
  );
}
