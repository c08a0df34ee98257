import { randomUUID } from "node:crypto";
import { ENDPOINT_NAMES, endpoints } from "@iom/core/contract/api";
import { isWrite } from "@iom/core/contract/endpoint";
import { expect } from "vitest";
import {
  LINK_ENDPOINT_NAMES,
  MEMBER_ENDPOINT_NAMES,
  prepareSampleRequest,
} from "./samples/sample-requests";
import { test } from "./support/api-test";
import { snapshotCompany } from "./support/company-snapshot";
import { listIds, mapIds } from "./support/map-values";

const READ_NAMES = MEMBER_ENDPOINT_NAMES.filter((name) => !isWrite(endpoints[name]));
const WRITE_NAMES = MEMBER_ENDPOINT_NAMES.filter((name) => isWrite(endpoints[name]));

function captureOutcome(request: Promise<unknown>) {
  return request.then(
    (output) => ({ output, errorCode: null }),
    (error) => ({ output: error.toJSON(), errorCode: error.code }),
  );
}

test.for(READ_NAMES)(
  "%s answers as if another company's records did not exist",
  async (name, { server, company }) => {
    const other = await server.createCompany();
    const input = await prepareSampleRequest(name, company.api, { server, company });
    const withUnknownIds = await captureOutcome(other.api[name](mapIds(input, () => randomUUID())));

    const laterInput = await prepareSampleRequest(name, company.api, { server, company });
    const withForeignIds = await captureOutcome(other.api[name](laterInput));

    expect(withForeignIds).toEqual(withUnknownIds);
    expect(withForeignIds.errorCode).not.toBe("internal");
    await expect(company.api[name](input)).resolves.toBeDefined();
  },
);

test.for(WRITE_NAMES)(
  "%s cannot change or cite another company's records",
  async (name, { server, company }) => {
    const other = await server.createCompany();
    const foreignInput = await prepareSampleRequest(name, company.api, { server, company });
    const prepareOwnInput = () => prepareSampleRequest(name, other.api, { server, company: other });
    await server.drainJobs();
    const before = await snapshotCompany(server, company.id);

    await expect(other.api[name](await prepareOwnInput())).resolves.toBeDefined();
    const outcomes = [await captureOutcome(other.api[name](foreignInput))];
    for (const [foreignIndex, foreignId] of listIds(foreignInput).entries()) {
      const sendWithId = async (replacement: string) => {
        const input = mapIds(await prepareOwnInput(), (id, index) =>
          index === foreignIndex ? replacement : id,
        );
        return captureOutcome(other.api[name](input));
      };
      const outcome = await sendWithId(foreignId);
      outcomes.push(outcome);
      if (before.join().includes(foreignId)) {
        expect(outcome.errorCode).toBe((await sendWithId(randomUUID())).errorCode);
      }
    }

    await server.drainJobs();
    expect(await snapshotCompany(server, company.id)).toEqual(before);
    expect(outcomes.map(({ errorCode }) => errorCode)).not.toContain("internal");
  },
);

test("only sessions, company creation and membership run outside a company's scope", () => {
  const scopedNames = [...MEMBER_ENDPOINT_NAMES, ...LINK_ENDPOINT_NAMES];
  const unscopedNames = ENDPOINT_NAMES.filter((name) => !scopedNames.includes(name));
  expect(unscopedNames).toEqual([
    "requestSignInCode",
    "signIn",
    "getSession",
    "signOut",
    "listDevices",
    "signOutDevice",
    "signOutOtherDevices",
    "createCompany",
    "getJoinOptions",
    "acceptInvitation",
    "declineInvitation",
    "leaveCompany",
  ]);
});

test("signing in, creating a company and signing out leave other companies unchanged", async ({
  server,
  company,
}) => {
  const before = await snapshotCompany(server, company.id);

  const other = await server.createCompany({ id: company.id, companyId: company.id });
  const session = await other.api.getSession({});
  await other.api.signOut({});

  expect(session.member?.company.id).not.toBe(company.id);
  expect(await snapshotCompany(server, company.id)).toEqual(before);
});

test("every member endpoint refuses a caller who is not signed in", async ({ server }) => {
  const visitor = server.createVisitor();
  for (const name of MEMBER_ENDPOINT_NAMES) {
    await expect(visitor[name]({}), name).rejects.toMatchObject({ code: "unauthenticated" });
  }
});

test("every member endpoint refuses a caller who has no company", async ({ server }) => {
  const { api } = await server.signIn();
  for (const name of MEMBER_ENDPOINT_NAMES) {
    await expect(api[name]({}), name).rejects.toMatchObject({ code: "forbidden" });
  }
});
