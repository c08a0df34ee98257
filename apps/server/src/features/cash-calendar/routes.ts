import type { cashCalendarEndpoints } from "@iom/core/contract/cash-calendar";
import type { Routes } from "../../http/handler";
import { setCashAssumptions, setCashBalance } from "../company/cash-assumptions";
import { getCashCalendar } from "./get-cash-calendar";

export const cashCalendarRoutes: Routes<typeof cashCalendarEndpoints> = {
  getCashCalendar,
  setCashBalance,
  setCashAssumptions,
};
