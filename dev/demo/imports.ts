import { randomUUID } from "node:crypto";
import { getRequired } from "@iom/core/collections";
import type { ApiClient } from "@iom/core/contract/client";
import type { OpenImportStatus } from "@iom/core/lifecycles/import-lifecycle";
import { applyPercent } from "@iom/core/money/decimal";
import type { Catalogue } from "./catalogue";
import { toDemoDate, type DemoSchedule } from "./demo-schedule";
import { addFactoryPhotos, moveLastLine, paySupplier, receiveGoods } from "./import-steps";
import { prepareDeposit, scheduleChangedDetails } from "./payment-drafts";
import { getDemoDollarRate, scheduleRates } from "./rates";
import { SHIPMENTS, UNSHIPPED_ORDERS, type Order, type Shipment } from "./shipments";

const FIRST_CHECK_DAY = -26;
const DELAY_NOTICE_DAY = -3;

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
    schedule.addStep(quoteDay + 1, () => prepareDeposit(api, id));
    schedule.addStep(quoteDay + 3, () => paySupplier(api, id, "depositDue", quoteDay + 3));
    scheduleStage(quoteDay + 8, id, "production");
    schedule.addStep(quoteDay + 28, () => addFactoryPhotos(api, id));
    return id;
  }

  function scheduleCosts(containerId: string, { departureDay, arrivalDay, costs }: Shipment): void {
    const estimateId = randomUUID();
    const vat = applyPercent(costs.forwarder, 20);
    const bills = [
      {
        day: departureDay,
        type: "freight",
        amount: costs.freightUsd,
        currency: "USD",
        fxRate: getDemoDollarRate(departureDay),
      },
      {
        day: departureDay,
        type: "customs",
        amount: applyPercent(costs.customs, 95).toFixed(0),
        id: estimateId,
        isEstimate: true,
      },
      { day: arrivalDay, type: "customs", amount: costs.customs, replacesId: estimateId },
      // Arrives after the first sales, and so revalues them.
      {
        day: arrivalDay + 12,
        type: "forwarder",
        amount: vat.plus(costs.forwarder).toString(),
        vatAmount: vat.toString(),
      },
    ] as const;
    for (const { day, ...bill } of bills) {
      schedule.addStep(day, () =>
        api.createCostEntry({
          id: randomUUID(),
          containerId,
          currency: "EUR",
          billedOn: toDemoDate(day),
          ...bill,
        }),
      );
    }
  }

  function scheduleContainer(shipment: Shipment): string {
    const { departureDay, arrivalDay, plannedDay = arrivalDay } = shipment;
    const container = { ...shipment.container, id: randomUUID(), etd: toDemoDate(departureDay) };
    schedule.addStep(departureDay, () =>
      api.createContainer({ ...container, typedEta: toDemoDate(plannedDay) }),
    );
    if (plannedDay !== arrivalDay) {
      schedule.addStep(DELAY_NOTICE_DAY, () =>
        api.updateContainer({ ...container, version: 1, typedEta: toDemoDate(arrivalDay) }),
      );
    }
    scheduleCosts(container.id, shipment);
    return container.id;
  }

  function scheduleShipment(shipment: Shipment): void {
    const { departureDay, arrivalDay } = shipment;
    const containerId = scheduleContainer(shipment);
    const releaseDay = arrivalDay - 7;
    const receiptDay = arrivalDay + 3;

    for (const order of shipment.orders) {
      const id = scheduleOrder(order);
      schedule.addStep(departureDay, () => api.assignContainer({ id, containerId }));
      scheduleStage(departureDay, id, "shipped");
      schedule.addStep(releaseDay, () => paySupplier(api, id, "balance", releaseDay));
      scheduleStage(releaseDay, id, "telex_released");
      scheduleStage(arrivalDay, id, "arrived");
      schedule.addStep(receiptDay, () => receiveGoods(api, id, order, receiptDay));
      if (order.backorder) {
        const laterContainerId = scheduleContainer(order.backorder);
        schedule.addStep(order.backorder.departureDay, () =>
          moveLastLine(api, id, laterContainerId),
        );
      }
    }
  }

  scheduleRates(schedule, api);
  SHIPMENTS.forEach(scheduleShipment);
  UNSHIPPED_ORDERS.forEach(scheduleOrder);
  scheduleChangedDetails(schedule, api, catalogue);
  for (let day = FIRST_CHECK_DAY; day <= 0; day++) {
    schedule.addStep(day, () => api.runDailyChecks({}));
  }
}
