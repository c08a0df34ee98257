import { randomUUID } from "node:crypto";
import { getRequired } from "@iom/core/collections";
import type { RequestOf } from "@iom/core/contract/api";
import type { ApiClient } from "@iom/core/contract/client";
import type { OpenImportStatus } from "@iom/core/lifecycles/import-lifecycle";
import type { Catalogue, SupplierKey } from "./catalogue";
import { toDemoDate, type DemoSchedule } from "./demo-schedule";

interface Order {
  ref: string;
  supplier: SupplierKey;
  quoteDay: number;
}

interface Shipment {
  container: Omit<RequestOf<"createContainer">, "id">;
  departureDay: number;
  arrivalDay: number;
  orders: Order[];
  costs: { freightUsd: string; forwarder: string; customs: string };
}

const SHIPMENTS: Shipment[] = [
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
    orders: [{ ref: "ACS-0862", supplier: "glass", quoteDay: -70 }],
    costs: { freightUsd: "640", forwarder: "385", customs: "95" },
  },
  {
    container: {
      number: "MSKU1234565",
      vesselName: "Pacific Heron",
      portLoading: "Shanghai",
      portDischarge: "Le Havre",
    },
    departureDay: -26,
    arrivalDay: 9,
    orders: [
      { ref: "RT-2418", supplier: "ceramics", quoteDay: -66 },
      { ref: "HY0533", supplier: "cookware", quoteDay: -60 },
    ],
    costs: { freightUsd: "3120", forwarder: "1210", customs: "2390" },
  },
  {
    container: {
      mode: "groupage",
      billOfLadingNumber: "TUT772940",
      vesselName: "Malabar Trader",
      portLoading: "Tuticorin",
      portDischarge: "Le Havre",
    },
    departureDay: -12,
    arrivalDay: 14,
    orders: [{ ref: "KL/PI/184", supplier: "textile", quoteDay: -52 }],
    costs: { freightUsd: "710", forwarder: "420", customs: "980" },
  },
];

const UNSHIPPED_ORDERS: Order[] = [
  { ref: "ACS-0931", supplier: "glass", quoteDay: -16 },
  { ref: "KL/PI/207", supplier: "textile", quoteDay: -5 },
  { ref: "HY0610", supplier: "cookware", quoteDay: -1 },
];

export function scheduleImports(
  schedule: DemoSchedule,
  api: ApiClient,
  catalogue: Catalogue,
): void {
  function scheduleStage(day: number, id: string, status: OpenImportStatus): void {
    schedule.addStep(day, () => api.setImportStage({ id, status }));
  }

  function scheduleOrder({ ref, supplier, quoteDay }: Order): string {
    const id = randomUUID();
    const order = getRequired(catalogue, supplier);
    schedule.addStep(quoteDay, () =>
      api.createImport({ ...order, id, ref, incoterm: "FOB", depositPct: "30" }),
    );
    scheduleStage(quoteDay + 3, id, "deposit_paid");
    scheduleStage(quoteDay + 8, id, "production");
    return id;
  }

  async function receiveGoods(importId: string): Promise<void> {
    const lots = await api.listLots({ importId });
    const lines = lots.map((lot) => ({ lotId: lot.id, goodQty: lot.qty }));
    await api.receiveImport({ id: randomUUID(), importId, lines });
  }

  function scheduleCosts(containerId: string, { departureDay, arrivalDay, costs }: Shipment): void {
    const bills = [
      {
        day: departureDay,
        type: "freight",
        amount: costs.freightUsd,
        currency: "USD",
        fxRate: "0.8842",
      },
      { day: arrivalDay, type: "customs", amount: costs.customs, currency: "EUR" },
      // Arrives after the first sales, and so revalues them.
      { day: arrivalDay + 12, type: "forwarder", amount: costs.forwarder, currency: "EUR" },
    ] as const;
    for (const { day, ...bill } of bills) {
      schedule.addStep(day, () =>
        api.createCostEntry({ ...bill, id: randomUUID(), containerId, billedOn: toDemoDate(day) }),
      );
    }
  }

  function scheduleShipment(shipment: Shipment): void {
    const { container, departureDay, arrivalDay, orders } = shipment;
    const containerId = randomUUID();
    const dates = { etd: toDemoDate(departureDay), typedEta: toDemoDate(arrivalDay) };
    schedule.addStep(departureDay, () =>
      api.createContainer({ ...container, ...dates, id: containerId }),
    );

    for (const id of orders.map(scheduleOrder)) {
      schedule.addStep(departureDay, () => api.assignContainer({ id, containerId }));
      scheduleStage(departureDay, id, "shipped");
      scheduleStage(Math.max(departureDay, arrivalDay - 10), id, "telex_released");
      scheduleStage(arrivalDay, id, "arrived");
      schedule.addStep(arrivalDay + 3, () => receiveGoods(id));
    }
    scheduleCosts(containerId, shipment);
  }

  SHIPMENTS.forEach(scheduleShipment);
  UNSHIPPED_ORDERS.forEach(scheduleOrder);
}
