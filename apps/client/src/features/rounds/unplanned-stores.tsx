import type { Round, UnplannedStore } from "@iom/core/contract/rounds";
import type { CalendarDate } from "@iom/core/dates";
import { LIMITS } from "@iom/core/limits";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button";
import { EmptyNote } from "../../ui/empty-state";
import { MapPinIcon, PlusIcon } from "../../ui/icons";
import { LedgerRow } from "../../ui/ledger-row";
import { Section } from "../../ui/section";
import { useFormatter } from "../../ui/use-formatter";

interface UnplannedStoresProps {
  date: CalendarDate;
  stores: readonly UnplannedStore[];
  onPlacePin: (storeId: string) => void;
  onAdd?: (storeId: string) => Promise<unknown>;
  /** The round to add to. Once it is full, only a store that it already visits can be added. */
  round?: Round;
}

export function UnplannedStores({
  date,
  stores,
  onPlacePin,
  onAdd,
  round,
}: UnplannedStoresProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (stores.length === 0) return null;

  const visitedIds = round?.stops.map((stop) => stop.storeId) ?? [];
  const isFull = visitedIds.length >= LIMITS.roundStopCount;
  return (
    <Section title={t("rounds.unplanned")}>
      {isFull && <EmptyNote>{t("rounds.overflow", { maximum: LIMITS.roundStopCount })}</EmptyNote>}
      {stores.map(({ id, name, address, pin, dueOn, cartonCount }) => (
        <LedgerRow
          key={id}
          label={name}
          details={[
            pin ? address : t("addresses.precision.none"),
            t("common.cartons", { count: cartonCount }),
            dueOn < date && t("rounds.dueOn", { date: formatter.formatDate(dueOn) }),
          ]}
        >
          {!pin && (
            <Button label={t("addresses.place")} icon={MapPinIcon} onPress={() => onPlacePin(id)} />
          )}
          {pin && onAdd && (!isFull || visitedIds.includes(id)) && (
            <Button label={t("common.add")} icon={PlusIcon} onPress={() => onAdd(id)} />
          )}
        </LedgerRow>
      ))}
    </Section>
  );
}
