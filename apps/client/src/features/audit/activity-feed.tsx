import type { AuditEvent } from "@iom/core/contract/audit";
import { type ReactElement, type ReactNode } from "react";
import { FlatList, type ListRenderItemInfo } from "react-native";
import { useCompany } from "../../data/member";
import { GroupHeading } from "../../ui/list/group-heading";
import { Stack } from "../../ui/stack";
import { useTheme } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";
import { usePullToRefresh } from "../../ui/use-pull-to-refresh";
import { EventRow } from "./event-row";

interface ActivityFeedProps {
  events: readonly AuditEvent[];
  onEndReached: () => void;
}

/** Events under a heading per day. */
export function ActivityFeed({ events, onEndReached }: ActivityFeedProps): ReactNode {
  const { gutter } = useTheme();
  const formatter = useFormatter();
  const { timeZone } = useCompany();
  const refreshControl = usePullToRefresh();
  const days = events.map(({ at }) =>
    formatter.formatInstant(new Date(at), { dateStyle: "long", timeZone }),
  );

  function renderEvent({ item, index }: ListRenderItemInfo<AuditEvent>): ReactElement {
    const day = days[index];
    const timeText = formatter.formatInstant(new Date(item.at), { timeStyle: "short", timeZone });
    return (
      <>
        {day !== undefined && day !== days[index - 1] && (
          <GroupHeading title={day} isInTable={false} />
        )}
        <EventRow event={item} timeText={timeText} />
      </>
    );
  }

  return (
    <Stack grow role="list">
      <FlatList
        data={events}
        renderItem={renderEvent}
        initialNumToRender={20}
        onEndReached={onEndReached}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: gutter }}
      />
    </Stack>
  );
}
