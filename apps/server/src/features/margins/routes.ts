import type { marginEndpoints } from "@iom/core/contract/margins";
import type { Routes } from "../../http/handler";
import { listMargins } from "./list-margins";

export const marginRoutes: Routes<typeof marginEndpoints> = { listMargins };
