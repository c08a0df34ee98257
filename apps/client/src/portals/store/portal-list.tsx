import type { OutputOf } from "@iom/core/contract/api";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LIVE_QUERY } from "../../data/query-cache";
import { runAction } from "../../ui/action";
import { Button } from "../../ui/button";
import { EmptyState, type EmptyStateProps } from "../../ui/empty-state";
import { Icon, type IconShape } from "../../ui/icon";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { createStyles, SPACE } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { usePortalQuery } from "../portal-api";

type ListName = "listPortalOrders" | "listPortalInvoices";

interface PortalListProps<Name extends ListName> {
  endpoint: Name;
  offset?: number;
  empty: EmptyStateProps;
  renderItem: (item: OutputOf<Name>["items"][number]) => ReactNode;
}

/** One page of rows, followed on request by the list of the next ones. */
export function PortalList<Name extends ListName>(props: PortalListProps<Name>): ReactNode {
  const { endpoint, offset = 0, empty, renderItem } = props;
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const query = usePortalQuery<ListName>(endpoint, { offset }, LIVE_QUERY);
  if (!query.data) return <QueryPlaceholder query={query} />;

  const { items, nextOffset } = query.data;
  if (items.length === 0) return <EmptyState {...empty} />;
  const moreButton = (
    <Button variant="quiet" label={t("common.showMore")} onPress={() => setIsExpanded(true)} />
  );
  return (
    <Stack>
      {items.map(renderItem)}
      {nextOffset !== null &&
        (isExpanded ? <PortalList {...props} offset={nextOffset} /> : moreButton)}
    </Stack>
  );
}

interface PortalRowProps {
  title: string;
  details: readonly (string | false | null)[];
  icon: IconShape;
  onPress: () => unknown;
  /** On the right. */
  children: ReactNode;
}

export function PortalRow({ title, details, icon, onPress, children }: PortalRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => runAction(onPress)} style={styles.row}>
      <Stack grow>
        <Text variant="strong">{title}</Text>
        <Caption>{details.filter(Boolean).join(" · ")}</Caption>
      </Stack>
      <Stack align="flex-end">{children}</Stack>
      <Icon shape={icon} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
