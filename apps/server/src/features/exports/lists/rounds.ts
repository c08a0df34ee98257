import type { OutputOf } from "@iom/core/contract/api";
import type { Round, Stop } from "@iom/core/contract/rounds";
import type { ColumnsByList, ListColumn } from "../list-declaration";

type StoreFields = Pick<Stop, "name" | "address" | "cartonCount" | "orders">;

/** A store that waits for a round has none of a stop's fields. */
export interface StopRow extends StoreFields, Partial<Omit<Stop, keyof StoreFields>> {
  round?: Round;
  stopNumber?: number;
}

export function listStopRows(round: Round): StopRow[] {
  return round.stops.map((stop, index) => ({ ...stop, round, stopNumber: index + 1 }));
}

export function listDayRows({ rounds, unplannedStores }: OutputOf<"getRoundDay">): StopRow[] {
  return [...rounds.flatMap(listStopRows), ...unplannedStores];
}

const STOP_COLUMNS: ListColumn<StopRow, unknown>[] = [
  { field: "round", heading: "date", type: "date", getCell: ({ round }) => round?.date ?? null },
  { field: "round", type: "number", getCell: ({ round }) => round?.number ?? null },
  {
    field: "round",
    heading: "status",
    getCell: ({ round }, { t }) => t(round ? `rounds.status.${round.status}` : "rounds.unplanned"),
  },
  { field: "stopNumber", type: "number" },
  { field: "name", heading: "storeName" },
  { field: "address" },
  { field: "orders", getCell: ({ orders }) => orders.map(({ number }) => number).join(", ") },
  { field: "cartonCount", type: "number" },
  { field: "plannedEta", heading: "eta", type: "dateTime" },
  {
    field: "outcome",
    getCell: ({ outcome }, { t }) => (outcome ? t(`deliveries.outcome.${outcome}`) : null),
  },
  { field: "endedAt", type: "dateTime" },
  { field: "signerName" },
  { field: "driverNote", heading: "notes" },
];

export const roundColumns = {
  getRound: STOP_COLUMNS,
  getRoundDay: STOP_COLUMNS,
} satisfies Partial<ColumnsByList>;
