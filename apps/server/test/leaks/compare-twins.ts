// Two companies are seeded alike, except for the secrets that a viewer may not read. If the viewer
// gets the same responses from both, then no figure, sort order, filter, file, email or error text
// gives those secrets away. An endpoint joins through its sample request in test/samples.
import { endpoints } from "@iom/core/contract/api";
import { isWrite } from "@iom/core/contract/endpoint";
import { RIGHTS } from "@iom/core/permissions";
import { expect } from "vitest";
import {
  LINK_ENDPOINT_NAMES,
  MEMBER_ENDPOINT_NAMES,
  prepareSampleRequest,
} from "../samples/sample-requests";
import { test as apiTest } from "../support/api-test";
import { overrideMugPrice, seedSecrets } from "./seed-secrets";
import { readMailText, readResponseText } from "./readable-text";
import { listInputVariants, listRecords, retargetInput } from "./request-variants";
import {
  ALL_CLEARANCES,
  findSecrets,
  listMemberClearances,
  selectSecrets,
  type Clearance,
} from "./secrets";

const ACTION_RIGHTS = ["sell", "stock"];
const READ_RIGHTS = RIGHTS.filter((right) => !ACTION_RIGHTS.includes(right));
export const READ_RIGHT_SETS = listSubsets(READ_RIGHTS);

const SCOPED_NAMES = [...LINK_ENDPOINT_NAMES, ...MEMBER_ENDPOINT_NAMES];
export const READ_NAMES = SCOPED_NAMES.filter((name) => !isWrite(endpoints[name]));
const WRITE_NAMES = SCOPED_NAMES.filter((name) => isWrite(endpoints[name]));

export const test = apiTest.extend({
  samples: [
    async ({ server }, provide) => {
      const company = await server.createCompany();
      const inputsByName = new Map();
      for (const name of SCOPED_NAMES) {
        inputsByName.set(name, await prepareSampleRequest(name, company.api, { server, company }));
      }
      await provide({ inputsByName, records: await listRecords(server, company.id) });
    },
    { scope: "file" },
  ],
});

function listSubsets(items: readonly string[]): string[][] {
  return items.reduce(
    (subsets, item) => subsets.flatMap((subset) => [subset, [...subset, item]]),
    [[]],
  );
}

export async function createSeededCompany(server, clearances: Clearance[]) {
  const company = await server.createCompany();
  const tokens = await seedSecrets(company.api, selectSecrets(clearances));
  await server.drainJobs();
  return { ...company, tokens, records: await listRecords(server, company.id) };
}

/** The text of each response that `viewers` get from the endpoints `names`. */
export async function collectResponses(samples, company, viewers, names: string[]) {
  const responses = [];
  for (const name of names) {
    for (const { label, api, token, sendsVariants } of viewers) {
      const sample = samples.inputsByName.get(name);
      const variants = sendsVariants ? listInputVariants(name, sample) : [sample];
      const inputs = variants.flatMap((input) =>
        retargetInput(input, samples.records, company.records),
      );
      const callEndpoint = async (input) => ({
        source: `${name} as ${label}`,
        text: await readResponseText(api[name]({ ...input, token })),
      });
      if (isWrite(endpoints[name])) {
        for (const input of inputs) responses.push(await callEndpoint(input));
      } else {
        responses.push(...(await Promise.all(inputs.map(callEndpoint))));
      }
    }
  }
  return responses;
}

/** Everything that reaches the viewers of a new company, or anyone but its owner by email. */
async function collectOutputs({ server, samples }, clearances: Clearance[], createViewers) {
  await server.drainJobs();
  const earlierMailCount = server.inbox.mails.length;
  const company = await createSeededCompany(server, clearances);
  const viewers = await createViewers(company);
  const reads = await collectResponses(samples, company, viewers, READ_NAMES);
  await overrideMugPrice(company.api);
  const writes = await collectResponses(samples, company, viewers, WRITE_NAMES);

  await server.drainJobs();
  const mails = server.inbox.mails
    .slice(earlierMailCount)
    .filter(({ to, subject }) => to !== company.email && !subject.includes("sign-in code"));
  const mailTexts: string[] = await Promise.all(mails.map(readMailText));
  return [...reads, ...writes, ...mailTexts.toSorted().map((text) => ({ source: "email", text }))];
}

export async function expectNoLeak(fixtures, clearances: Clearance[], createViewers) {
  const outputs = await collectOutputs(fixtures, ALL_CLEARANCES, createViewers);
  const twinOutputs = await collectOutputs(fixtures, clearances, createViewers);

  const missingClearances = ALL_CLEARANCES.filter((clearance) => !clearances.includes(clearance));
  for (const [index, { source, text }] of outputs.entries()) {
    expect.soft(findSecrets(text, missingClearances), source).toEqual([]);
    expect.soft(twinOutputs[index]?.text, source).toBe(text);
    expect.soft(text, source).not.toContain('"code": "internal"');
  }
  expect(twinOutputs).toHaveLength(outputs.length);
}

/** Checks a member with `readRights` under each set of the rights that allow actions. */
export function expectNoLeakToMembers({ server, samples }, readRights: string[]) {
  return expectNoLeak({ server, samples }, listMemberClearances(readRights), async (company) => {
    const members = [];
    for (const actionRights of listSubsets(ACTION_RIGHTS)) {
      const rights = [...readRights, ...actionRights];
      members.push({
        label: JSON.stringify(rights),
        api: (await server.addMember(company, rights)).api,
        // This member reaches every endpoint that the others do.
        sendsVariants: actionRights.length === ACTION_RIGHTS.length,
      });
    }
    return members;
  });
}
