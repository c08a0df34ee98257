import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { listActions } from "../action";
import { ActionMenu } from "../action-menu";
import { Button, IconButton } from "../button";
import { XIcon } from "../icons";
import { Row, Stack } from "../stack";
import { Text } from "../text";
import { createStyles, SPACE, useTheme } from "../theme";
import type { BulkActions, Selection } from "./selection";

/** With more actions than this, a phone shows the first and puts the others in a menu. */
const NARROW_BUTTON_LIMIT = 2;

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
