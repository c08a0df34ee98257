import type { CashCalendar, CashItem } from "@iom/core/contract/cash-calendar";
import type { CalendarDate } from "@iom/core/dates";
import type { DecimalString } from "@iom/core/money/decimal";
import type { ColumnsByList } from "../list-declaration";

/** An item that is not counted has no week. */
export interface CashRow extends CashItem {
  startsOn?: CalendarDate;
  closingBalance?: DecimalString;
}

export function listCashRows({ weeks, uncountedItems }: CashCalendar): CashRow[] {
  const countedRows = weeks.flatMap(({ startsOn, closingBalance, items }) =>
    items.map((item) => ({ ...item, startsOn, closingBalance })),
  );
  return [...countedRows, ...uncountedItems];
}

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
