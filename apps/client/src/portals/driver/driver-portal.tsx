import type { DriverRound, DriverStop } from "@iom/core/contract/deliveries";
import type { DriverOutcome } from "@iom/core/lifecycles/round-lifecycle";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { OutboxEntry } from "../../data/outbox-entry";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { CheckIcon, NavigationIcon, TruckIcon } from "../../ui/icons";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { Stack } from "../../ui/stack";
import { Caption } from "../../ui/text";
import type { RoundWrite } from "../round/round-outbox";
import { RoundHeading, RoundPage } from "../round/round-page";
import { OfflineBar, RefusedWrites } from "../round/unsent-writes";
import {
  useOfflineRound,
  type OfflineRound,
  type RoundPortalProps,
} from "../round/use-offline-round";
import { CurrentStop } from "./current-stop";
import { OutcomeDialog } from "./outcome-dialog";
import { applyPendingReports } from "./pending-reports";
import { SharingStatus } from "./sharing-status";
import { StartButton } from "./start-button";
import { StopList } from "./stop-list";
import { usePositionSharing } from "./use-position-sharing";
import { openWaze } from "./waze";

interface DriverPageProps {
  round: DriverRound;
  offlineRound: OfflineRound<DriverRound>;
}

function DriverPage({ round, offlineRound }: DriverPageProps): ReactNode {
  const { t } = useTranslation();
  const { entries, enqueueWrite } = offlineRound;
  const { status, stops, timeZone } = round;
  // The server refuses positions until it has the round's start, which may still be queued.
  const isActiveOnServer = offlineRound.query.data?.status === "active";
  const sharing = usePositionSharing(status === "active" && isActiveOnServer, entries.length);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [ending, setEnding] = useState<{ stop: DriverStop; outcome: DriverOutcome } | null>(null);

  const openStops = stops.filter((stop) => !stop.outcome);
  const endedStops = stops.filter((stop) => stop.outcome);
  const selectedStop = openStops.find((stop) => stop.id === selectedId) ?? openStops[0];
  const currentStop = status === "active" ? selectedStop : undefined;
  const progress = { done: endedStops.length, total: stops.length };

  function describeEntry({ endpointName, input }: OutboxEntry): string {
    if (endpointName === "startRound") return t("roundPortals.driver.start");
    const { stopId, outcome, signerName, driverNote } = input as RoundWrite<"endStop">;
    const name = stops.find((stop) => stop.id === stopId)?.name ?? t("roundPortals.withdrawn");
    return [name, t(`deliveries.outcome.${outcome}`), signerName, driverNote]
      .filter(Boolean)
      .join(" · ");
  }

  function navigateTo(stop: DriverStop): Promise<void> {
    if (sharing.state !== "denied") void sharing.sharePosition();
    return openWaze(stop);
  }

  const startButton = status === "published" && selectedStop && (
    <StartButton
      round={round}
      onStart={() => enqueueWrite("startRound", { startedAt: new Date().toISOString() })}
    />
  );
  const stopButtons = currentStop && (
    <>
      <Stack grow>
        <Button
          isLarge
          label={t("roundPortals.driver.navigate")}
          icon={NavigationIcon}
          onPress={() => navigateTo(currentStop)}
        />
      </Stack>
      <Stack grow>
        <Button
          variant="primary"
          isLarge
          label={t("deliveries.outcome.delivered")}
          icon={CheckIcon}
          onPress={() => setEnding({ stop: currentStop, outcome: "delivered" })}
        />
      </Stack>
    </>
  );

  return (
    <>
      <OfflineBar {...offlineRound} />
      {/* The key scrolls back to the top for each new stop. */}
      <RoundPage key={currentStop?.id} footer={startButton || stopButtons}>
        <RoundHeading
          round={round}
          progressText={t("roundPortals.driver.progress", progress)}
          fraction={progress.done / progress.total}
        />
        <RefusedWrites {...offlineRound} describeEntry={describeEntry} />
        {stops.length === 0 && (
          <EmptyState icon={TruckIcon} title={t("roundPortals.driver.empty")} />
        )}
        {status === "done" && (
          <Banner tone="success" title={t("roundPortals.driver.finished")}>
            {t(
              entries.length > 0
                ? "roundPortals.driver.unsentHint"
                : "roundPortals.driver.finishedHint",
            )}
          </Banner>
        )}
        {currentStop && (
          <CurrentStop
            stop={currentStop}
            number={stops.indexOf(currentStop) + 1}
            timeZone={timeZone}
            onOutcome={(outcome) => setEnding({ stop: currentStop, outcome })}
          />
        )}
        <StopList
          title={t("roundPortals.driver.upcoming")}
          round={round}
          stops={openStops.filter((stop) => stop !== currentStop)}
          onSelect={currentStop && setSelectedId}
        />
        <StopList title={t("roundPortals.driver.ended")} round={round} stops={endedStops} />
        {status === "published" && <Caption>{t("roundPortals.driver.sharing.idle")}</Caption>}
        {status === "active" && <SharingStatus {...sharing} />}
      </RoundPage>
      {ending && (
        <OutcomeDialog
          {...ending}
          onConfirm={(report) => enqueueWrite("endStop", report)}
          onClose={() => setEnding(null)}
        />
      )}
    </>
  );
}

export function DriverPortal({ roundId }: RoundPortalProps): ReactNode {
  const offlineRound = useOfflineRound("getDriverRound", roundId);
  const { query, entries } = offlineRound;
  if (!query.data) {
    return (
      <RoundPage>
        <QueryPlaceholder query={query} />
      </RoundPage>
    );
  }
  return (
    <DriverPage round={applyPendingReports(query.data, entries)} offlineRound={offlineRound} />
  );
}
