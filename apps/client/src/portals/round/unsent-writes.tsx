import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { OutboxEntry } from "../../data/outbox-entry";
import { EntryActions } from "../../features/outbox/entry-actions";
import { Banner } from "../../ui/banner";
import { describeErrorBody } from "../../ui/describe-error";
import { Icon } from "../../ui/icon";
import { CloudOffIcon } from "../../ui/icons";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { SPACE, useTheme } from "../../ui/theme";
import type { OfflineRound } from "./use-offline-round";

export function OfflineBar({ query, entries }: OfflineRound<unknown>): ReactNode {
  const { t } = useTranslation();
  const { colors, gutter } = useTheme();
  const count = entries.filter((entry) => !entry.refusal && !entry.isAwaited).length;
  const texts = [
    query.error?.code === "unreachable" && t("outbox.offline"),
    count > 0 && t("outbox.pending", { count }),
  ].filter(Boolean);
  if (texts.length === 0) return null;

  return (
    <Row
      role="status"
      gap="sm"
      justify="center"
      style={{
        marginBottom: SPACE.sm,
        paddingHorizontal: gutter,
        paddingVertical: SPACE.sm,
        backgroundColor: colors.warningSurface,
      }}
    >
      <Icon shape={CloudOffIcon} color="warning" />
      <Text variant="strong" color="warning">
        {texts.join(" · ")}
      </Text>
    </Row>
  );
}

interface RefusedWritesProps extends OfflineRound<unknown> {
  /** Says which stop or order the entry was for, and what was typed. */
  describeEntry: (entry: OutboxEntry) => string;
}

export function RefusedWrites({ outbox, entries, describeEntry }: RefusedWritesProps): ReactNode {
  const { t } = useTranslation();
  return entries.map(
    (entry) =>
      entry.refusal && (
        <Banner
          key={entry.id}
          tone="danger"
          title={t("roundPortals.refused", { name: describeEntry(entry) })}
        >
          <Text>{describeErrorBody(entry.refusal)}</Text>
          <EntryActions outbox={outbox} entry={entry} />
        </Banner>
      ),
  );
}
