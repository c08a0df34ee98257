import type { ColumnsByList } from "../list-declaration";

export const cashCalendarColumns = {
  getCashCalendar: [
    { field: "startsOn", heading: "week", type: "date" },
    { field: "date", type: "date" },
    { field: "kind", getCell: ({ kind }, { t }) => t(`cashCalendar.kinds.${kind}`) },
    { field: "label", heading: "reference" },
    { field: "party", heading: "counterparty" },
    { field: "baseAmount", heading: "amount", type: "money" },
    { field: "amount", heading: "foreignAmount", type: "money" },
    { field: "currency", heading: "foreignCurrency" },
    { field: "isEstimated" },
    { field: "closingBalance", type: "money" },
    {
      field: "omission",
      getCell: ({ omission }, { t }) => omission && t(`cashCalendar.omissions.${omission}`),
    },
  ],
} satisfies Partial<ColumnsByList>;
