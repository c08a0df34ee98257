import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { actions } from "../actions/actions";
import { buildUploadBytes } from "../device";
import type { World } from "../world";
import type { Invariants } from "./invariant";

function listAccepted({ settledWrites }: World) {
  return settledWrites.filter((write) => !write.refusal);
}

async function loadCommittedKeys({ query }: World) {
  const rows = await query("select id from idempotency_keys where refused_attempt is null");
  return new Set(rows.map((row) => row.id));
}

export const writeInvariants: Invariants = {
  "nothing stays in an outbox, or vanishes from it"({ devices, submittedIds, settledWrites }) {
    const settledIds = new Set(settledWrites.map((write) => write.id));
    const storedEntries = devices.flatMap((device) => [...device.storage.values()]);
    return [...storedEntries, ...submittedIds.filter((id) => !settledIds.has(id))];
  },

  "no write is parked for an outage": ({ settledWrites }) =>
    settledWrites.filter((write) => write.refusal?.code === "internal"),

  async "an accepted write is committed"(world) {
    const committedKeys = await loadCommittedKeys(world);
    return listAccepted(world).filter((write) => !committedKeys.has(write.id));
  },

  async "a refused write has no effect"(world) {
    const committedKeys = await loadCommittedKeys(world);
    return world.settledWrites.filter((write) => write.refusal && committedKeys.has(write.id));
  },

  // xmin is the transaction that wrote a row. A key has one, so a second effect would match none.
  "every change comes from the one transaction of a write": ({ query, lastSeedingSeq }) =>
    query(
      `select actor, action, entity, entity_id from audit_entries
       where seq > $1 and xmin::text not in (
         select xmin::text from idempotency_keys where refused_attempt is null
       )`,
      [lastSeedingSeq],
    ),

  async "an accepted write inserts its record once"(world) {
    const rows = await world.query(`
      select entity || '/' || coalesce(after ->> 'note', entity_id::text) as key, count(*)::int
      from audit_entries where action = 'create' group by key`);
    const insertCounts = new Map(rows.map(({ key, count }) => [key, count]));
    return listAccepted(world).filter(({ endpointName, input }) => {
      const table = actions[endpointName].insertsInto;
      return table && insertCounts.get(`${table}/${String(input.note ?? input.id)}`) !== 1;
    });
  },

  async "an accepted write's files are stored whole"(world) {
    const directory = join(world.cluster.filesDirectory, world.company.id);
    const files = await world.query("select id, sha256 from files");
    const damagedUploads = [];
    for (const upload of listAccepted(world).flatMap((write) => write.uploads)) {
      const file = files.find(({ id }) => id === upload.key);
      const bytes = file && (await readFile(join(directory, file.sha256)).catch(() => null));
      if (!bytes?.equals(buildUploadBytes(upload.key))) damagedUploads.push(upload);
    }
    return damagedUploads;
  },
};
