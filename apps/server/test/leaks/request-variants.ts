import { endpoints } from "@iom/core/contract/api";
import { isWrite } from "@iom/core/contract/endpoint";
import { z } from "zod";
import { listIds, mapIds, mapLeaves } from "../support/map-values";
import type { TestServer } from "../support/test-server";
import { SEARCH_TERMS } from "./secrets";

/** A company's records in order of creation, which is the same in two companies seeded alike. */
export function listRecords(server: TestServer, companyId: string) {
  return server.query(
    `select entity as "table", entity_id as id from audit_entries
     where company_id = $1 and action = 'create' order by seq`,
    [companyId],
  );
}

/** Copies of `input` that cite each of `targetRecords` in place of a sample record of its table. */
export function retargetInput(input, sampleRecords, targetRecords) {
  const targetIdsBySampleId = new Map();
  for (const id of listIds(input)) {
    const table = sampleRecords.find((record) => record.id === id)?.table;
    const targetIds = targetRecords.filter((record) => record.table === table).map(({ id }) => id);
    targetIdsBySampleId.set(id, targetIds.length > 0 ? targetIds : [id]);
  }

  const copyCount = Math.max(1, ...[...targetIdsBySampleId.values()].map((ids) => ids.length));
  return Array.from({ length: copyCount }, (_, index) =>
    mapIds(input, (id) => {
      const targetIds = targetIdsBySampleId.get(id);
      return targetIds[index % targetIds.length];
    }),
  );
}

/** Each filter, sort key and format, and searches for secrets. */
function listReadVariants(name: string, input) {
  const { properties } = z.toJSONSchema(endpoints[name].input, {
    io: "input",
    unrepresentable: "any",
  });
  const changes = Object.entries(properties).flatMap(([key, property]) => {
    if (key === "currency") return [];
    const values = key === "search" ? SEARCH_TERMS : property.enum;
    return (values ?? []).map((value) => ({ [key]: value }));
  });
  return [input, ...changes.map((change) => ({ ...input, ...change }))];
}

/** Excessive amounts come first, since the refusal may quote a balance. */
function listWriteVariants(input) {
  const excessiveInput = mapLeaves(input, (value, key) => (key === "amount" ? "999999" : value));
  return JSON.stringify(excessiveInput) === JSON.stringify(input)
    ? [input]
    : [excessiveInput, input];
}

export function listInputVariants(name: string, input) {
  return isWrite(endpoints[name]) ? listWriteVariants(input) : listReadVariants(name, input);
}
