import { randomUUID } from "node:crypto";
import { DAY_MS } from "@iom/core/dates";
import { LIMITS } from "@iom/core/limits";
import { expect } from "vitest";
import { test } from "./support/api-test";
import { createEmail } from "./support/test-server";

function inviteAddress(api, email = createEmail()) {
  return api.inviteMember({ id: randomUUID(), email, role: "member", rights: [], language: "en" });
}

function acceptInvitation(invitee, company) {
  return invitee.api.acceptInvitation({ companyId: company.id, language: "fr" });
}

test("the email names the inviter and the company, in the chosen language", async ({ server }) => {
  const company = await server.createCompany({ name: "Thé & <Cie>" });

  const { mail } = await server.inviteMember(company, { language: "fr" });

  expect(mail.subject).toBe(`${company.email} vous invite à rejoindre Thé & <Cie>`);
  expect(mail.html).toContain("Thé &amp; &lt;Cie&gt;");
  expect(mail.html).toContain('href="http://127.0.0.1"');
});

test("an invitation gives no access until it is accepted", async ({ server, company }) => {
  const { email } = await server.inviteMember(company, { rights: ["sell"] });

  const { api } = await server.signIn(email);

  expect((await api.getJoinOptions({})).invitations).toEqual([
    {
      companyId: company.id,
      companyName: "Test Imports",
      invitedBy: company.email,
      role: "member",
      rights: ["sell"],
    },
  ]);
  await expect(api.getCompany({})).rejects.toMatchObject({ code: "forbidden" });
});

test("accepting joins the company with the invitation's rights", async ({ server, company }) => {
  const { email } = await server.inviteMember(company, { rights: ["stock", "sell"] });
  const invitee = await server.signIn(email);

  await acceptInvitation(invitee, company);

  expect((await invitee.api.getSession({})).member).toMatchObject({
    language: "fr",
    permissions: ["sell", "stock"],
    company: { id: company.id },
  });
});

test("accepting twice has no second effect", async ({ server, company, api }) => {
  const member = await server.addMember(company, []);
  const team = await api.getTeam({});

  await acceptInvitation(member, company);

  expect(await api.getTeam({})).toEqual(team);
});

test("only the invited address can answer", async ({ server, company, api }) => {
  const { email } = await server.inviteMember(company);
  const stranger = await server.signIn();

  await stranger.api.declineInvitation({ companyId: company.id });

  await expect(acceptInvitation(stranger, company)).rejects.toMatchObject({
    code: "invitation_invalid",
  });
  expect((await api.getTeam({})).invitations).toMatchObject([{ email }]);
});

test("declining one invitation keeps the others", async ({ server, company, api }) => {
  const other = await server.createCompany();
  const { email } = await server.inviteMember(company);
  await server.inviteMember(other, { email });
  const invitee = await server.signIn(email);

  await invitee.api.declineInvitation({ companyId: company.id });

  expect((await api.getTeam({})).invitations).toEqual([]);
  expect(await invitee.api.getJoinOptions({})).toMatchObject({
    invitations: [{ companyId: other.id }],
  });
});

test("a cancelled invitation cannot be accepted", async ({ server, company, api }) => {
  const { id, email } = await server.inviteMember(company);

  await api.cancelInvitation({ id });

  await expect(acceptInvitation(await server.signIn(email), company)).rejects.toMatchObject({
    code: "invitation_invalid",
  });
});

test("an invitation expires, and resending renews it", async ({ server, company, api, clock }) => {
  const { id, email } = await server.inviteMember(company);
  const invitee = await server.signIn(email);
  clock.offsetMs = LIMITS.invitationDays * DAY_MS;
  expect((await api.getTeam({})).invitations).toMatchObject([{ isExpired: true }]);
  await expect(acceptInvitation(invitee, company)).rejects.toMatchObject({
    code: "invitation_invalid",
  });

  await api.resendInvitation({ id });

  await expect(acceptInvitation(invitee, company)).resolves.toBeNull();
});

test("a member of another company accepts after leaving it", async ({ server, company }) => {
  const other = await server.createCompany();
  const invitee = await server.addMember(other, []);
  await server.inviteMember(company, { email: invitee.email });
  await expect(acceptInvitation(invitee, company)).rejects.toMatchObject({
    code: "already_in_company",
  });

  await invitee.api.leaveCompany({ companyId: other.id });
  await acceptInvitation(invitee, company);

  expect(await invitee.api.getCompany({})).toMatchObject({ id: company.id });
});

test("the inviter cannot tell that an address is in another company", async ({ server, api }) => {
  await inviteAddress(api, (await server.createCompany()).email);
  await inviteAddress(api);

  const [first, second] = (await api.getTeam({})).invitations;

  const { id, email, expiresAt } = first;
  expect({ ...second, id, email, expiresAt }).toEqual(first);
});

test("an address is invited once, whatever its case", async ({ api }) => {
  await inviteAddress(api, "ana@example.com");

  await expect(inviteAddress(api, " Ana@Example.com ")).rejects.toMatchObject({
    fields: { email: { code: "already_in_team" } },
  });
});

test("concurrent invitations stop at the team's size limit", async ({ api }) => {
  const requests = Array.from({ length: LIMITS.teamSize }, () => inviteAddress(api));

  const outcomes = await Promise.allSettled(requests);

  expect(outcomes.filter(({ status }) => status === "rejected")).toMatchObject([
    { reason: { code: "team_full" } },
  ]);
});

test("cancelling does not reset an address's daily limit of emails", async ({ api, clock }) => {
  const email = createEmail();
  for (let count = 0; count < LIMITS.invitationMailsPerEmailPerDay; count++) {
    await api.cancelInvitation(await inviteAddress(api, email));
  }

  await expect(inviteAddress(api, email)).rejects.toMatchObject({ code: "too_many_invitations" });
  clock.offsetMs = DAY_MS;
  await expect(inviteAddress(api, email)).resolves.toHaveProperty("id");
});

test("a company has a daily limit of emails", async ({ server, company, api }) => {
  await server.query(
    "insert into invitation_mails (company_id, email) select $1, n from generate_series(2, $2) n",
    [company.id, LIMITS.invitationMailsPerCompanyPerDay],
  );
  await inviteAddress(api);

  await expect(inviteAddress(api)).rejects.toMatchObject({ code: "too_many_invitations" });
});
