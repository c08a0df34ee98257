import pg from "pg";
import { vi } from "vitest";

/** The statements that this process sends to PostgreSQL during `work`, apart from the job runner's. */
export async function countQueries(work: () => Promise<unknown>, pattern = /./): Promise<number> {
  const spy = vi.spyOn(pg.Client.prototype, "query");
  try {
    await work();
    const queries = spy.mock.calls.map(([query]) => JSON.stringify(query));
    return queries.filter((query) => pattern.test(query) && !query.includes("graphile_worker"))
      .length;
  } finally {
    spy.mockRestore();
  }
}
