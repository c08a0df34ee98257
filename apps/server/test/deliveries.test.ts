import { randomUUID } from "node:crypto";
import { HOUR_MS } from "@iom/core/dates";
import { parseLinkUrl } from "@iom/core/links";
import { describe, expect } from "vitest";
import { test } from "./support/api-test";
import { getDate } from "./support/builders";
import { snapshotCompany } from "./support/company-snapshot";
import { addStoreLink } from "./support/order-builders";
import { listStrokedPaths, readPdf } from "./support/read-pdf";
import {
  addActiveRound,
  addDraftRound,
  addPublishedRound,
  buildStopReport,
  planRound,
  publishRound,
  SIGNATURE,
} from "./support/round-builders";

const NOT_FOUND = { code: "not_found" };
const VAN_POSITION = { lat: 48.87123, lng: 2.39876 };

async function getFirstOrder(api, round) {
  return (await api.getDriverRound(round.driver)).stops[0].orders[0];
}

async function getStoreDelivery(api, { storeId, orderId }) {
  const { token } = await addStoreLink(api, storeId);
  return api.getStoreDelivery({ token, orderId });
}

describe("the picker", () => {
  test("gets the last stop first", async ({ api }) => {
    const { picker } = await addPublishedRound(api, ["A", "B"]);
    expect((await api.getPickList(picker)).orders).toMatchObject([
      { storeName: "B", stopNumber: 2, cartonCount: 2 },
      { storeName: "A", stopNumber: 1, lines: [{ name: "Mug", qty: 48, unitsPerCarton: 24 }] },
    ]);
  });

  test("records a short pick, which is what the driver then carries", async ({ api }) => {
    const round = await addPublishedRound(api);
    const order = await getFirstOrder(api, round);
    const lines = [{ lineId: order.lines[0].id, qty: 24, reason: "Damaged" }];

    await api.validatePick({ ...round.picker, orderId: order.id, lines });

    expect(await getFirstOrder(api, round)).toMatchObject({
      status: "prepared",
      lines: [{ qty: 24, shortPickReason: "Damaged" }],
    });
  });
});

describe("the driver", () => {
  test.for(["signerName", "signature"])("cannot deliver without %s", async (field, { api }) => {
    const report = buildStopReport(await addActiveRound(api), 0, { [field]: null });
    await expect(api.endStop(report)).rejects.toMatchObject({
      fields: { [field]: { code: "required" } },
    });
  });

  test("cannot send markup as a signature", async ({ api }) => {
    const report = buildStopReport(await addActiveRound(api), 0, { signature: 'M1 1L2 2"/><a' });
    await expect(api.endStop(report)).rejects.toMatchObject({ code: "invalid_input" });
  });

  test("records a partial delivery", async ({ api }) => {
    const round = await addActiveRound(api);
    const lines = [{ lineId: (await getFirstOrder(api, round)).lines[0].id, qty: 24 }];

    await api.endStop(buildStopReport(round, 0, { outcome: "partly_delivered", lines }));

    expect(await getFirstOrder(api, round)).toMatchObject({
      status: "delivered",
      lines: [{ qty: 24 }],
    });
  });

  test.for(["refused", "closed"])(
    "brings back a %s order for another round",
    async (outcome, { api }) => {
      const round = await addActiveRound(api);
      const { orderId } = round.stops[0];
      await api.endStop(buildStopReport(round, 0, { outcome }));
      expect(await api.getDelivery({ orderId })).toMatchObject({ outcome, signerName: null });

      const { id } = await planRound(api, { date: getDate(1) });
      await publishRound(api, id);

      expect(await api.getDelivery({ orderId })).toMatchObject({ outcome: null, round: { id } });
      expect((await api.getRound({ id: round.id })).stops).toMatchObject([{ outcome }]);
    },
  );

  test("can send a delivery again with no second effect", async ({ server, company, api }) => {
    const report = buildStopReport(await addActiveRound(api), 0);
    const key = randomUUID();
    await api.endStop(report, key);
    const afterFirst = await snapshotCompany(server, company.id);

    await api.endStop(report, key);

    expect(await snapshotCompany(server, company.id)).toEqual(afterFirst);
  });

  test("cannot replace a stop's outcome", async ({ api }) => {
    const round = await addActiveRound(api, ["A", "B"]);
    await api.endStop(buildStopReport(round, 0));
    const second = api.endStop(buildStopReport(round, 0, { outcome: "closed" }));
    await expect(second).rejects.toMatchObject({ code: "stop_ended" });
  });

  test("keeps the time of a delivery that is sent later", async ({ api, clock }) => {
    const round = await addActiveRound(api);
    const report = buildStopReport(round, 0);
    clock.offsetMs = 3 * HOUR_MS;

    await api.endStop(report);

    expect((await api.getDriverRound(round.driver)).stops[0].endedAt).toBe(report.endedAt);
  });

  test.for(["2001-01-01T00:00:00Z", "2099-01-01T00:00:00Z"])(
    "gets the server's time in place of %s",
    async (endedAt, { api }) => {
      const round = await addActiveRound(api);
      await api.endStop(buildStopReport(round, 0, { endedAt }));
      const [stop] = (await api.getDriverRound(round.driver)).stops;
      expect(Math.abs(Date.parse(stop.endedAt) - Date.now())).toBeLessThan(HOUR_MS);
    },
  );
});

