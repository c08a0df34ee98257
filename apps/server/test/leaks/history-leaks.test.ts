// The method of compare-twins.ts, on what one sample request cannot reach: each event of each record.
import { RecordKind } from "@iom/core/contract/audit";
import { RIGHTS } from "@iom/core/permissions";
import { expect } from "vitest";
import { test } from "../support/api-test";
import { listAllChanges } from "../support/audit-readers";
import { seedSecrets } from "./seed-secrets";
import { readResponseText } from "./readable-text";
import { listRecords } from "./request-variants";
import { ALL_CLEARANCES, findSecrets, listMemberClearances, selectSecrets } from "./secrets";

async function readHistories(server, clearances, rights: string[]) {
  const company = await server.createCompany();
  await seedSecrets(company.api, selectSecrets(clearances));
  await server.drainJobs();
  const { api } = await server.addMember(company, rights);

  const texts = [];
  for (const { table: kind, id: recordId } of await listRecords(server, company.id)) {
    if (!RecordKind.options.includes(kind)) continue;
    texts.push(await readResponseText(api.listHistory({ kind, recordId })));
    texts.push(await readResponseText(listAllChanges(api, { kind, recordId })));
  }
  return texts.join("\n");
}

test.for(["purchasePrices", "costs", "cash"])(
  "no history tells a member without %s what needs it",
  async (missingRight, { server }) => {
    const rights = RIGHTS.filter((right) => right !== missingRight);
    const clearances = listMemberClearances(rights);
    const missingClearances = ALL_CLEARANCES.filter((name) => !clearances.includes(name));

    const text = await readHistories(server, ALL_CLEARANCES, rights);

    expect(text).not.toContain('"code": "internal"');
    expect(findSecrets(text, clearances)).not.toEqual([]);
    expect(findSecrets(text, missingClearances)).toEqual([]);
    expect(await readHistories(server, clearances, rights)).toBe(text);
  },
);
