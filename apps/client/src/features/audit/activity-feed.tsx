import type { AuditEvent } from "@iom/core/contract/audit";
import { useState, type ReactElement, type ReactNode } from "react";
import { FlatList, type ListRenderItemInfo } from "react-native";
import { useCompany } from "../../data/member";
import { refreshQueries } from "../../data/query-cache";
import { GroupHeading } from "../../ui/list/group-heading";
import { Stack } from "../../ui/stack";
import { useTheme } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";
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
  const [isRefreshing, setIsRefreshing] = useState(false);
  const days = events.map(({ at }) =>
    formatter.formatInstant(new Date(at), { dateStyle: "long", timeZone }),
  );

  function refreshEvents(): void {
    setIsRefreshing(true);
    void refreshQueries().finally(() => setIsRefreshing(false));
  }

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
        refreshing={isRefreshing}
        onRefresh={refreshEvents}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: gutter }}
      />
    </Stack>
  );
}