describe("a report sent after the office ended the round", () => {
  async function addEndedRound(api) {
    const round = await addActiveRound(api);
    await api.endRound({ id: round.id });
    return { ...round, orderId: round.stops[0].orderId };
  }

  test("delivers the order, with its signed note", async ({ api }) => {
    const round = await addEndedRound(api);
    await api.endStop(buildStopReport(round, 0));
    expect(await api.getDelivery(round)).toMatchObject({ outcome: "delivered", hasNote: true });
  });

  test("records a closed store", async ({ api }) => {
    const round = await addEndedRound(api);
    await api.endStop(buildStopReport(round, 0, { outcome: "closed" }));
    expect(await api.getDelivery(round)).toMatchObject({ outcome: "closed" });
  });

  test("takes the order off the round that it was planned on again", async ({ api }) => {
    const round = await addEndedRound(api);
    const { id } = await planRound(api, { date: getDate(1) });
    await api.endStop(buildStopReport(round, 0));
    expect((await api.getRound({ id })).stops).toEqual([]);
  });

  test("is refused once the order has left again", async ({ api }) => {
    const round = await addEndedRound(api);
    const { driver } = await publishRound(api, (await planRound(api, { date: getDate(1) })).id);
    await api.startRound({ ...driver, startedAt: new Date().toISOString() });
    await expect(api.endStop(buildStopReport(round, 0))).rejects.toMatchObject({
      code: "invalid_transition",
    });
  });

  test("can use a new link once the first has expired", async ({ api, clock }) => {
    const round = await addEndedRound(api);
    clock.offsetMs = 72 * HOUR_MS;

    await api.replaceRoundLink({ id: round.id, kind: "driver" });
    const [{ url }] = await api.listRoundLinks({ id: round.id });
    await api.endStop(buildStopReport(round, 0, { token: parseLinkUrl(url).token }));

    expect(await api.getOrder({ id: round.orderId })).toMatchObject({ status: "delivered" });
  });
});

describe("the van's position", () => {
  test("is refused before the round starts", async ({ api }) => {
    const { driver } = await addPublishedRound(api);
    const report = api.reportPosition({ ...driver, position: VAN_POSITION });
    await expect(report).rejects.toMatchObject({ code: "invalid_transition" });
  });

  test("is in no table once the round ends", async ({ server, company, api }) => {
    const round = await addActiveRound(api);
    await api.reportPosition({ ...round.driver, position: VAN_POSITION });
    expect((await snapshotCompany(server, company.id)).join()).toContain(VAN_POSITION.lat);

    await api.endStop(buildStopReport(round, 0));

    expect((await snapshotCompany(server, company.id)).join()).not.toContain(VAN_POSITION.lat);
  });

  test("is dropped from a round that nobody ended", async ({ server, api, clock }) => {
    const { id, driver } = await addActiveRound(api);
    await api.reportPosition({ ...driver, position: VAN_POSITION });

    clock.offsetMs = 13 * HOUR_MS;
    await server.query("select enqueue_job('purge-positions', '{}', 1)");
    await server.drainJobs();

    expect(await api.getRound({ id })).toMatchObject({ van: null });
  });

  test("is exact only for the next store, away from the others", async ({ api }) => {
    const round = await addActiveRound(api, ["A", "B", "C"]);
    const getVan = async (index) => (await getStoreDelivery(api, round.stops[index])).van;
    await api.endStop(buildStopReport(round, 0));

    await api.reportPosition({ ...round.driver, position: round.stops[0].pin });
    expect(await getVan(1)).toMatchObject({ lat: 48.88, lng: 2.37 });

    await api.reportPosition({ ...round.driver, position: VAN_POSITION });
    expect(await getVan(0)).toBeNull();
    expect(await getVan(1)).toMatchObject(VAN_POSITION);
    expect(await getVan(2)).toMatchObject({ lat: 48.87, lng: 2.4 });
  });
});

