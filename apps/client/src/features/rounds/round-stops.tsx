import type { Round, Stop } from "@iom/core/contract/rounds";
import { startTransition, useOptimistic, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { writes } from "../../data/writes";
import { toRecord } from "../../navigation/routes";
import { useNavigator } from "../../navigation/use-navigator";
import { listActions, runAction, type Action } from "../../ui/action";
import { ActionMenu } from "../../ui/action-menu";
import { SortableList } from "../../ui/drag/sortable-list";
import { EmptyNote } from "../../ui/empty-state";
import { ArrowDownIcon, ArrowUpIcon, InboxIcon, MapPinIcon, XIcon } from "../../ui/icons";
import { Section } from "../../ui/section";
import { Row } from "../../ui/stack";
import { Caption } from "../../ui/text";
import { SPACE, useTheme } from "../../ui/theme";
import { StopSummary } from "../deliveries/stop-summary";

interface RoundStopsProps {
  round: Round;
  isEditable: boolean;
  onPlacePin: (storeId: string) => void;
}

export function RoundStops({ round, isEditable, onPlacePin }: RoundStopsProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useTheme();
  const { timeZone } = useCompany();
  const navigator = useNavigator();
  const [stops, showStops] = useOptimistic(round.stops);

  function moveStop(from: number, to: number): void {
    const moved = [...stops];
    moved.splice(to, 0, ...moved.splice(from, 1));
    const storeIds = moved.map((stop) => stop.storeId);
    startTransition(async () => {
      showStops(moved);
      await runAction(() => writes.reorderStops({ id: round.id, storeIds }));
    });
  }

  function listStopActions({ storeId, orders }: Stop, index: number): Action[] {
    return listActions([
      isEditable &&
        index > 0 && {
          label: t("rounds.moveUp"),
          icon: ArrowUpIcon,
          onPress: () => moveStop(index, index - 1),
        },
      isEditable &&
        index < stops.length - 1 && {
          label: t("rounds.moveDown"),
          icon: ArrowDownIcon,
          onPress: () => moveStop(index, index + 1),
        },
      { label: t("addresses.place"), icon: MapPinIcon, onPress: () => onPlacePin(storeId) },
      ...orders.map(({ id, number }) => ({
        label: t("rounds.openOrder", { number }),
        icon: InboxIcon,
        onPress: () => navigator.open(toRecord("Order", id)),
      })),
      isEditable && {
        label: t("rounds.remove"),
        icon: XIcon,
        onPress: () => writes.removeStop({ id: round.id, storeId }),
      },
    ]);
  }

  function renderStop(stop: Stop, index: number): ReactNode {
    const precision = stop.pin?.precision ?? "none";
    return (
      <Row gap="xs" grow style={{ marginRight: -SPACE.sm }}>
        <StopSummary stop={stop} number={index + 1} timeZone={timeZone}>
          {!stop.outcome && (precision === "none" || precision === "town") && (
            <Caption color="warning">{t(`addresses.precision.${precision}`)}</Caption>
          )}
        </StopSummary>
        <ActionMenu title={stop.name} actions={listStopActions(stop, index)} />
      </Row>
    );
  }

  return (
    <Section title={t("rounds.stops")}>
      {stops.length === 0 && <EmptyNote>{t("rounds.noStops")}</EmptyNote>}
      <SortableList
        items={stops}
        renderItem={renderStop}
        getHandleLabel={({ name }, index) => t("rounds.reorder", { name, number: index + 1 })}
        onMove={isEditable ? moveStop : undefined}
      />
      {isEditable && isWide && stops.length > 1 && (
        <Caption style={{ paddingTop: SPACE.sm }}>{t("rounds.reorderHint")}</Caption>
      )}
    </Section>
  );
}
