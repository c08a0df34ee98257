import { sumIntegers } from "@iom/core/collections";
import type { OutputOf } from "@iom/core/contract/api";
import type { Round } from "@iom/core/contract/rounds";
import { toClockTime } from "@iom/core/dates";
import { roundLifecycle } from "@iom/core/lifecycles/round-lifecycle";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany, useDisabledReason } from "../../data/member";
import { LIVE_QUERY } from "../../data/query-cache";
import { useQuery } from "../../data/use-query";
import { writes } from "../../data/writes";
import type { RouteProps } from "../../navigation/routes";
import { Banner } from "../../ui/banner";
import { useListExport } from "../../ui/download/use-export";
import { KeyFigure, KeyFigures } from "../../ui/key-figures";
import { LoadingScreen } from "../../ui/loading-screen";
import { Screen } from "../../ui/screen";
import { Row } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { usePinEditing } from "../addresses/use-pin-editing";
import { HistorySection } from "../audit/record-history";
import { PositionAge } from "../deliveries/position-age";
import { DepotBanner } from "./depot-banner";
import { MapColumns } from "./map-columns";
import { RoundDialog } from "./round-dialog";
import { RoundLinks } from "./round-links";
import { RoundMap } from "./round-map";
import { RoundStatus } from "./round-status";
import { RoundStops } from "./round-stops";
import { UnplannedStores } from "./unplanned-stores";
import { useRoundActions } from "./use-round-actions";

function RoundFigures({ round }: { round: Round }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const { status, stops, returnsAt } = round;
  const orders = stops.flatMap((stop) => stop.orders);
  const preparedCount = orders.filter((order) => order.status === "prepared").length;
  const endedCount = stops.filter((stop) => stop.outcome).length;

  return (
    <KeyFigures>
      <KeyFigure
        label={t("rounds.departure")}
        note={t("rounds.perStop", { count: round.unloadMinutes })}
      >
        {toClockTime(round.departsAt, timeZone)}
      </KeyFigure>
      {returnsAt && (
        <KeyFigure
          label={t("rounds.returnsAt")}
          note={round.timing === "approximate" ? t("rounds.approximate") : undefined}
        >
          {toClockTime(returnsAt, timeZone)}
        </KeyFigure>
      )}
      <KeyFigure label={t("rounds.load")} note={t("deliveries.stops", { count: stops.length })}>
        {t("common.cartons", { count: sumIntegers(stops.map((stop) => stop.cartonCount)) })}
      </KeyFigure>
      {status === "draft" || status === "published" ? (
        <KeyFigure label={t("rounds.prepared")}>
          {t("rounds.fraction", { done: preparedCount, total: orders.length })}
        </KeyFigure>
      ) : (
        <KeyFigure label={t("rounds.stopsDone")}>
          {t("rounds.fraction", { done: endedCount, total: stops.length })}
        </KeyFigure>
      )}
    </KeyFigures>
  );
}

function RoundView({ round }: { round: OutputOf<"getRound"> }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = useCompany();
  const { id, version, date, status, timing, unloadMinutes, van } = round;
  const [isEditingTimes, setIsEditingTimes] = useState(false);
  const listExport = useListExport("getRound", { id });
  const actions = useRoundActions(round, () => setIsEditingTimes(true), listExport.action);
  const pinEditing = usePinEditing();
  const isEditable =
    !useDisabledReason("reorderStops") && roundLifecycle.allowsAction(status, "edit");
  const { data: day } = useQuery("getRoundDay", isEditable ? { date } : null);

  const subtitle = (
    <Row gap="md">
      <Text color="textMuted">{formatter.formatWeekday(date)}</Text>
      <RoundStatus status={status} />
    </Row>
  );
  const links = <RoundLinks round={round} />;
  const map = (
    <>
      <RoundMap depot={round.depot} mapTiles={round.mapTiles} rounds={[round]} />
      {van && <PositionAge van={van} />}
      {!van && status === "active" && <Caption>{t("rounds.noPosition")}</Caption>}
      {timing === "approximate" && <Caption>{t("rounds.timing.approximate")}</Caption>}
    </>
  );
  return (
    <Screen
      title={t("deliveries.round", { number: round.number })}
      subtitle={subtitle}
      {...actions}
    >
      {timing !== "road" && timing !== "approximate" && status !== "done" && (
        <Banner
          tone={timing === "routing_failed" ? "warning" : "info"}
          title={t(`rounds.timing.${timing}`)}
        />
      )}
      <DepotBanner depot={round.depot} onPlace={() => pinEditing.open(null)} />
      <RoundFigures round={round} />
      <MapColumns map={map}>
        {/* Sending them is the next step. */}
        {status === "published" && links}
        <RoundStops round={round} isEditable={isEditable} onPlacePin={pinEditing.open} />
        <UnplannedStores
          date={date}
          stores={day?.unplannedStores ?? []}
          onPlacePin={pinEditing.open}
          round={round}
          onAdd={(storeId) => writes.addStop({ id, storeId })}
        />
        {status !== "published" && links}
      </MapColumns>
      <HistorySection kind="rounds" recordId={id} />
      {isEditingTimes && (
        <RoundDialog
          title={t("rounds.editTimes")}
          initialValues={{ departureTime: toClockTime(round.departsAt, timeZone), unloadMinutes }}
          onSubmit={(values) => writes.updateRound({ ...values, id, version })}
          onClose={() => setIsEditingTimes(false)}
        />
      )}
      {pinEditing.dialog}
      {listExport.dialog}
    </Screen>
  );
}

export function RoundScreen({ route }: RouteProps<"Round">): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getRound", route.params, LIVE_QUERY);
  if (!query.data) return <LoadingScreen title={t("rounds.one")} query={query} />;
  return <RoundView round={query.data} />;
}
