import { LIMITS } from "@iom/core/limits";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { listActions, type OptionalAction } from "../action";
import { ActionMenu } from "../action-menu";
import { Button, IconButton } from "../button";
import { Checkbox } from "../checkbox";
import { XIcon } from "../icons";
import { Row, Stack } from "../stack";
import { Text } from "../text";
import { createStyles, SPACE, useTheme } from "../theme";
import type { Column } from "./columns";

/** With more actions than this, a phone shows the first and puts the others in a menu. */
const NARROW_BUTTON_LIMIT = 2;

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

interface SelectionBarProps<Item> {
  selection: Selection<Item>;
  bulk: BulkActions<Item>;
}

export function SelectionBar<Item>({ selection, bulk }: SelectionBarProps<Item>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useTheme();
  if (selection.items.length === 0) return null;

  const title = t("common.selected", { count: selection.items.length });
  const actions = listActions(bulk.getActions(selection));
  const buttonCount = isWide || actions.length <= NARROW_BUTTON_LIMIT ? actions.length : 1;
  return (
    <Row role="toolbar" aria-label={title} gap={isWide ? "sm" : "xs"} wrap style={styles.bar}>
      <Stack grow style={styles.title}>
        <Text variant="strong">{title}</Text>
      </Stack>
      {actions.slice(0, buttonCount).map((action) => (
        <Button key={action.label} {...action} />
      ))}
      <ActionMenu actions={actions.slice(buttonCount)} />
      <IconButton label={t("common.clearSelection")} icon={XIcon} onPress={selection.clear} />
    </Row>
  );
}

const useStyles = createStyles(({ colors, gutter }) => ({
  bar: {
    paddingHorizontal: gutter,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
  title: { minWidth: 108 },
}));
