import type { billOfLadingEndpoints } from "@iom/core/contract/bills-of-lading";
import type { Routes } from "../../http/handler";
import { applyBillOfLading } from "./apply-bill-of-lading";

export const billOfLadingRoutes: Routes<typeof billOfLadingEndpoints> = { applyBillOfLading };
