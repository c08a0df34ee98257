import { HOUR_MS, toClockTime } from "@iom/core/dates";
import { expect } from "vitest";
import { test } from "./support/api-test";
import { addStore, getDate } from "./support/builders";
import { addOrder } from "./support/order-builders";
import { replacePort } from "./support/ports";
import {
  addActiveRound,
  addDraftRound,
  addPublishedRound,
  addStopOrders,
  buildStopReport,
  DEPOT_PIN,
  planRound,
} from "./support/round-builders";

/** The legs of worked example 6 are 22:40, 17:40 and 26:40. */
const EXAMPLE_DURATIONS = [
  [0, 1360, 3000, 3000],
  [3000, 0, 1060, 3000],
  [3000, 600, 0, 1600],
  [900, 3000, 3000, 0],
];

/** Tomorrow's round of worked example 6, started on time, with the clock at 08:52. */
async function startExampleRound({ server, api, clock }) {
  replacePort(server, "routing", {
    isApproximate: false,
    fetchDurations: async () => EXAMPLE_DURATIONS,
  });
  const round = await addPublishedRound(api, ["A", "B", "C"], getDate(1));
  const { departsAt } = await api.getRound({ id: round.id });
  const endedAt = new Date(Date.parse(departsAt) + 52 * 60_000);
  clock.offsetMs = endedAt.getTime() - Date.now();
  await api.startRound({ ...round.driver, startedAt: departsAt });
  return { round, endedAt: endedAt.toISOString() };
}

async function listTimes(api, id: string, field: string) {
  const { stops } = await api.getRound({ id });
  return stops.map((stop) => stop[field] && toClockTime(stop[field], "Europe/Paris"));
}

async function listStopNames(api, id: string) {
  return (await api.getRound({ id })).stops.map((stop) => stop.name);
}

async function listUnplannedNames(api, date = getDate()) {
  return (await api.getRoundDay({ date })).unplannedStores.map((store) => store.name);
}

test("worked example 6: a late signature moves the live ETAs, not the planned ones", async ({
  server,
  api,
  clock,
}) => {
  const { round, endedAt } = await startExampleRound({ server, api, clock });
  await api.reportPosition({ ...round.driver, position: DEPOT_PIN });

  await api.endStop(buildStopReport(round, 0, { endedAt }));

  expect(await listTimes(api, round.id, "plannedEta")).toEqual(["08:23", "08:55", "09:37"]);
  expect(await listTimes(api, round.id, "liveEta")).toEqual([null, "09:10", "09:51"]);
});

test("live ETAs count from a stop that was delivered out of turn", async ({
  server,
  api,
  clock,
}) => {
  const { round, endedAt } = await startExampleRound({ server, api, clock });
  await api.reportPosition({ ...round.driver, position: DEPOT_PIN });

  await api.endStop(buildStopReport(round, 1, { endedAt }));

  expect(await listTimes(api, round.id, "liveEta")).toEqual(["09:02", null, "10:07"]);
});

test("without a position, ETAs stay as planned", async ({ server, api, clock }) => {
  const { round, endedAt } = await startExampleRound({ server, api, clock });
  await api.endStop(buildStopReport(round, 0, { endedAt }));
  expect(await listTimes(api, round.id, "liveEta")).toEqual([null, null, null]);
});

test("the proposed sequence follows one-way durations", async ({ server, api }) => {
  const [a, b, c] = await addStopOrders(api, ["A", "B", "C"]);
  const loop = [DEPOT_PIN, b.pin, c.pin, a.pin].map((pin) => pin.lat);
  const isNext = (from, to) => loop[(loop.indexOf(from.lat) + 1) % loop.length] === to.lat;
  replacePort(server, "routing", {
    fetchDurations: async (points) =>
      points.map((from) => points.map((to) => (isNext(from, to) ? 60 : 900))),
  });

  const { id } = await planRound(api);

  expect(await listStopNames(api, id)).toEqual(["B", "C", "A"]);
  expect(await listTimes(api, id, "plannedEta")).toEqual(["08:01", "08:17", "08:33"]);
});

test.for([
  { timing: "no_routing", routing: undefined },
  { timing: "routing_failed", routing: { fetchDurations: () => Promise.reject(new Error()) } },
  { timing: "routing_failed", routing: { fetchDurations: async () => [[0, null]] } },
])("with $timing, stops are ordered by hand and have no time", async (sample, { server, api }) => {
  replacePort(server, "routing", sample.routing);
  const { id } = await addPublishedRound(api, ["B", "A"]);
  expect(await api.getRound({ id })).toMatchObject({
    timing: sample.timing,
    stops: [
      { name: "B", plannedEta: null },
      { name: "A", plannedEta: null },
    ],
  });
});

test("a stop holds all the orders of its store, a later one included", async ({ api }) => {
  const [{ storeId }] = await addStopOrders(api);
  await addOrder(api, { storeId });
  const { id } = await planRound(api);
  await addOrder(api, { storeId });

  await api.addStop({ id, storeId });

  expect((await api.getRound({ id })).stops).toMatchObject([
    { cartonCount: 6, orders: { length: 3 } },
  ]);
});

