import { toClockTime } from "@iom/core/dates";
import { expect, onTestFinished, vi } from "vitest";
import { test } from "../../apps/server/test/support/api-test";
import { countOpenTransactions } from "../../apps/server/test/support/open-transactions";
import { replacePort } from "../../apps/server/test/support/ports";
import {
  addActiveRound,
  addDraftRound,
  addStopOrders,
  buildStopReport,
  planRound,
} from "../../apps/server/test/support/round-builders";
import { createOsrmRouting } from "../osrm";
import { startOsrmStub } from "./support/osrm-stub";

const POINTS = [
  { lat: 48.9, lng: 2.37 },
  { lat: 48.8, lng: -1e-7 },
];

async function startOsrm() {
  const osrm = await startOsrmStub();
  onTestFinished(osrm.stop);
  return { osrm, routing: createOsrmRouting(osrm.url) };
}

async function connectOsrm(server) {
  const { osrm, routing } = await startOsrm();
  replacePort(server, "routing", routing);
  return osrm;
}

async function listEtas(api, id: string) {
  const { stops } = await api.getRound({ id });
  return stops.map((stop) => toClockTime(stop.plannedEta, "Europe/Paris"));
}

test("gives whole seconds, from each row's point to each column's", async ({ signal }) => {
  const { routing } = await startOsrm();
  expect(await routing.fetchDurations(POINTS, signal)).toEqual([
    [0, 1000],
    [2000, 0],
  ]);
});

test("a round with no stop has a table of one zero", async ({ signal }) => {
  const { routing } = await startOsrm();
  expect(await routing.fetchDurations(POINTS.slice(0, 1), signal)).toEqual([[0]]);
});

test.for([
  [{ status: 400, body: { code: "NoSegment" } }, "OSRM sent no durations (code NoSegment)"],
  [{ status: 400, body: { code: "TooBig" } }, "OSRM sent no durations (code TooBig)"],
  [{ body: { code: "Ok", durations: [[0, null]] } }, "OSRM found no route from point 0 to 1"],
  [{ status: 429, body: "<html>" }, "OSRM answered with status 429"],
  [{ body: "" }, "OSRM sent an invalid response: not JSON"],
])("rejects the response %j", async ([response, message], { signal }) => {
  const { osrm, routing } = await startOsrm();
  osrm.respond = () => response;
  await expect(routing.fetchDurations(POINTS, signal)).rejects.toThrow(message);
});

test("a round is planned on road times, with one request", async ({ server, api }) => {
  const osrm = await connectOsrm(server);
  await addStopOrders(api);
  const { id } = await planRound(api);
  expect(await api.getRound({ id })).toMatchObject({ timing: "road", number: 1 });
  expect(await listEtas(api, id)).toEqual(["08:03"]);
  expect(osrm.requests).toHaveLength(1);
});

test("more waiting calls than database connections hold no transaction", async ({
  server,
  api,
}) => {
  const { id } = await addDraftRound(api);
  const osrm = await connectOsrm(server);
  const resume = osrm.pause();
  const requests = Array.from({ length: 15 }, () => api.optimizeRound({ id }));
  await vi.waitUntil(() => osrm.requests.length === 15, 20_000);

  expect(await countOpenTransactions(server)).toBe(0);
  resume();
  await Promise.all(requests);
});

test("a pin moved during the call is timed at its new position", async ({ server, api }) => {
  const [{ storeId }] = await addStopOrders(api);
  const osrm = await connectOsrm(server);
  const resume = osrm.pause();
  const planning = planRound(api);
  await vi.waitUntil(() => osrm.requests.length === 1, 20_000);
  await api.setPin({ storeId, lat: 48.84, lng: 2.372 });
  resume();
  expect(await listEtas(api, (await planning).id)).toEqual(["08:10"]);
});

test("a round is planned without times when OSRM never answers", async ({ server, api }) => {
  await addStopOrders(api);
  (await connectOsrm(server)).pause();
  expect(await api.getRound(await planRound(api))).toMatchObject({ timing: "routing_failed" });
  expect(server.errorLogs.at(-1)).toMatchObject({ service: "routing" });
});

test("a round is published and driven during an outage", async ({ server, api }) => {
  (await connectOsrm(server)).stop();
  const round = await addActiveRound(api);
  await api.endStop(buildStopReport(round, 0));
  expect(await api.getRound({ id: round.id })).toMatchObject({
    status: "done",
    timing: "routing_failed",
  });
});
