import { LINK_KINDS } from "@iom/core/links";
import { expect } from "vitest";
import { connectApi } from "../../../../dev/api-session";
import {
  collectResponses,
  createSeededCompany,
  expectNoLeak,
  READ_NAMES,
  test,
} from "./compare-twins";
import { ALL_CLEARANCES, findSecrets, selectSecrets } from "./secrets";

test("the owner reads every seeded secret", async ({ server, samples }) => {
  const company = await createSeededCompany(server, ALL_CLEARANCES);
  const responses = await collectResponses(samples, company, [company], READ_NAMES);

  const text = responses.map((response) => response.text).join();
  expect(findSecrets(text, ALL_CLEARANCES)).toEqual(Object.values(selectSecrets(ALL_CLEARANCES)));
});

test("no link reveals a cost, a payment or a supplier", async ({ server, samples }) => {
  await expectNoLeak({ server, samples }, [], ({ tokens }) =>
    LINK_KINDS.map((kind) => ({
      label: `${kind} link`,
      api: connectApi(server.url, { authorization: `Bearer ${tokens[kind]}` }),
      token: tokens[kind],
    })),
  );
});
