import type { AuditEvent, RecordKey } from "@iom/core/contract/audit";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "../../ui/icon";
import { ChevronDownIcon, ChevronUpIcon } from "../../ui/icons";
import { Row, Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { createStyles, SPACE, useTheme } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { EventChanges } from "./event-changes";
import { FieldChanges } from "./field-changes";
import { RecordTextLink } from "./record-link";

interface EventRowProps {
  event: AuditEvent;
  timeText: string;
  /** The record whose history this is. */
  record?: RecordKey;
}

function EventSentence({ event, record }: Omit<EventRowProps, "timeText">): ReactNode {
  const { actor, predicate, recordName, link, otherCount } = event;
  const { t } = useTranslation();
  const isLinked = link !== null && link.recordId !== record?.recordId;
  return (
    <Text>
      <Text variant="strong">{actor}</Text> {predicate}{" "}
      {isLinked ? (
        <RecordTextLink link={link}>{recordName ?? t("audit.unnamed")}</RecordTextLink>
      ) : (
        <Text variant="strong">{recordName}</Text>
      )}
      {otherCount > 0 && ` ${t("audit.others", { count: otherCount })}`}
    </Text>
  );
}

/** One event as a sentence and its main fields. It expands to all of its changes. */
export function EventRow({ event, timeText, record }: EventRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const sentence = [event.actor, event.predicate, event.recordName].filter(Boolean).join(" ");

  return (
    <View role="listitem" style={styles.item}>
      <Row gap="sm" align="flex-start">
        <Stack grow style={styles.summary}>
          <EventSentence event={event} record={record} />
          <FieldChanges {...event.preview} numberOfLines={2} />
          {!isWide && <Caption>{timeText}</Caption>}
        </Stack>
        <Touchable
          aria-label={t("audit.details", { sentence: `${sentence}, ${timeText}` })}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          {isWide && <Caption>{timeText}</Caption>}
          <Icon shape={isExpanded ? ChevronUpIcon : ChevronDownIcon} color="textMuted" />
        </Touchable>
      </Row>
      {isExpanded && <EventChanges eventId={event.id} record={record} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, controlHeight }) => ({
  item: { paddingVertical: SPACE.sm, borderBottomWidth: 1, borderColor: colors.border },
  summary: { gap: 2 },
  toggle: {
    minWidth: controlHeight,
    height: controlHeight,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    marginRight: -SPACE.sm,
  },
}));
