import { getTranslator } from "@iom/core/locales/translator";
import { expect } from "@playwright/test";
import pg from "pg";
import { addContainer, addFile, PDF_BYTES } from "../../apps/server/test/support/builders";
import { startHttpStub } from "../../apps/server/test/support/http-stub";
import { addSubmittedOrder } from "../../apps/server/test/support/order-builders";
import { addStopOrders, planRound } from "../../apps/server/test/support/round-builders";
import { startS3Stub } from "../../apps/server/test/support/s3-stub";
import { COMPANY_FIELDS, createEmail } from "../../apps/server/test/support/test-server";
import { startOsrmStub } from "../../connectors/test/support/osrm-stub";
import { QONTO_CREDENTIALS, startQontoStub } from "../../connectors/test/support/qonto-stub";
import { VESSELFINDER_KEY, VOYAGE } from "../../connectors/test/support/vesselfinder-stub";
import { connectApi, openSession } from "../../dev/api-session";
import { setSessionCookie } from "./support/browser-test";
import { runMainJob } from "./support/main-job-steps";
import { test } from "./support/production-test";

const t = getTranslator("en");
const CREDENTIALS_KEY = "5e".repeat(32);

async function createCompany(url: string, inbox) {
  const session = await openSession(url, inbox, createEmail());
  await session.api.createCompany(COMPANY_FIELDS);
  return session;
}

test("the production build does the main job on an empty database", async ({
  startServer,
  inbox,
  page,
}) => {
  const { url } = await startServer();
  await runMainJob(page, { url, inbox }, "en");
});

test("pages and API responses carry the security headers", async ({ startServer }) => {
  const { url } = await startServer();
  for (const path of ["/", "/imports", "/api/health", "/api/suppliers"]) {
    const response = await fetch(url + path, { headers: { accept: "text/html" } });
    expect(Object.fromEntries(response.headers)).toMatchObject({
      "content-security-policy": expect.stringMatching(
        /default-src 'self'.+frame-ancestors 'none'/,
      ),
      "strict-transport-security": expect.stringContaining("max-age="),
      "referrer-policy": "no-referrer",
      "x-content-type-options": "nosniff",
    });
  }
});

test("a port in use stops the start with one line", async ({ startServer }) => {
  const { url } = await startServer();
  await expect(startServer({ PORT: new URL(url).port })).rejects.toThrow(
    /code 1: Cannot listen \(.*EADDRINUSE.*\)\. Check HOST and PORT\.\n$/,
  );
});

test("two servers started together share sessions, files and live updates", async ({
  startServer,
  inbox,
  page,
}) => {
  const s3 = await startS3Stub();
  const settings = {
    FILES_DIRECTORY: "",
    S3_BUCKET_URL: s3.settings.bucketUrl,
    S3_REGION: s3.settings.region,
    S3_ACCESS_KEY_ID: s3.settings.accessKeyId,
    S3_SECRET_ACCESS_KEY: s3.settings.secretAccessKey,
  };
  const [first, second] = await Promise.all([startServer(settings), startServer(settings)]);
  const { api, token, headers } = await createCompany(first.url, inbox);

  const file = await connectApi(second.url, headers).downloadFile({ key: await addFile(api) });
  expect(file.bytes).toEqual(PDF_BYTES);

  await setSessionCookie(page.context(), second, token);
  await Promise.all([page.waitForResponse(/\/api\/orders\?/), page.goto(`${second.url}/orders`)]);
  const { storeId } = await addSubmittedOrder(api);
  await expect(page.getByText((await api.getStore({ id: storeId })).name)).toBeVisible();
  s3.stop();
});

test("SIGTERM lets a request and a job in flight finish", async ({
  startServer,
  inbox,
  databaseUrl,
}) => {
  const osrm = await startOsrmStub();
  const qonto = await startQontoStub();
  const server = await startServer({ OSRM_URL: osrm.url, QONTO_URL: qonto.url, CREDENTIALS_KEY });
  const { api } = await createCompany(server.url, inbox);
  await addStopOrders(api);

  const resumeOsrm = osrm.pause();
  const resumeQonto = qonto.pause();
  await api.connectBank({ credentials: QONTO_CREDENTIALS });
  const planning = planRound(api);
  await expect.poll(() => [osrm.requests.length, qonto.requests.length]).toEqual([1, 1]);

  const exitCode = server.stop();
  await expect.poll(() => server.readLog()).toContain('"msg":"stopping"');
  // A service manager signals the whole group, so the server gets the signal a second time.
  process.kill(server.pid, "SIGTERM");
  resumeOsrm();
  await expect(planning).resolves.toHaveProperty("id");
  resumeQonto();
  expect(await exitCode).toBe(0);

  const pool = new pg.Pool({ connectionString: databaseUrl });
  const { rows } = await pool.query(`
    select status, exists (select from graphile_worker.jobs where locked_at is not null) as has_locked_job
    from bank_connections
  `);
  await pool.end();
  expect(rows).toEqual([{ status: "synced", has_locked_job: false }]);
  osrm.stop();
  qonto.stop();
});

test("each connector's outage shows on its screen, and logs no key", async ({
  startServer,
  inbox,
  page,
}) => {
  const outage = await startHttpStub(() => ({ status: 503 }));
  const server = await startServer({
    OSRM_URL: outage.url,
    QONTO_URL: outage.url,
    VESSELFINDER_URL: outage.url,
    VESSELFINDER_KEY,
    CREDENTIALS_KEY,
    LOG_LEVEL: "debug",
  });
  const { api, token } = await createCompany(server.url, inbox);
  await api.connectBank({ credentials: QONTO_CREDENTIALS });
  const containerId = await addContainer(api, [], VOYAGE);
  await addStopOrders(api);
  const round = await planRound(api);

  await setSessionCookie(page.context(), server, token);
  for (const [path, text] of [
    [`/containers/${containerId}`, t("tracking.unavailable")],
    [`/rounds/${round.id}`, t("rounds.timing.routing_failed")],
    ["/bank", t("bank.connection.status.unavailable")],
  ]) {
    await page.goto(server.url + path);
    await expect(page.getByText(text)).toBeVisible();
  }

  const log = await server.readLog();
  for (const name of ["OSRM", "Qonto", "VesselFinder"]) {
    expect(log).toContain(`${name} answered with status 503`);
  }
  for (const secret of [VESSELFINDER_KEY, QONTO_CREDENTIALS.secretKey, CREDENTIALS_KEY, token]) {
    expect(log).not.toContain(secret);
  }
  outage.stop();
});
