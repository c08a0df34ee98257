import type { addressEndpoints } from "@iom/core/contract/addresses";
import type { Routes } from "../../http/handler";
import { getPlace, listStorePlaces } from "./read-places";
import { setPin } from "./save-pins";

export const addressRoutes: Routes<typeof addressEndpoints> = { listStorePlaces, getPlace, setPin };
