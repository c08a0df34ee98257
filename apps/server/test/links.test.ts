import { randomBytes, randomUUID } from "node:crypto";
import { endpoints } from "@iom/core/contract/api";
import { isWrite } from "@iom/core/contract/endpoint";
import { Saved } from "@iom/core/contract/fields";
import { ByToken } from "@iom/core/contract/links";
import { compileRestrictedMapper } from "@iom/core/contract/restricted";
import { describe, expect } from "vitest";
import { z } from "zod";
import { createDatabase } from "../src/db/database";
import { insertRecord } from "../src/db/records";
import { createEndpointRunner } from "../src/http/endpoint-runner";
import { LINK_ENDPOINT_NAMES, prepareSampleRequest } from "./samples/sample-requests";
import { test } from "./support/api-test";
import { addStore } from "./support/builders";
import { snapshotCompany } from "./support/company-snapshot";
import { addCatalogueLink } from "./support/stock-builders";

const INVALID = { code: "link_invalid" };

describe.for(LINK_ENDPOINT_NAMES)("%s", (name) => {
  const prepareInput = (server, company) =>
    prepareSampleRequest(name, company.api, { server, company });

  test("refuses an unknown token, even from a member", async ({ server, company, api }) => {
    const input = await prepareInput(server, company);
    const token = randomBytes(16).toString("hex");
    await expect(api[name]({ ...input, token })).rejects.toMatchObject(INVALID);
  });

  test.for(["revoked_at", "expires_at"])(
    "refuses a link past its %s",
    async (column, { server, company }) => {
      const input = await prepareInput(server, company);
      await server.query(`update links set ${column} = $2 where token = $1`, [
        input.token,
        server.clock.now(),
      ]);
      await expect(server.createVisitor()[name](input)).rejects.toMatchObject(INVALID);
    },
  );

  test("reaches no record of another company", async ({ server, company }) => {
    const { token } = await prepareInput(server, await server.createCompany({ name: "Other" }));
    const input = await prepareInput(server, company);
    const before = await snapshotCompany(server, company.id);

    const outcome = await server
      .createVisitor()
      [name]({ ...input, token })
      .catch((error) => error.code);

    expect(await snapshotCompany(server, company.id)).toEqual(before);
    expect(outcome).not.toBe("internal");
    expect(outcome).not.toEqual(await server.createVisitor()[name](input));
  });

  test("keeps its token out of the server's log and the audit log", async ({ server, company }) => {
    const input = await prepareInput(server, company);
    await server.createVisitor()[name](input);

    const auditEntries = await server.query("select * from audit_entries");
    expect(server.logLines.join()).toContain("/api/portals/[token]");
    expect(server.logLines.join() + JSON.stringify(auditEntries)).not.toContain(input.token);
  });

  test("declares no cost, margin or supplier", () => {
    const { output } = endpoints[name];
    const schema = JSON.stringify(z.toJSONSchema(output, { unrepresentable: "any" }));
    expect(schema).not.toMatch(/cost|margin|markup|supplier/i);
    expect(compileRestrictedMapper(output)).toBeNull();
  });

  if (isWrite(endpoints[name])) return;

  test("changes nothing", async ({ server, company }) => {
    const input = await prepareInput(server, company);
    const before = await snapshotCompany(server, company.id);
    await server.createVisitor()[name](input);
    expect(await snapshotCompany(server, company.id)).toEqual(before);
  });
});

test("each link has its own token of 32 characters", async ({ api }) => {
  const [first, second] = [await addCatalogueLink(api), await addCatalogueLink(api)];
  expect(first.token).toMatch(/^[0-9a-f]{32}$/);
  expect(second.token).not.toBe(first.token);
});

test("revoking a link leaves the others valid", async ({ api }) => {
  const [revoked, kept] = [await addCatalogueLink(api), await addCatalogueLink(api)];
  await api.revokeLink({ id: revoked.id });

  await expect(api.getPortal({ token: revoked.token })).rejects.toMatchObject(INVALID);
  expect(await api.getPortal({ token: kept.token })).toMatchObject({ companyName: "Test Imports" });
  expect(await api.listCatalogueLinks({})).toMatchObject([{ id: kept.id }]);
});

test("an endpoint refuses a link of another kind", async ({ server, api }) => {
  const { token } = await addCatalogueLink(api);
  await server.query("update links set kind = 'store', store_id = $2 where token = $1", [
    token,
    await addStore(api),
  ]);
  await expect(api.getCatalogue({ token })).rejects.toMatchObject(INVALID);
});

test("a repeated write through a link runs once, audited under the link", async ({
  server,
  api,
}) => {
  const link = await addCatalogueLink(api);
  const endpoint = {
    method: "POST",
    access: { linkKinds: ["catalogue"] },
    input: ByToken,
    output: Saved,
  };
  const runEndpoint = createEndpointRunner(endpoint, (ctx) =>
    insertRecord(ctx, "priceLists", { name: "From a link" }),
  );
  const context = {
    services: { database: createDatabase(server.pool), ports: server, settings: {} },
    request: { headers: { "idempotency-key": randomUUID() }, params: link, query: {} },
  };

  const saved = await runEndpoint(context);

  expect(await runEndpoint(context)).toEqual(saved);
  expect(
    await server.query(
      "select actor, user_id from audit_entries where after->>'name' = 'From a link'",
    ),
  ).toEqual([{ actor: `catalogue link ${link.id}`, user_id: null }]);
});
