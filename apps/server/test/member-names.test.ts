import { expect } from "vitest";
import { test } from "./support/api-test";
import { toSentence } from "./support/audit-readers";
import { addProduct } from "./support/builders";

async function getLatestEvent(api) {
  return (await api.listActivity({ limit: 1 })).items[0];
}

test("a member without rights sets their own name only", async ({ server, company, api }) => {
  const member = await server.addMember(company, []);

  await member.api.setMemberName({ name: " Karim Benali " });

  expect((await api.getTeam({})).members).toMatchObject([{ name: null }, { name: "Karim Benali" }]);
  expect((await member.api.getSession({})).member.name).toBe("Karim Benali");
});

test("the activity log gives the author's name and email, for earlier events too", async ({
  api,
  company,
}) => {
  await addProduct(api);
  await api.setMemberName({ name: "Claire Morel" });

  const { items } = await api.listActivity({ kind: "products" });
  expect(items).toMatchObject([{ actor: `Claire Morel (${company.email})` }]);
});

test("the activity log falls back to the email once the name is cleared", async ({
  api,
  company,
}) => {
  await api.setMemberName({ name: "Claire Morel" });
  await api.setMemberName({ name: null });

  expect((await getLatestEvent(api)).actor).toBe(company.email);
});

test("a change of name is logged under the member's email", async ({ api, company }) => {
  await api.setMemberName({ name: "Claire Morel" });

  const event = await getLatestEvent(api);
  expect(toSentence(event)).toContain(company.email);
  expect(event.preview.fields).toMatchObject([{ label: "Name", after: "Claire Morel" }]);
});

test("the activity filter gives the email beside the name", async ({ api, company }) => {
  await api.setMemberName({ name: "Claire Morel" });

  const { actors } = await api.getActivityOptions({});
  expect(actors[0].label).toBe(`Claire Morel (${company.email})`);
});
