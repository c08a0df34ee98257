import { expect } from "vitest";
import { test } from "./support/api-test";
import { addContainer, getDate } from "./support/builders";
import { replacePort } from "./support/ports";

const VOYAGE = { vesselImo: "1000007", portLoading: "Ningbo", portDischarge: "Le Havre" };
const REPORT = { lat: 12.5, lng: 45, eta: getDate(20), updatedAt: "2027-01-05T08:00:00.000Z" };

async function addTrackedContainer({ server, api }, report = {}, fields = {}) {
  replacePort(server, "vessels", {
    fetchReport: async ({ imo }) => ({ imo, ...REPORT, ...report }),
  });
  const id = await addContainer(api, [], { ...VOYAGE, ...fields });
  await server.drainJobs();
  return id;
}

test("without a tracker, tracking is not connected", async ({ api }) => {
  expect(await api.getTracking({ id: await addContainer(api, [], VOYAGE) })).toMatchObject({
    isConnected: false,
    positions: [],
  });
});

test("the same report twice gives one position and one ETA", async ({ server, api }) => {
  const id = await addTrackedContainer({ server, api });
  await api.runDailyChecks({});
  expect(await api.getTracking({ id })).toMatchObject({
    positions: [{ lat: 12.5, lng: 45, reportedAt: REPORT.updatedAt }],
    etas: [{ eta: REPORT.eta, source: "tracked" }],
  });
});

test.for([
  ["FR LEH", REPORT.eta],
  ["Port Said", null],
])("a report bound for %s gives the ETA %s", async ([destination, eta], { server, api }) => {
  const id = await addTrackedContainer({ server, api }, { destination });
  expect(await api.getContainer({ id })).toMatchObject({ eta });
});

test("a reported time of arrival is dated in the company's time zone", async ({ server, api }) => {
  const id = await addTrackedContainer({ server, api }, { eta: "2027-02-01T23:30:00Z" });
  expect(await api.getContainer({ id })).toMatchObject({ eta: "2027-02-02" });
});

test("a typed ETA wins until it is cleared", async ({ server, api }) => {
  const id = await addTrackedContainer({ server, api }, {}, { typedEta: getDate(30) });
  expect(await api.getContainer({ id })).toMatchObject({ eta: getDate(30), etaSource: "typed" });
  await api.updateContainer({ ...VOYAGE, id, version: 1, typedEta: null });
  expect(await api.getContainer({ id })).toMatchObject({ eta: REPORT.eta, etaSource: "tracked" });
});

test("changing the port of discharge drops the tracked ETA", async ({ server, api }) => {
  const id = await addTrackedContainer({ server, api }, { destination: "Le Havre" });
  await api.updateContainer({ ...VOYAGE, id, version: 1, portDischarge: "Hamburg" });
  await server.drainJobs();
  expect(await api.getContainer({ id })).toMatchObject({ eta: null });
});

test.for([
  ["before its departure", { etd: getDate(1) }],
  ["after its arrival", { arrivedOn: getDate() }],
])("a container is not tracked %s", async ([, fields], { server, api }) => {
  const id = await addTrackedContainer({ server, api }, {}, fields);
  await api.runDailyChecks({});
  expect((await api.getTracking({ id })).positions).toEqual([]);
});

test("an invalid report is a failure that does not stop the port alert", async ({
  server,
  api,
}) => {
  await addTrackedContainer({ server, api }, { lat: 91 }, { typedEta: getDate(3) });
  expect(await api.runDailyChecks({})).toEqual({ alertCount: 1, trackingFailureCount: 1 });
});
