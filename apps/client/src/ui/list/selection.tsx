import { LIMITS } from "@iom/core/limits";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { OptionalAction } from "../action";
import { Checkbox } from "../checkbox";
import { SPACE } from "../theme";
import type { Column } from "./columns";

export interface Selection<Item> {
  items: Item[];
  clear: () => void;
}

export interface BulkActions<Item> {
  /** Names a row's checkbox. */
  getName: (item: Item) => string;
  getActions: (selection: Selection<Item>) => readonly OptionalAction[];
}

/** Only listed rows count as selected, so an action never reaches one that a filter hides. */
export function useSelection<Item extends { id: string }>(
  listedItems: readonly Item[],
  bulk: BulkActions<Item> | undefined,
): { selection: Selection<Item>; selectionColumns: Column<Item>[] } {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const items = listedItems.filter((item) => selectedIds.has(item.id));

  function selectItems(newItems: readonly Item[]): void {
    setSelectedIds(new Set(newItems.slice(0, LIMITS.selectionSize).map((item) => item.id)));
  }

  const selection = { items, clear: () => selectItems([]) };
  if (!bulk) return { selection, selectionColumns: [] };

  const column: Column<Item> = {
    title: t("common.selectAll"),
    width: SPACE.xl,
    slot: "control",
    header: (
      <Checkbox
        label={t("common.selectAll")}
        isLabelHidden
        isChecked={items.length === Math.min(listedItems.length, LIMITS.selectionSize)}
        onChange={(isChecked) => selectItems(isChecked ? listedItems : [])}
      />
    ),
    render: (item) => (
      <Checkbox
        label={t("common.select", { name: bulk.getName(item) })}
        isLabelHidden
        isChecked={selectedIds.has(item.id)}
        onChange={(isChecked) =>
          selectItems(isChecked ? [...items, item] : items.filter(({ id }) => id !== item.id))
        }
      />
    ),
  };
  return { selection, selectionColumns: [column] };
}
