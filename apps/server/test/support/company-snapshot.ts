import type { TestServer } from "./test-server";

/** Every row of every table that belongs to the company, except the keys of refused writes. */
export async function snapshotCompany(server: TestServer, companyId: string) {
  const tables = await server.query("select tablename from pg_tables where schemaname = 'public'");
  const selects = tables.map(
    ({ tablename }) =>
      `select '${tablename} ' || t::text as row from ${tablename} t
       where company_id = $1 and to_jsonb(t) ->> 'refused_attempt' is null`,
  );
  const rows = await server.query(`${selects.join(" union all ")} order by 1`, [companyId]);
  return rows.map(({ row }) => row);
}
