// The picker's and the driver's pages: one lazy chunk, which a store's visitor never downloads.
import { deliveries } from "@iom/core/locales/deliveries";
import { addMessages } from "@iom/core/locales/i18n";
import { outbox } from "@iom/core/locales/outbox";
import { roundPortals } from "@iom/core/locales/round-portals";

addMessages({ deliveries, outbox, roundPortals });

export { DriverPortal } from "../driver/driver-portal";
export { PickerPortal } from "../picker/picker-portal";
