import getPort from "get-port";
import pg from "pg";
import { expect } from "vitest";
import { connectApi } from "../../../dev/api-session";
import { isOutage } from "../src/http/outages";
import { test } from "./support/api-test";
import { addSupplier } from "./support/builders";
import { startHttpStub } from "./support/http-stub";

test.for(["immediate", "deferred"])(
  "a connection lost in a trigger (%s) is reported as unreachable",
  async (timing, { server, api, onTestFinished }) => {
    await server.query(`
      create function drop_connection() returns trigger language plpgsql security definer as
        'begin perform pg_terminate_backend(pg_backend_pid()), pg_sleep(1); return null; end';
      create constraint trigger drop_connection after insert on suppliers initially ${timing}
        for each row execute function drop_connection()`);
    onTestFinished(() => server.query("drop function drop_connection cascade"));

    await expect(addSupplier(api)).rejects.toMatchObject({ code: "unreachable" });
  },
);

test("a database that refuses connections is an outage", async () => {
  const client = new pg.Client({ host: "127.0.0.1", port: await getPort() });
  expect(await client.connect().catch(isOutage)).toBe(true);
});

test("a faulty query is not an outage", async ({ server }) => {
  expect(await server.query("select 1 / 0").catch(isOutage)).toBe(false);
});

test("a gateway's JSON error is reported as unreachable", async ({ onTestFinished }) => {
  const gateway = await startHttpStub(() => ({ status: 502, body: { error: "down" } }));
  onTestFinished(gateway.stop);
  const api = connectApi(gateway.url);

  await expect(addSupplier(api)).rejects.toMatchObject({ code: "unreachable" });
});
