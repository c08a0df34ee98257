import type { RequestOf } from "@iom/core/contract/api";
import type { SupplierKey } from "./catalogue";

export interface Order {
  ref: string;
  supplier: SupplierKey;
  quoteDay: number;
  /** Units of the first line that arrive broken, and what the supplier credits for them. */
  breakage?: { qty: number; credit: string };
  /** The last line misses the vessel, and follows in this shipment. */
  backorder?: Shipment;
}

export interface Shipment {
  container: Omit<RequestOf<"createContainer">, "id">;
  departureDay: number;
  arrivalDay: number;
  /** The arrival day first announced, for a vessel that is delayed on the way. */
  plannedDay?: number;
  orders: Order[];
  costs: { freightUsd: string; forwarder: string; customs: string };
}

const BACKORDER: Shipment = {
  container: {
    mode: "groupage",
    billOfLadingNumber: "NGB310558",
    vesselName: "Jade Horizon",
    vesselImo: "1000021",
    portLoading: "Ningbo",
    portDischarge: "Fos-sur-Mer",
  },
  departureDay: -9,
  arrivalDay: 22,
  orders: [],
  costs: { freightUsd: "290", forwarder: "180", customs: "45" },
};

export const SHIPMENTS: Shipment[] = [
  {
    container: {
      mode: "groupage",
      billOfLadingNumber: "IZM041876",
      vesselName: "Aegean Star",
      portLoading: "Izmir",
      portDischarge: "Marseille",
    },
    departureDay: -116,
    arrivalDay: -107,
    orders: [{ ref: "ACS-0790", supplier: "glass", quoteDay: -146 }],
    costs: { freightUsd: "610", forwarder: "370", customs: "95" },
  },
  {
    container: {
      number: "TQLU3657988",
      vesselName: "Coral Meridian",
      portLoading: "Ningbo",
      portDischarge: "Le Havre",
    },
    departureDay: -98,
    arrivalDay: -62,
    orders: [
      { ref: "RT-2291", supplier: "ceramics", quoteDay: -140 },
      { ref: "HY0417", supplier: "cookware", quoteDay: -135 },
    ],
    costs: { freightUsd: "2875", forwarder: "1184.50", customs: "2327" },
  },
  {
    container: {
      mode: "groupage",
      billOfLadingNumber: "IZM048213",
      vesselName: "Aegean Star",
      portLoading: "Izmir",
      portDischarge: "Marseille",
    },
    departureDay: -44,
    arrivalDay: -35,
    orders: [
      { ref: "ACS-0862", supplier: "glass", quoteDay: -70, breakage: { qty: 36, credit: "50" } },
    ],
    costs: { freightUsd: "640", forwarder: "385", customs: "95" },
  },
  {
    container: {
      number: "MSKU1234565",
      vesselName: "Pacific Heron",
      vesselImo: "1000007",
      portLoading: "Shanghai",
      portDischarge: "Le Havre",
    },
    departureDay: -26,
    arrivalDay: 9,
    plannedDay: 6,
    orders: [
      { ref: "RT-2418", supplier: "ceramics", quoteDay: -66 },
      { ref: "HY0533", supplier: "cookware", quoteDay: -60, backorder: BACKORDER },
    ],
    costs: { freightUsd: "3120", forwarder: "1210", customs: "2390" },
  },
  {
    container: {
      mode: "groupage",
      billOfLadingNumber: "TUT772940",
      vesselName: "Malabar Trader",
      vesselImo: "1000019",
      portLoading: "Tuticorin",
      portDischarge: "Le Havre",
    },
    departureDay: -12,
    arrivalDay: 14,
    orders: [{ ref: "KL/PI/184", supplier: "textile", quoteDay: -52 }],
    costs: { freightUsd: "710", forwarder: "420", customs: "980" },
  },
];

export const UNSHIPPED_ORDERS: Order[] = [
  { ref: "ACS-0931", supplier: "glass", quoteDay: -16 },
  { ref: "KL/PI/207", supplier: "textile", quoteDay: -5 },
  { ref: "HY0610", supplier: "cookware", quoteDay: -1 },
];
