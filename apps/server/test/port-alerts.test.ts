import { expect } from "vitest";
import { test } from "./support/api-test";
import { addContainer, getDate, TIME_ZONE } from "./support/builders";

const NUMBER = "MSKU1234565";

function addDueContainer(api, dayCount, fields = {}) {
  return addContainer(api, [], { number: NUMBER, typedEta: getDate(dayCount), ...fields });
}

async function moveEta(api, id, dayCount) {
  const { version } = await api.getContainer({ id });
  await api.updateContainer({ id, version, number: NUMBER, typedEta: getDate(dayCount) });
}

async function listAlertMails(server, email) {
  await server.drainJobs();
  return server.inbox.listMails(email).filter((mail) => mail.subject.includes(NUMBER));
}

async function countNewAlerts(api) {
  return (await api.runDailyChecks({})).alertCount;
}

test.for([
  [16, 0],
  [15, 1],
])("an ETA %i days away gives %i alerts", async ([dayCount, expected], { api }) => {
  await addDueContainer(api, dayCount);
  expect(await countNewAlerts(api)).toBe(expected);
});

test("the scheduled job, run by two servers at once, emails the owner once", async ({
  server,
  company,
  api,
}) => {
  const id = await addDueContainer(api, 15);
  await server.query(
    "select graphile_worker.add_job('schedule-daily-checks') from generate_series(1, 2)",
  );
  expect(await listAlertMails(server, company.email)).toMatchObject([
    {
      subject: expect.stringContaining("is due at port"),
      html: expect.stringContaining(`/containers/${id}`),
    },
  ]);
});

test("a day of downtime does not lose the alert", async ({ api, clock }) => {
  await addDueContainer(api, 16);
  await api.runDailyChecks({});
  clock.moveToDay(2, TIME_ZONE);
  expect(await countNewAlerts(api)).toBe(1);
});

test("a container that has arrived gives no alert", async ({ api }) => {
  await addDueContainer(api, 2, { arrivedOn: getDate() });
  expect(await countNewAlerts(api)).toBe(0);
});

test("members are not emailed", async ({ server, company, api }) => {
  const member = await server.addMember(company, ["costs"]);
  await addDueContainer(api, 10);
  await api.runDailyChecks({});
  expect(await listAlertMails(server, member.email)).toEqual([]);
});

test("an ETA past the announced date is announced as a delay", async ({ server, company, api }) => {
  const id = await addDueContainer(api, 10);
  await api.runDailyChecks({});
  await server.drainJobs();
  await moveEta(api, id, 13);
  await api.runDailyChecks({});

  const [, mail] = await listAlertMails(server, company.email);
  expect(mail.subject).toContain("is delayed");
  expect(await api.listPortAlerts({})).toMatchObject([
    { eta: getDate(13), previousEta: getDate(10) },
  ]);
});

test("a long delay is announced when the container is due again", async ({ api, clock }) => {
  const id = await addDueContainer(api, 10);
  await api.runDailyChecks({});
  await moveEta(api, id, 20);
  expect(await countNewAlerts(api)).toBe(0);
  clock.moveToDay(6, TIME_ZONE);
  expect(await countNewAlerts(api)).toBe(1);
});

test("an ETA that moves earlier and back is not announced again", async ({ api }) => {
  const id = await addDueContainer(api, 10);
  await api.runDailyChecks({});
  for (const dayCount of [8, 10]) {
    await moveEta(api, id, dayCount);
    expect(await countNewAlerts(api)).toBe(0);
  }
});

test("a dismissed alert is no longer listed", async ({ api }) => {
  await addDueContainer(api, 10);
  await api.runDailyChecks({});
  const [{ id }] = await api.listPortAlerts({});
  await api.dismissPortAlert({ id });
  expect(await api.listPortAlerts({})).toEqual([]);
});
