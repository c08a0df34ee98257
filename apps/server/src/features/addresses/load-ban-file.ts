import { sql } from "kysely";
import { acquireLock } from "../../db/advisory-lock";
import type { Database } from "../../db/database";
import { enqueueJob } from "../../jobs/job";
import { readBanFile, type BanAddress } from "./read-ban-file";
import { refreshPinsJob } from "./save-pins";

const BATCH_SIZE = 5000;

async function stageAddresses(db: Database, addresses: readonly BanAddress[]): Promise<void> {
  await sql`
    insert into staged_addresses
    select * from json_populate_recordset(null::staged_addresses, ${JSON.stringify(addresses)})
  `.execute(db);
}

async function replaceStreets(db: Database): Promise<void> {
  await sql`
    delete from reference.streets
    where commune_code = any(array(select distinct "communeCode" from staged_addresses))
  `.execute(db);
  await sql`
    insert into reference.streets
    select "communeCode", "postalCode", "townKey", "formerTownKey", "nameKey",
      array_agg(number), array_agg(suffix), array_agg(lat), array_agg(lng)
    from staged_addresses
    group by "communeCode", "postalCode", "townKey", "formerTownKey", "nameKey"
  `.execute(db);
}

/** Replaces the streets of the communes in the file, all or none. Returns the address count. */
export function loadBanFile(database: Database, path: string): Promise<number> {
  return database.transaction().execute(async (db) => {
    await acquireLock(db, "reference.streets");
    await sql`
      create temporary table staged_addresses (
        "communeCode" text, "postalCode" text, "townKey" text, "formerTownKey" text, "nameKey" text,
        number int, suffix text, lat real, lng real
      ) on commit drop
    `.execute(db);

    const batch: BanAddress[] = [];
    let addressCount = 0;
    for await (const address of readBanFile(path)) {
      addressCount++;
      if (batch.push(address) === BATCH_SIZE) await stageAddresses(db, batch.splice(0));
    }
    if (addressCount === 0) throw new Error("the file holds no address");
    await stageAddresses(db, batch);
    await replaceStreets(db);
    return addressCount;
  });
}

/** The server's job runner then geocodes every company's addresses again. */
export async function queuePinRefresh(database: Database): Promise<void> {
  await sql`analyze reference.streets`.execute(database);
  for (const { id } of await database.selectFrom("companies").select("id").execute()) {
    await enqueueJob(database, refreshPinsJob, { companyId: id });
  }
}
