import { expect } from "vitest";
import { test } from "./support/api-test";
import {
  addBankAccount,
  BANK_ACCOUNT_FIELDS,
  connectBank,
  createTestBank,
} from "./support/bank-builders";
import { addContainer, getDate } from "./support/builders";
import { countQueries } from "./support/count-queries";
import { replacePort } from "./support/ports";

const VESSEL_IMOS = ["1000007", "1000019", "1000021", "1000033"];

test("tracking four vessels takes as many queries as one", async ({ server, api }) => {
  let dayCount = 30;
  replacePort(server, "vessels", {
    fetchReport: async ({ imo }) => {
      const eta = getDate(dayCount++);
      return { imo, eta, lat: 12, lng: 45, updatedAt: new Date().toISOString() };
    },
  });
  async function countTrackingQueries(imos: string[]) {
    for (const vesselImo of imos) await addContainer(api, [], { vesselImo, portDischarge: "Fos" });
    await server.drainJobs();
    return countQueries(() => api.runDailyChecks({}));
  }

  const oneVesselCount = await countTrackingQueries(VESSEL_IMOS.slice(0, 1));
  expect(await countTrackingQueries(VESSEL_IMOS.slice(1))).toBe(oneVesselCount);
});

test("each vessel tracked in one run keeps its own ETA", async ({ server, api }) => {
  const getEta = (imo: string) => getDate(30 + VESSEL_IMOS.indexOf(imo));
  const ids = await Promise.all(
    VESSEL_IMOS.map((vesselImo) => addContainer(api, [], { vesselImo, portDischarge: "Fos" })),
  );
  replacePort(server, "vessels", {
    fetchReport: async ({ imo }) => {
      return { imo, eta: getEta(imo), lat: 12, lng: 45, updatedAt: new Date().toISOString() };
    },
  });
  await api.runDailyChecks({});

  const containers = await Promise.all(ids.map((id) => api.getContainer({ id })));
  expect(containers.map((container) => container.eta)).toEqual(VESSEL_IMOS.map(getEta));
});

test("a sync saves all its accounts in one statement", async ({ server, api }) => {
  const accounts = ["a", "b", "c"].map((id) => ({ id, balance: "1", ...BANK_ACCOUNT_FIELDS }));
  const bank = createTestBank([], { listAccounts: async () => accounts });
  const insertCount = await countQueries(
    () => connectBank(server, api, bank),
    /insert into \W+bank_accounts/,
  );
  expect(insertCount).toBe(1);
});

test("two synced accounts with one number stay two accounts", async ({ server, api }) => {
  const fields = { ...BANK_ACCOUNT_FIELDS, accountNumber: "12345678" };
  await addBankAccount(api, fields);
  const accounts = ["a", "b"].map((id) => ({ id, balance: "1", ...fields }));
  await connectBank(server, api, createTestBank([], { listAccounts: async () => accounts }));
  expect(await api.listBankAccounts({})).toMatchObject([
    { isConnected: true },
    { isConnected: true },
  ]);
});
