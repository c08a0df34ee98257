import { HOUR_MS } from "@iom/core/dates";
import { expect } from "vitest";
import { createSimulatedTracker } from "../../../dev/vessels/simulated-tracker";
import { findSeaPort } from "../src/features/tracking/sea-ports";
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

test("the simulated vessel sails from Ningbo to Le Havre through the Red Sea", async () => {
  const voyage = { ...VOYAGE, imo: VOYAGE.vesselImo, etd: "2027-01-01", eta: "2027-01-31" };
  function fetchReportAfter(dayCount) {
    const now = () => new Date(Date.parse(voyage.etd) + (dayCount * 24 + 12) * HOUR_MS);
    return createSimulatedTracker({ now }).fetchReport(voyage);
  }

  expect(await fetchReportAfter(0)).toMatchObject({ lat: 29.93, lng: 121.85 });
  expect(await fetchReportAfter(19)).toMatchObject({
    lat: expect.closeTo(21, -1),
    lng: expect.closeTo(38, -1),
  });
  expect(await fetchReportAfter(31)).toMatchObject({ lat: 49.47, lng: 0.14 });
});

test.for([
  ["LE HAVRE, FRANCE", "FRLEH"],
  ["Yantian (Shenzhen)", "CNYTN"],
  ["Port of Hai Phong", "VNHPH"],
  ["anvers", "BEANR"],
  ["Atlantis", undefined],
])("%s is the port %s", ([text, code]) => {
  expect(findSeaPort(text)?.code).toBe(code);
});
