import { z } from "zod";
import { DRIVER_OUTCOMES, needsSignature } from "../lifecycles/round-lifecycle";
import { LIMITS } from "../limits";
import { SIGNATURE_PATTERN } from "../signature";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import { toIssue } from "./field-errors";
import { Id, LongText, Name, optional, QuantityOrZero, Saved } from "./fields";
import { Download } from "./files";
import { ByToken } from "./links";
import { Coordinates, MapTiles } from "./maps";
import { PORTAL_ROUTES } from "./portal-routes";
import { Round, Stop, StopOrder, VanPosition } from "./rounds";

/** No price: the picker and the driver read it. */
export const CargoLine = z.object({
  id: Id,
  sku: z.string(),
  name: z.string(),
  thumbnailFileKey: Id.nullable(),
  unitsPerCarton: z.int(),
  /** In units, at the order's latest step. */
  qty: z.int(),
  shortPickReason: z.string().nullable(),
});
export type CargoLine = z.output<typeof CargoLine>;

export const CargoOrder = StopOrder.extend({
  notes: z.string().nullable(),
  lines: z.array(CargoLine),
});
export type CargoOrder = z.output<typeof CargoOrder>;

export const DriverStop = Stop.omit({ storeId: true }).extend({
  contactName: z.string().nullable(),
  phone: z.string().nullable(),
  orders: z.array(CargoOrder),
});
export type DriverStop = z.output<typeof DriverStop>;

const RoundHeading = Round.pick({ date: true, number: true, status: true, departsAt: true }).extend(
  {
    timeZone: z.string(),
  },
);

export const DriverRound = RoundHeading.extend({ stops: z.array(DriverStop) });
export type DriverRound = z.output<typeof DriverRound>;

export const PickList = RoundHeading.extend({
  /** In loading order: the last stop first. */
  orders: z.array(CargoOrder.extend({ storeName: z.string(), stopNumber: z.int() })),
});
export type PickList = z.output<typeof PickList>;

/** One order's stop, and nothing of any other. */
export const Delivery = Stop.pick({
  plannedEta: true,
  liveEta: true,
  outcome: true,
  endedAt: true,
  signerName: true,
}).extend({
  isUnderWay: z.boolean(),
  isApproximate: z.boolean(),
  stopsBeforeCount: z.int(),
  van: VanPosition.nullable(),
  destination: Coordinates.nullable(),
  hasNote: z.boolean(),
  timeZone: z.string(),
  mapTiles: MapTiles.nullable(),
});
export type Delivery = z.output<typeof Delivery>;

const CountedLine = z.object({ lineId: Id, qty: QuantityOrZero });

/** By the device's clock, since the write may be sent much later. */
const DeviceTime = z.iso.datetime();

const ByOrder = z.object({ orderId: Id });

const StopReport = ByToken.extend({
  stopId: Id,
  outcome: z.enum(DRIVER_OUTCOMES),
  endedAt: DeviceTime,
  signerName: optional(Name),
  signature: optional(z.string().max(LIMITS.signatureLength).regex(SIGNATURE_PATTERN)),
  driverNote: optional(LongText),
  /** For `partly_delivered`. A line that is left out is delivered in full. */
  lines: z.array(CountedLine).max(LIMITS.documentLineCount).default([]),
})
  .refine((report) => !needsSignature(report.outcome) || report.signerName !== null, {
    ...toIssue("required"),
    path: ["signerName"],
  })
  .refine((report) => !needsSignature(report.outcome) || report.signature !== null, {
    ...toIssue("required"),
    path: ["signature"],
  })
  .refine((report) => (report.outcome === "partly_delivered") === report.lines.length > 0, {
    ...toIssue("invalid"),
    path: ["lines"],
  });

export const deliveryEndpoints = defineEndpoints({
  getPickList: {
    ...PORTAL_ROUTES.getPickList,
    summary: "Get the orders of the link's round, in loading order.",
    access: { linkKinds: ["picker"] },
    input: ByToken,
    output: PickList,
  },
  validatePick: {
    ...PORTAL_ROUTES.validatePick,
    summary: "Mark an order as prepared. A line that is left out is picked in full.",
    access: { linkKinds: ["picker"] },
    input: ByToken.extend(ByOrder.shape).extend({
      lines: z.array(CountedLine.extend({ reason: optional(Name) })).max(LIMITS.documentLineCount),
    }),
    output: Saved,
  },
  getDriverRound: {
    ...PORTAL_ROUTES.getDriverRound,
    summary: "Get the stops of the link's round, in order.",
    access: { linkKinds: ["driver"] },
    input: ByToken,
    output: DriverRound,
  },
  startRound: {
    ...PORTAL_ROUTES.startRound,
    summary: "Start the link's round, which puts its orders out for delivery.",
    access: { linkKinds: ["driver"] },
    input: ByToken.extend({ startedAt: DeviceTime }),
    output: Saved,
  },
  endStop: {
    ...PORTAL_ROUTES.endStop,
    summary: "Record a stop's outcome. The last one ends the round.",
    access: { linkKinds: ["driver"] },
    input: StopReport,
    output: Saved,
  },
  reportPosition: {
    ...PORTAL_ROUTES.reportPosition,
    summary: "Share the van's position while the round is active. Null withdraws it.",
    access: { linkKinds: ["driver"] },
    input: ByToken.extend({ position: Coordinates.nullable() }),
    output: Saved,
  },
  getStoreDelivery: {
    ...PORTAL_ROUTES.getStoreDelivery,
    summary: "Follow the delivery of one of the store's orders. Null until a round is published.",
    access: { linkKinds: ["store"] },
    input: ByToken.extend(ByOrder.shape),
    output: Delivery.nullable(),
  },
  downloadStoreDeliveryNote: {
    ...PORTAL_ROUTES.downloadStoreDeliveryNote,
    summary: "Download the signed delivery note of one of the store's orders.",
    access: { linkKinds: ["store"] },
    input: ByToken.extend(ByOrder.shape),
    output: Download,
  },
  getDelivery: {
    summary: "Get an order's latest stop. Null until a round is published.",
    method: "GET",
    path: "/api/deliveries/:orderId",
    access: ANY_MEMBER,
    input: ByOrder,
    output: Delivery.extend({
      round: Round.pick({ id: true, date: true, number: true }),
      driverNote: Stop.shape.driverNote,
    }).nullable(),
  },
  downloadDeliveryNote: {
    summary: "Download an order's signed delivery note.",
    method: "GET",
    path: "/api/deliveries/:orderId/note",
    access: ANY_MEMBER,
    input: ByOrder,
    output: Download,
  },
});
