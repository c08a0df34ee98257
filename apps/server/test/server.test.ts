import { spawnSync } from "node:child_process";
import { ENDPOINT_NAMES } from "@iom/core/contract/api";
import getPort from "get-port";
import { expect } from "vitest";
import { test } from "./support/api-test";
import { createEmptyDatabase, startExtraServer } from "./support/extra-server";
import { REQUIRED_SETTINGS } from "./support/required-settings";

function runMain(env: Record<string, string>) {
  return spawnSync(process.execPath, ["--import", "tsx", "apps/server/main.ts"], {
    env,
    encoding: "utf8",
  });
}

test("the health check answers", async ({ server }) => {
  const response = await fetch(`${server.url}/api/health`);
  expect(await response.json()).toEqual({ status: "ok", service: "import-order-management" });
});

test("the health check fails while the database is unreachable, then recovers", async ({
  server,
}) => {
  const databaseUrl = await createEmptyDatabase();
  const name = new URL(databaseUrl).pathname.slice(1);
  const { url } = await startExtraServer(server, databaseUrl);
  const getStatus = async () => (await fetch(`${url}/api/health`)).status;

  await server.query(`alter database ${name} allow_connections false`);
  await server.query(
    "select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1 and usename = current_user",
    [name],
  );
  expect(await getStatus()).toBe(503);
  await server.query(`alter database ${name} allow_connections true`);
  expect(await getStatus()).toBe(200);
});

test("the OpenAPI document describes every endpoint", async ({ server }) => {
  const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();
  const operations = Object.values(paths).flatMap((methods) => Object.values(methods));
  expect(new Set(operations.map((operation) => operation.operationId))).toEqual(
    new Set(ENDPOINT_NAMES),
  );
});

test("an unreachable database stops the server with one line that says what to do", async () => {
  const { status, stderr } = runMain({
    ...REQUIRED_SETTINGS,
    DATABASE_URL: `postgres://app@127.0.0.1:${await getPort()}/app`,
  });
  expect(status).toBe(1);
  expect(stderr).toMatch(
    /^Cannot connect to PostgreSQL \(.+\)\. Start it, or set DATABASE_URL .+\n$/,
  );
});

test("a missing setting is named", () => {
  const { DATABASE_URL: _omitted, ...settings } = REQUIRED_SETTINGS;

  expect(runMain(settings).stderr).toMatch(/^Invalid settings: DATABASE_URL is required/);
});
