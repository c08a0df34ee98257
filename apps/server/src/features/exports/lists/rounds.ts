import type { ColumnsByList, ListColumn } from "../list-declaration";
import type { StopRow } from "../nested-rows";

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
