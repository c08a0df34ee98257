import { use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsOffline } from "../../data/offline-status";
import { ReadOnlyReasonContext } from "../../data/read-only-context";
import { useObservable } from "../../data/use-observable";
import { outboxEntries } from "../../data/writes";
import { Link } from "../../navigation/link";
import { Icon } from "../../ui/icon";
import { ChevronRightIcon, CloudOffIcon, TriangleAlertIcon } from "../../ui/icons";
import { Text } from "../../ui/text";
import { createStyles, SPACE } from "../../ui/theme";

/** Shows above every screen while the server is unreachable, or a change is unsent or refused. */
export function OutboxBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const readOnlyReason = use(ReadOnlyReasonContext);
  const entries = useObservable(outboxEntries).filter((entry) => !entry.isAwaited);
  const parkedCount = entries.filter((entry) => entry.refusal).length;
  const pendingCount = entries.length - parkedCount;

  const notes = [
    isOffline && t(readOnlyReason ? "outbox.readOnly" : "outbox.offline"),
    pendingCount > 0 && t("outbox.pending", { count: pendingCount }),
    parkedCount > 0 && t("outbox.parked", { count: parkedCount }),
  ].filter(Boolean);
  if (notes.length === 0) return null;

  return (
    <Link to={{ screen: "Outbox" }} style={styles.bar}>
      <Icon shape={parkedCount > 0 ? TriangleAlertIcon : CloudOffIcon} color="warning" />
      <Text variant="strong" color="warning">
        {notes.join(" · ")}
      </Text>
      <Icon shape={ChevronRightIcon} color="warning" />
    </Link>
  );
}

const useStyles = createStyles(({ colors, controlHeight, gutter }) => ({
  bar: {
    minHeight: controlHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: gutter,
    paddingVertical: SPACE.xs,
    backgroundColor: colors.warningSurface,
  },
}));
