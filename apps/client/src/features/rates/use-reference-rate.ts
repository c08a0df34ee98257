import type { ReferenceRate } from "@iom/core/contract/rates";
import type { CalendarDate } from "@iom/core/dates";
import type { Currency } from "@iom/core/money/currency";
import { useCompany } from "../../data/member";
import { useQuery } from "../../data/use-query";

/** Undefined while loading, for an incomplete form, and for the base currency. */
export function useReferenceRate(
  currency: Currency | null | undefined,
  date: CalendarDate | null | undefined,
): ReferenceRate | null | undefined {
  const { baseCurrency } = useCompany();
  const request = currency && date && currency !== baseCurrency ? { currency, date } : null;
  return useQuery("getReferenceRate", request).data;
}
