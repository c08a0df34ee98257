import { HIDDEN } from "@iom/core/permissions";
import { expect } from "vitest";
import { test } from "./support/api-test";
import {
  addSupplierCredit,
  addSupplierPayment,
  getDate,
  receiveAll,
  TIME_ZONE,
} from "./support/builders";
import { addShipment, editContainer } from "./support/forecast-builders";

async function getCountdown(api, id) {
  return (await api.getPortCountdown({ id })).countdown;
}

/** Seven free days, then 85.50 a day. */
async function addShipmentWithTerms(api, fields) {
  const shipment = await addShipment(api, fields);
  await api.setPortTerms({ id: shipment.id, freeDays: 7, dailyCharge: "85.50" });
  return shipment;
}

test.for([
  [16, 0],
  [15, 1],
])("an ETA %i days away gives %i countdowns", async ([dayCount, expected], { api }) => {
  await addShipment(api, { typedEta: getDate(dayCount) });
  expect(await api.listPortCountdowns({})).toHaveLength(expected);
});

test("a delay does not stop a countdown that an alert started", async ({ api }) => {
  const { id } = await addShipment(api, { typedEta: getDate(10) });
  await api.runDailyChecks({});
  await editContainer(api, id, { typedEta: getDate(25) });
  expect(await getCountdown(api, id)).toMatchObject({ startsOn: getDate(25) });
});

test("a first container has no last free day until its terms are typed", async ({ api }) => {
  const { id } = await addShipment(api, { typedEta: getDate(5) });
  expect(await getCountdown(api, id)).toMatchObject({ freeTime: null, charge: null });
});

test("the last free day moves with the ETA, then with the arrival", async ({ api }) => {
  const { id } = await addShipmentWithTerms(api, { typedEta: getDate(5) });
  expect((await getCountdown(api, id)).freeTime.lastFreeDay).toBe(getDate(11));

  await editContainer(api, id, { typedEta: getDate(9) });
  expect((await getCountdown(api, id)).freeTime.lastFreeDay).toBe(getDate(15));

  await editContainer(api, id, { arrivedOn: getDate(-1) });
  expect((await getCountdown(api, id)).freeTime.lastFreeDay).toBe(getDate(5));
});

test.for([
  { dayCount: 6, expected: "0.00" },
  { dayCount: 7, expected: "85.50" },
  { dayCount: 9, expected: "256.50" },
])(
  "$dayCount days after arrival, the charge is $expected",
  async ({ dayCount, expected }, { api }) => {
    const { id } = await addShipmentWithTerms(api, { arrivedOn: getDate(-dayCount) });
    expect((await getCountdown(api, id)).charge.total).toBe(expected);
  },
);

test("leaving the port ends the countdown and its charge", async ({ api, clock }) => {
  const { id } = await addShipmentWithTerms(api, { arrivedOn: getDate(-9) });
  await api.setPortExit({ id, leftPortOn: getDate(-1) });
  clock.moveToDay(20, TIME_ZONE);

  expect((await getCountdown(api, id)).charge.total).toBe("171.00");
  expect(await api.listPortCountdowns({})).toEqual([]);
});

test("receiving the goods ends the countdown", async ({ api }) => {
  const { id, importId } = await addShipment(api, { typedEta: getDate(-2) });
  await receiveAll(api, importId);
  expect(await getCountdown(api, id)).toBeNull();
});

test.for([{ typedEta: getDate(-5) }, { arrivedOn: getDate() }])(
  "a container with %o cannot have left yesterday",
  async (fields, { api }) => {
    const { id } = await addShipment(api, fields);
    await expect(api.setPortExit({ id, leftPortOn: getDate(-1) })).rejects.toMatchObject({
      fields: { leftPortOn: { code: "date_before_arrival" } },
    });
  },
);

test("the terms of the last container of the same mode are proposed", async ({ api }) => {
  await addShipmentWithTerms(api, { arrivedOn: getDate(-40) });
  const groupage = await addShipment(api, { mode: "groupage", arrivedOn: getDate(-10) });
  await api.setPortTerms({ id: groupage.id, freeDays: 3, dailyCharge: "20" });
  const { id } = await addShipment(api, { typedEta: getDate(5) });

  expect(await getCountdown(api, id)).toMatchObject({
    freeTime: { freeDays: 7, isProposed: true },
    charge: { dailyCharge: "85.50", isProposed: true },
  });
});

test("the balance is the total less payments and credits", async ({ api }) => {
  const { id, importId } = await addShipment(api, { typedEta: getDate(5) });
  await addSupplierPayment(api, importId, "30");
  await addSupplierCredit(api, importId, "4.25");
  expect((await getCountdown(api, id)).orders).toMatchObject([{ balance: "65.75" }]);
});

test("an arrival does not pass for a telex release", async ({ api }) => {
  const { id, importId } = await addShipment(api, { typedEta: getDate() });
  await api.setImportStage({ id: importId, status: "arrived" });
  expect((await getCountdown(api, id)).orders).toMatchObject([{ telexReleasedOn: null }]);

  await api.correctImportStage({ id: importId, status: "telex_released", reachedOn: getDate() });
  expect((await getCountdown(api, id)).orders).toMatchObject([{ telexReleasedOn: getDate() }]);
});

test("a member without rights types the free days, and the hidden charge stays", async ({
  server,
  company,
  api,
}) => {
  const { id } = await addShipmentWithTerms(api, { typedEta: getDate(5) });
  const member = await server.addMember(company, []);
  await member.api.setPortTerms({ id, freeDays: 10, dailyCharge: HIDDEN });

  expect(await getCountdown(member.api, id)).toMatchObject({
    freeTime: { freeDays: 10 },
    charge: HIDDEN,
    orders: [{ balance: HIDDEN }],
  });
  expect((await getCountdown(api, id)).charge.dailyCharge).toBe("85.50");
});

test("the alert's email lists the open steps", async ({ server, company, api }) => {
  const { id } = await addShipmentWithTerms(api, { typedEta: getDate(5) });
  await api.setPortPapers({ id, hasPapers: true });
  await api.runDailyChecks({});
  await server.drainJobs();

  expect(server.inbox.listMails(company.email).at(-1).html).toContain(
    "To do: balance, telex release, haulier. Estimated last free day:",
  );
});
