import { HOUR_MS } from "@iom/core/dates";
import { LIMITS } from "@iom/core/limits";
import { expect, onTestFinished, vi } from "vitest";
import { connectApi } from "../../../dev/api-session";
import { test } from "./support/api-test";
import { createEmptyDatabase, startExtraServer } from "./support/extra-server";
import { createEmail } from "./support/test-server";

test("servers that start together on an empty database all come up", async ({ server }) => {
  const databaseUrl = await createEmptyDatabase();
  const servers = await Promise.all([1, 2, 3].map(() => startExtraServer(server, databaseUrl)));
  for (const { url } of servers) expect((await fetch(`${url}/api/health`)).status).toBe(200);
});

test("a scheduled job runs on one server only", async ({ server }) => {
  const databaseUrl = await createEmptyDatabase();
  onTestFinished(() => void vi.useRealTimers());
  const previousHour = new Date(Date.now() - HOUR_MS).toISOString().slice(0, 13);
  vi.setSystemTime(`${previousHour}:06:59.900Z`);
  const servers = await Promise.all([1, 2].map(() => startExtraServer(server, databaseUrl)));
  // Under a frozen clock, each scheduler keeps reporting the time left until its next minute.
  const waitForSchedulers = (timeLeft: string) =>
    vi.waitUntil(
      () => servers.every(({ logLines }) => logLines.join().includes(`fired ${timeLeft}`)),
      20_000,
    );
  const listRuns = () =>
    servers
      .flatMap(({ logLines }) => logLines)
      .filter((line) => /Found task \d+ \(schedule-daily-checks\)/.test(line));

  await waitForSchedulers("0.100s");
  vi.setSystemTime(`${previousHour}:07:59.800Z`);
  await waitForSchedulers("0.200s");
  await vi.waitUntil(() => listRuns().length > 0, 20_000);
  await Promise.all(servers.map(({ stop }) => stop()));
  expect(listRuns()).toHaveLength(1);
});

test("two servers share the sign-in limit, and send each code once", async ({ server }) => {
  const { url } = await startExtraServer(server);
  const email = createEmail();
  const requests = Array.from({ length: LIMITS.signInCodesPerEmailPerHour }, () =>
    [server.url, url].map((baseUrl) => connectApi(baseUrl).requestSignInCode({ email })),
  );
  await Promise.allSettled(requests.flat());
  await server.drainJobs();
  expect(server.inbox.listMails(email)).toHaveLength(LIMITS.signInCodesPerEmailPerHour);
});

async function addNewerMigration(server) {
  await server.query("insert into migrations.kysely_migration values ('9999_newer', '2999-01-01')");
  onTestFinished(() =>
    server.query("delete from migrations.kysely_migration where name = '9999_newer'"),
  );
}

test("an older server refuses to start on a newer database", async ({ server }) => {
  await addNewerMigration(server);
  await expect(startExtraServer(server)).rejects.toThrow(
    "The database belongs to a newer release (it has the migration 9999_newer).",
  );
});

test("a running server turns unhealthy once another has migrated the database", async ({
  server,
}) => {
  await addNewerMigration(server);
  const response = await fetch(`${server.url}/api/health`);
  expect([response.status, await response.json()]).toEqual([503, { status: "database_newer" }]);
});
