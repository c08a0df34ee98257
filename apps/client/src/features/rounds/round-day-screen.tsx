import { CalendarDateInput } from "@iom/core/contract/fields";
import { LIMITS } from "@iom/core/limits";
import { suggestDepartureTime } from "@iom/core/rules/round-planning";
import { useNavigation, type NavigationProp } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany, useDisabledReason, useToday } from "../../data/member";
import { LIVE_QUERY } from "../../data/query-cache";
import { useQuery } from "../../data/use-query";
import { writes } from "../../data/writes";
import { toRecord, type RouteParams, type RouteProps } from "../../navigation/routes";
import { useNavigator } from "../../navigation/use-navigator";
import { Banner } from "../../ui/banner";
import { useListExport } from "../../ui/download/use-export";
import { EmptyState } from "../../ui/empty-state";
import { MapPinIcon, PlusIcon, TruckIcon } from "../../ui/icons";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { Screen } from "../../ui/screen";
import { useFormatter } from "../../ui/use-formatter";
import { usePinEditing } from "../addresses/use-pin-editing";
import { DayPicker } from "./day-picker";
import { DepotBanner } from "./depot-banner";
import { MapColumns } from "./map-columns";
import { RoundDialog, type RoundValues } from "./round-dialog";
import { RoundMap } from "./round-map";
import { RoundSummary } from "./round-summary";
import { UnplannedStores } from "./unplanned-stores";

export function RoundDayScreen({ route }: RouteProps<"Rounds">): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = useCompany();
  const navigation = useNavigation<NavigationProp<RouteParams, "Rounds">>();
  const navigator = useNavigator();
  const today = useToday();
  const typedDate = route.params?.date ?? today;
  const date = CalendarDateInput.safeParse(typedDate).data ?? today;
  const query = useQuery("getRoundDay", { date }, LIVE_QUERY);
  const pinEditing = usePinEditing();
  const listExport = useListExport("getRoundDay", { date });
  const disabledReason = useDisabledReason("planRound");
  const [suggestedTime, setSuggestedTime] = useState<string | null>(null);

  const day = query.data;
  const stores = day?.unplannedStores ?? [];
  const isEmpty = day?.rounds.length === 0 && stores.length === 0;
  const planAction = stores.length > 0 && {
    label: t("rounds.plan"),
    icon: PlusIcon,
    onPress: () => setSuggestedTime(suggestDepartureTime(date, new Date(), timeZone)),
    disabledReason:
      disabledReason ?? (stores.some((store) => store.pin) ? undefined : t("rounds.needsPin")),
  };
  const nextDueOn = day?.nextDueOn;
  const nextDayAction = nextDueOn
    ? {
        label: t("rounds.goToNextDue", { date: formatter.formatWeekday(nextDueOn) }),
        onPress: () => navigation.setParams({ date: nextDueOn }),
      }
    : null;
  const addressesAction = {
    label: t("addresses.title"),
    icon: MapPinIcon,
    onPress: () => navigator.open({ screen: "Addresses" }),
  };

  async function planRound(values: RoundValues): Promise<void> {
    const id = randomUUID();
    const outcome = await writes.planRound({ ...values, id, date });
    if (outcome === "saved") navigator.open(toRecord("Round", id));
  }

  return (
    <Screen
      title={t("rounds.title")}
      subtitle={formatter.formatWeekday(date)}
      primaryAction={planAction}
      actions={[addressesAction, !isEmpty && listExport.action]}
    >
      <DayPicker
        date={date}
        typedDate={typedDate}
        onChange={(value) => navigation.setParams({ date: value })}
      />
      {!day && <QueryPlaceholder query={query} />}
      {day && <DepotBanner depot={day.depot} onPlace={() => pinEditing.open(null)} />}
      {isEmpty && (
        <EmptyState
          icon={TruckIcon}
          title={t("rounds.empty")}
          hint={t("rounds.emptyHint")}
          primaryAction={nextDayAction}
        />
      )}
      {day && !isEmpty && (
        <MapColumns map={<RoundMap {...day} />}>
          <UnplannedStores date={date} stores={stores} onPlacePin={pinEditing.open} />
          {day.rounds.map((round) => (
            <RoundSummary key={round.id} round={round} />
          ))}
        </MapColumns>
      )}
      {day && suggestedTime && (
        <RoundDialog
          title={t("rounds.plan")}
          submitLabel={t("rounds.propose")}
          initialValues={{
            departureTime: suggestedTime,
            unloadMinutes: day.unloadMinutes,
          }}
          onSubmit={planRound}
          onClose={() => setSuggestedTime(null)}
        >
          {stores.length > LIMITS.roundStopCount && (
            <Banner tone="info" title={t("rounds.overflow", { maximum: LIMITS.roundStopCount })} />
          )}
        </RoundDialog>
      )}
      {pinEditing.dialog}
      {listExport.dialog}
    </Screen>
  );
}
