import { ENDPOINT_NAMES, endpoints } from "@iom/core/contract/api";
import { isLinkAccess, isWrite } from "@iom/core/contract/endpoint";
import { AppError } from "@iom/core/errors";
import { afterAll, afterEach, beforeAll, expect, test } from "vitest";
import { checkProperty, FUZZ_OPTIONS } from "../../../../packages/core/test/support/damage";
import { listRecords, retargetInput } from "../leaks/request-variants";
import { prepareSampleRequest } from "../samples/sample-requests";
import { sessionSamples } from "../samples/sessions";
import { snapshotCompany } from "../support/company-snapshot";
import { listIds } from "../support/map-values";
import { startTestServer, type TestCompany, type TestServer } from "../support/test-server";
import { damageInput } from "./damage-input";
import { addExtremeRecords, buildOverflowingLines } from "./extreme-records";
import { damageRequest, describeRequest, encodeRequest, sendRawRequest } from "./raw-requests";

const RUN_COUNT = 2;
/** Samples share a company, until it is large enough to make its snapshots slow. */
const SAMPLES_PER_COMPANY = 70;

const READ_NAMES = ENDPOINT_NAMES.filter((name) => !isWrite(endpoints[name]));
const WRITE_NAMES = ENDPOINT_NAMES.filter((name) => isWrite(endpoints[name]));

let server: TestServer;
const companies: (TestCompany & { sampleCount: number; damagedIds: string[] })[] = [];
const readSamples = new Map();

beforeAll(async () => {
  server = await startTestServer();
  await addCompany();
});

afterEach(async () => {
  await server.drainJobs();
  expect(server.errorLogs.splice(0)).toEqual([]);
});

afterAll(() => server.stop());

async function addCompany() {
  companies.push({ ...(await server.createCompany()), sampleCount: 0, damagedIds: [] });
}

async function prepareInLatestCompany(name: string) {
  const company = companies.at(-1);
  const context = { server, company };
  company.sampleCount++;
  if (name in sessionSamples) {
    const person = await server.signIn();
    return { company, headers: person.headers, input: await sessionSamples[name](person, context) };
  }
  const input = await prepareSampleRequest(name, company.api, context);
  return { company, headers: company.headers, input };
}

async function prepareSample(name: string) {
  if (companies.at(-1).sampleCount >= SAMPLES_PER_COMPANY) await addCompany();
  try {
    return await prepareInLatestCompany(name);
  } catch (error) {
    // An earlier write, such as a change of time zone, can rightly make a sample's steps refused.
    if (!(error instanceof AppError) || error.status >= 500) throw error;
    await addCompany();
    return prepareInLatestCompany(name);
  }
}

async function getReadSample(name: string) {
  if (!readSamples.has(name)) {
    const sample = await prepareSample(name);
    readSamples.set(name, { ...sample, records: await listRecords(server, sample.company.id) });
  }
  return readSamples.get(name);
}

async function prepareWriteSample(name: string) {
  const sample = await prepareSample(name);
  await server.drainJobs();
  return { ...sample, snapshot: await snapshotCompany(server, sample.company.id) };
}

function buildDamagedRequest(name: string, input, pick) {
  const endpoint = endpoints[name];
  const isMalformed = pick([true, false, false, false, false]);
  if (isMalformed) return damageRequest(encodeRequest(endpoint, input), pick);
  return encodeRequest(endpoint, damageInput(endpoint.input, input, pick));
}

async function expectHandled(headers: object, request) {
  const outcome = await sendRawRequest(server, headers, request);
  expect.soft(outcome, describeRequest(request)).toMatch(/^(accepted|refused)$/);
  return outcome;
}

/** The sample of the read `name`, aimed at each of `records` and at each link that may call it. */
async function listReadInputs(name: string, records, links) {
  const sample = await getReadSample(name);
  const inputs = retargetInput(sample.input, sample.records, records);
  const { access } = endpoints[name];
  if (!isLinkAccess(access)) return inputs;
  return links
    .filter(({ kind }) => access.linkKinds.includes(kind))
    .flatMap(({ token }) => inputs.map((linkInput) => ({ ...linkInput, token })));
}

/** Returns the names of the reads that accepted at least one request. */
async function expectReadable({ id, headers, damagedIds }) {
  const records = (await listRecords(server, id)).filter((row) => damagedIds.includes(row.id));
  const links = await server.query(
    `select distinct on (kind) kind, token from links
     where company_id = $1 and revoked_at is null order by kind, created_at desc`,
    [id],
  );
  const acceptedNames = [];
  for (const name of READ_NAMES) {
    const inputs = await listReadInputs(name, records, links);
    const requests = inputs.map((input) => encodeRequest(endpoints[name], input));
    const outcomes = await Promise.all(requests.map((request) => expectHandled(headers, request)));
    if (outcomes.includes("accepted")) acceptedNames.push(name);
  }
  return acceptedNames;
}

test.for(READ_NAMES)("%s accepts or refuses a damaged request", FUZZ_OPTIONS, async (name) => {
  const { headers, input } = await getReadSample(name);
  await checkProperty(name, RUN_COUNT, (pick) =>
    expectHandled(headers, buildDamagedRequest(name, input, pick)),
  );
});

test.for(WRITE_NAMES)("%s accepts a damaged request or writes nothing", FUZZ_OPTIONS, (name) => {
  let sample;
  return checkProperty(name, RUN_COUNT, async (pick) => {
    sample ??= await prepareWriteSample(name);
    const { company, headers, input, snapshot } = sample;
    const request = buildDamagedRequest(name, input, pick);

    if ((await expectHandled(headers, request)) === "accepted") {
      company.damagedIds.push(company.id, ...listIds(input));
      sample = undefined;
    } else {
      expect(await snapshotCompany(server, company.id), describeRequest(request)).toEqual(snapshot);
    }
  });
});

test.for(WRITE_NAMES.filter((name) => "lines" in endpoints[name].input.shape))(
  "%s accepts or refuses lines whose sum overflows",
  async (name) => {
    const { company, headers, input } = await prepareSample(name);
    const lines = buildOverflowingLines(input.lines?.[0]);
    await expectHandled(headers, encodeRequest(endpoints[name], { ...input, lines }));
    company.damagedIds.push(...listIds(input));
  },
);

test("reads, PDFs and exports work after the accepted writes above", FUZZ_OPTIONS, async () => {
  const damagedCompanies = companies.filter(({ damagedIds }) => damagedIds.length > 0);
  expect(damagedCompanies).not.toEqual([]);
  for (const company of damagedCompanies) await expectReadable(company);
});

test("reads, PDFs and exports work with every figure at its limit", FUZZ_OPTIONS, async () => {
  const company = await server.createCompany();
  const damagedIds = await addExtremeRecords(company.api);
  expect(await expectReadable({ ...company, damagedIds })).toEqual(
    expect.arrayContaining(["getImport", "getOrder", "getPickList", "downloadSalesDoc"]),
  );
});