test("a round takes 25 stops, and a second round the rest", async ({ api }) => {
  await addStopOrders(
    api,
    Array.from({ length: 27 }, (_, index) => `Store ${index}`),
  );
  const { id } = await planRound(api);
  const [extra] = (await api.getRoundDay({ date: getDate() })).unplannedStores;

  await expect(api.addStop({ id, storeId: extra.id })).rejects.toMatchObject({
    code: "round_full",
  });
  await planRound(api);

  expect(await api.getRoundDay({ date: getDate() })).toMatchObject({
    rounds: [
      { number: 1, stops: { length: 25 } },
      { number: 2, stops: { length: 2 } },
    ],
    unplannedStores: [],
  });
});

test.for([
  ["cancelOrders", {}],
  ["handOverOrders", {}],
  ["scheduleOrders", { deliveryDate: getDate(2) }],
])("%s takes an order off its round", async ([name, fields], { api }) => {
  const { id, stops, driver } = await addPublishedRound(api, ["A", "B"]);

  await api[name]({ ids: [stops[0].orderId], ...fields });
  expect(await listStopNames(api, id)).toEqual(["B"]);

  await api.startRound({ ...driver, startedAt: new Date().toISOString() });
  expect(await listStopNames(api, id)).toEqual(["B"]);
});

test("a store without a pin is listed instead of planned", async ({ api }) => {
  await addStopOrders(api);
  await addOrder(api, { storeId: await addStore(api, { name: "Lost", city: "Nulle-Part" }) });
  await planRound(api);
  expect(await listUnplannedNames(api)).toEqual(["Lost"]);
});

test("two people planning at once do not share an order", async ({ api }) => {
  await addStopOrders(api);
  const results = await Promise.allSettled([planRound(api), planRound(api)]);
  expect(results.filter(({ status }) => status === "rejected")).toMatchObject([
    { reason: { code: "nothing_to_plan" } },
  ]);
});

test("an ETA outside a store's opening hours is flagged", async ({ api }) => {
  const { id, stops } = await addDraftRound(api);
  const store = await api.getStore({ id: stops[0].storeId });
  await api.updateStore({ ...store, opensAt: "09:30", closesAt: "19:00" });
  expect((await api.getRound({ id })).stops).toMatchObject([{ isOutsideHours: true }]);

  await api.updateRound({ id, version: 1, departureTime: "09:30", unloadMinutes: 15 });

  expect((await api.getRound({ id })).stops).toMatchObject([{ isOutsideHours: false }]);
});

test("moving a pin times its round again", async ({ api }) => {
  const { id, stops } = await addDraftRound(api);
  await api.setPin({ storeId: stops[0].storeId, ...DEPOT_PIN });
  expect(await listTimes(api, id, "plannedEta")).toEqual(["08:00"]);
});

test("a sequence that leaves out a stop is refused", async ({ api }) => {
  const { id, stops } = await addDraftRound(api, ["A", "B"]);
  const storeIds = [stops[1].storeId, stops[1].storeId];
  await expect(api.reorderStops({ id, storeIds })).rejects.toMatchObject({
    code: "version_conflict",
  });
});

test("deleting a published round frees its orders and ends its links", async ({ api }) => {
  const { id, driver } = await addPublishedRound(api, ["A"]);

  await api.deleteRound({ id });

  expect(await listUnplannedNames(api)).toEqual(["A"]);
  await expect(api.getDriverRound(driver)).rejects.toMatchObject({ code: "link_invalid" });
});

test("a round under way cannot be changed", async ({ api }) => {
  const { id, stops } = await addActiveRound(api);
  const removal = api.removeStop({ id, storeId: stops[0].storeId });
  await expect(removal).rejects.toMatchObject({ code: "invalid_transition" });
});

test("ending a round early leaves its open stops to be planned again", async ({ api }) => {
  const round = await addActiveRound(api, ["A", "B"]);
  await api.endStop(buildStopReport(round, 0));

  await api.endRound({ id: round.id });

  expect(await listUnplannedNames(api, getDate(1))).toEqual(["B"]);
});

test("replacing the driver's link revokes that link only", async ({ api }) => {
  const { id, driver, picker } = await addPublishedRound(api);

  await api.replaceRoundLink({ id, kind: "driver" });

  await expect(api.getDriverRound(driver)).rejects.toMatchObject({ code: "link_invalid" });
  await expect(api.getPickList(picker)).resolves.toBeDefined();
  expect(await api.listRoundLinks({ id })).toHaveLength(2);
});

test("a round whose stops were all reported gets no new link", async ({ api }) => {
  const round = await addActiveRound(api);
  await api.endStop(buildStopReport(round, 0));
  await expect(api.replaceRoundLink({ id: round.id, kind: "driver" })).rejects.toMatchObject({
    code: "invalid_transition",
  });
});

test("links expire 48 hours after the round ends", async ({ api, clock }) => {
  const round = await addActiveRound(api);
  await api.endStop(buildStopReport(round, 0));

  clock.offsetMs = 47.9 * HOUR_MS;
  await expect(api.getDriverRound(round.driver)).resolves.toMatchObject({ status: "done" });
  clock.offsetMs = 48 * HOUR_MS;
  await expect(api.getDriverRound(round.driver)).rejects.toMatchObject({ code: "link_invalid" });
});

test("the links of a round that never starts expire too", async ({ api, clock }) => {
  const { picker } = await addPublishedRound(api);
  clock.offsetMs = 73 * HOUR_MS;
  await expect(api.getPickList(picker)).rejects.toMatchObject({ code: "link_invalid" });
});
