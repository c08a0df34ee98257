import { expect, test } from "vitest";
import { createDatabaseBefore } from "./support/earlier-database";

test("an owner keeps their session, last active when they signed in", async () => {
  const { pool, applyMigration } = await createDatabaseBefore("0008_team.sql");
  await pool.query(`
    insert into users (email, role, language, joined_at) values ('ana@example.com', 'owner', 'en', now());
    insert into internal.sessions (token_hash, email, created_at, expires_at)
    values ('hash', 'ana@example.com', '2026-03-01T10:00Z', '2026-05-30T10:00Z');
  `);

  await applyMigration();

  const { rows } = await pool.query(
    "select role, last_active_at from internal.sessions join users using (email)",
  );
  expect(rows).toEqual([{ role: "owner", last_active_at: new Date("2026-03-01T10:00Z") }]);
});