describe("a store's link", () => {
  test("counts the stops before its own, and names none", async ({ api }) => {
    const { stops } = await addActiveRound(api, ["Rival", "Rival", "Own"]);

    const delivery = await getStoreDelivery(api, stops[2]);

    expect(delivery).toMatchObject({ stopsBeforeCount: 2, destination: stops[2].pin });
    expect(JSON.stringify(delivery)).not.toMatch(/Rival|"lat":48.881|"lat":48.861/);
  });

  test("shows nothing of a draft", async ({ api }) => {
    const { stops } = await addDraftRound(api);
    expect(await getStoreDelivery(api, stops[0])).toBeNull();
  });

  test.for(["getStoreDelivery", "downloadStoreDeliveryNote"])(
    "cannot %s for another store",
    async (name, { api }) => {
      const round = await addActiveRound(api, ["Rival", "Own"]);
      await api.endStop(buildStopReport(round, 0));
      const { token } = await addStoreLink(api, round.stops[1].storeId);
      await expect(api[name]({ token, orderId: round.stops[0].orderId })).rejects.toMatchObject(
        NOT_FOUND,
      );
    },
  );
});

describe("a round's link", () => {
  test("reads no other round, and no price", async ({ api }) => {
    await addPublishedRound(api, ["Other"]);
    const { picker, driver } = await addPublishedRound(api, ["Own"]);

    const text = JSON.stringify([await api.getPickList(picker), await api.getDriverRound(driver)]);

    expect(text).toContain("Own");
    expect(text).not.toMatch(/Other|price/i);
  });

  test("cannot pick another round's order", async ({ api }) => {
    const { stops } = await addPublishedRound(api);
    const { picker } = await addPublishedRound(api);
    const pick = api.validatePick({ ...picker, orderId: stops[0].orderId, lines: [] });
    await expect(pick).rejects.toMatchObject(NOT_FOUND);
  });

  test("cannot end another round's stop", async ({ api }) => {
    const { stops } = await addActiveRound(api);
    const { driver } = await addActiveRound(api);
    await expect(api.endStop(buildStopReport({ driver, stops }, 0))).rejects.toMatchObject(
      NOT_FOUND,
    );
  });

  test("of the picker cannot act as the driver's", async ({ api }) => {
    const { picker } = await addPublishedRound(api);
    await expect(api.getDriverRound(picker)).rejects.toMatchObject({ code: "link_invalid" });
  });
});

describe("the delivery note", () => {
  test("carries the quantities, the remarks and the signature, and no price", async ({ api }) => {
    const round = await addActiveRound(api);
    await api.endStop(buildStopReport(round, 0, { driverNote: "Un carton enfoncé" }));

    const note = await api.downloadDeliveryNote({ orderId: round.stops[0].orderId });
    const pdf = await readPdf(note);

    expect(pdf.text).toMatch(
      /Bon de livraison.*2 cartons × 24 = 48.*Un carton enfoncé.*Inès Marchal/,
    );
    expect(pdf.text).not.toContain("€");
    expect(await listStrokedPaths(note)).toEqual([SIGNATURE]);
  });

  test("does not exist before the store has signed", async ({ api }) => {
    const { stops } = await addActiveRound(api);
    await expect(api.downloadDeliveryNote({ orderId: stops[0].orderId })).rejects.toMatchObject(
      NOT_FOUND,
    );
  });
});
