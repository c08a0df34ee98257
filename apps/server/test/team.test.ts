import { RIGHTS } from "@iom/core/permissions";
import { expect } from "vitest";
import { test } from "./support/api-test";
import { raceBehindLock } from "./support/race";

const DEMOTION = { version: 1, role: "member", rights: [] } as const;

async function getMemberId(api) {
  return (await api.getSession({})).member.id;
}

test("a change of rights applies to the member's next request", async ({
  server,
  company,
  api,
}) => {
  const member = await server.addMember(company, ["cash"]);
  await expect(member.api.listBankAccounts({})).resolves.toEqual([]);

  await api.updateMember({ id: member.id, ...DEMOTION });

  await expect(member.api.listBankAccounts({})).rejects.toMatchObject({ code: "forbidden" });
});

test("a member with every right reads the team but cannot change it", async ({
  server,
  company,
}) => {
  const { api } = await server.addMember(company, [...RIGHTS]);

  expect((await api.getTeam({})).members).toMatchObject([{ role: "owner" }, { role: "member" }]);
  for (const name of [
    "inviteMember",
    "resendInvitation",
    "cancelInvitation",
    "updateMember",
    "removeMember",
  ]) {
    await expect(api[name]({}), name).rejects.toMatchObject({ code: "forbidden" });
  }
});

test("removing a member ends their access at once", async ({ server, company, api }) => {
  const member = await server.addMember(company, []);

  await api.removeMember({ id: member.id });

  await expect(member.api.listProducts({})).rejects.toMatchObject({ code: "forbidden" });
});

test("a removed member can be invited again, with other rights", async ({
  server,
  company,
  api,
}) => {
  const member = await server.addMember(company, ["cash"]);
  await api.removeMember({ id: member.id });

  await server.inviteMember(company, { email: member.email, rights: ["stock"] });
  await member.api.acceptInvitation({ companyId: company.id, language: "en" });

  expect(await member.api.getSession({})).toMatchObject({ member: { permissions: ["stock"] } });
});

test("a member can leave", async ({ server, company, api }) => {
  const member = await server.addMember(company, []);

  await member.api.leaveCompany({ companyId: company.id });

  expect((await api.getTeam({})).members).toMatchObject([{ email: company.email }]);
});

test.for(["updateMember", "removeMember", "leaveCompany"])(
  "%s refuses to drop the last owner, even while another is invited",
  async (name, { server, company, api }) => {
    await server.inviteMember(company, { role: "owner" });
    const input = { id: await getMemberId(api), companyId: company.id, ...DEMOTION };

    await expect(api[name](input)).rejects.toMatchObject({ code: "last_owner" });

    expect((await api.getTeam({})).members).toMatchObject([{ role: "owner" }]);
  },
);

test("two owners who drop each other at once leave one owner", async ({ server, company, api }) => {
  const firstId = await getMemberId(api);
  const second = await server.addMember(company, [], "owner");

  const outcomes = await raceBehindLock(server, "lock table users in share mode", [
    () => api.removeMember({ id: second.id }),
    () => second.api.updateMember({ id: firstId, ...DEMOTION }),
  ]);

  expect(outcomes).toMatchObject([{ status: "fulfilled" }, { reason: { code: "last_owner" } }]);
  expect((await api.getTeam({})).members).toMatchObject([{ id: firstId, role: "owner" }]);
});
