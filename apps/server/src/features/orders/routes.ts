import type { orderEndpoints } from "@iom/core/contract/orders";
import type { Routes } from "../../http/handler";
import { createOrder } from "./create-order";

export const orderRoutes: Routes<typeof orderEndpoints> = { createOrder };
