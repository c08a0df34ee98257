import { expect, onTestFinished, vi } from "vitest";
import { test } from "../../apps/server/test/support/api-test";
import { addContainer } from "../../apps/server/test/support/builders";
import { countOpenTransactions } from "../../apps/server/test/support/open-transactions";
import { replacePort } from "../../apps/server/test/support/ports";
import { createVesselFinderTracker } from "../vesselfinder";
import { startVesselFinderStub, VESSELFINDER_KEY, VOYAGE } from "./support/vesselfinder-stub";

async function startTracker(fields = {}, settings = {}) {
  const stub = await startVesselFinderStub(fields);
  onTestFinished(stub.stop);
  const defaults = { baseUrl: stub.url, key: VESSELFINDER_KEY, usesSatellite: false };
  return { stub, tracker: createVesselFinderTracker({ ...defaults, ...settings }) };
}

async function fetchReport(fields = {}, settings = {}) {
  const { tracker } = await startTracker(fields, settings);
  return tracker.fetchReport({ imo: VOYAGE.vesselImo }, new AbortController().signal);
}

async function addTrackedContainer(server, api) {
  const { stub, tracker } = await startTracker();
  replacePort(server, "vessels", tracker);
  const id = await addContainer(api, [], VOYAGE);
  await server.drainJobs();
  return { stub, id };
}

test("a container gets its vessel's position and ETA", async ({ server, api }) => {
  const { id } = await addTrackedContainer(server, api);
  expect(await api.getTracking({ id })).toMatchObject({
    isUnavailable: false,
    positions: [{ lat: 12.5, lng: 45.25, reportedAt: "2026-01-05T08:15:37.000Z" }],
    etas: [{ eta: "2026-01-21", source: "tracked" }],
  });
});

test("an empty list means that the vessel is unknown", async () => {
  expect(await fetchReport({ IMO: 9228801 })).toBeNull();
});

test("satellite positions are requested only when enabled", async () => {
  expect(await fetchReport({ SRC: "SAT" })).toBeNull();
  expect(await fetchReport({ SRC: "SAT" }, { usesSatellite: true })).toMatchObject({ lat: 12.5 });
});

test("an error sent with status 200 is a failure", async () => {
  await expect(fetchReport({}, { key: "expired" })).rejects.toThrow(
    "VesselFinder refused the request: Invalid Userkey!",
  );
});

test("a record without a position is a failure", async () => {
  await expect(fetchReport({ LATITUDE: null })).rejects.toThrow("invalid response");
});

test.for([
  { ETA: "" },
  { ETA: "0000-00-00 24:60:00" },
  { ETA: "2025-12-20 06:00:00" },
  { DESTINATION: "", LOCODE: "" },
])("%o gives the position without an ETA", async (fields) => {
  expect(await fetchReport(fields)).toMatchObject({ lat: 12.5, eta: null });
});

test("a destination written as a leg is its last port", async () => {
  expect(await fetchReport({ DESTINATION: "FRLEH > DEHAM", LOCODE: "" })).toMatchObject({
    destination: "DEHAM",
  });
});

test("containers on the same voyage cost one request", async ({ server, api }) => {
  await addTrackedContainer(server, api);
  const { stub } = await addTrackedContainer(server, api);
  stub.requests = [];
  await api.runDailyChecks({});
  expect(stub.requests).toHaveLength(1);
});

test("an outage shows until the service answers again", async ({ server, api }) => {
  const { stub, id } = await addTrackedContainer(server, api);
  stub.respond = vi.fn(stub.respond).mockReturnValueOnce({ status: 502 });
  await api.runDailyChecks({});
  expect(await api.getTracking({ id })).toMatchObject({ isUnavailable: true, positions: [{}] });
  await api.runDailyChecks({});
  expect(await api.getTracking({ id })).toMatchObject({ isUnavailable: false });
});

test("an error that quotes the key is logged without it", async ({ server, api }) => {
  const { stub } = await addTrackedContainer(server, api);
  stub.respond = () => ({ body: { error: `${VESSELFINDER_KEY} has expired` } });
  await api.runDailyChecks({});
  expect(server.logLines.join()).toContain("[key] has expired");
  expect(server.logLines.join()).not.toContain(VESSELFINDER_KEY);
});

test("more waiting calls than database connections hold no transaction", async ({
  server,
  api,
}) => {
  const { stub } = await addTrackedContainer(server, api);
  stub.requests = [];
  const resume = stub.pause();
  const requests = Array.from({ length: 15 }, () => api.runDailyChecks({}));
  await vi.waitUntil(() => stub.requests.length >= 15, 20_000);

  expect(await countOpenTransactions(server)).toBe(0);
  resume();
  await Promise.all(requests);
});
