import type pg from "pg";
import { waitUntil } from "../wait-until";

/** Copies each queued email to a table of the simulation, since a completed job leaves no row. */
export async function recordQueuedMail(pool: pg.Pool) {
  await pool.query(`
    create schema simulation;
    create table simulation.queued_mails (job_id text, recipient text, subject text);
    grant usage on schema simulation to iom_app;
    grant select on simulation.queued_mails to iom_app;

    create function simulation.record_mail() returns trigger language plpgsql as $$
    declare
      mail json := coalesce(new.payload -> 'mail', new.payload);
    begin
      insert into simulation.queued_mails
      select new.id, mail ->> 'to', mail ->> 'subject' where mail ->> 'subject' is not null;
      return null;
    end $$;

    create trigger record_mail after insert on graphile_worker._private_jobs
    for each row execute function simulation.record_mail();
  `);
}

/** Waits until no job is left, skipping the backoff delays and the timeout of abandoned locks. */
export function drainJobs(pool: pg.Pool) {
  return waitUntil(async () => {
    await pool.query(`
      update graphile_worker._private_jobs set run_at = now() where run_at > now();

      with abandoned as (
        update graphile_worker._private_jobs set locked_at = now() - interval '30 minutes'
        where now() - locked_at between interval '5 seconds' and interval '30 minutes'
        returning id
      )
      select graphile_worker.add_job('recover-jobs') from abandoned limit 1;

      select pg_notify('jobs:insert', '{"count":4}');
    `);
    const { rowCount } = await pool.query("select from graphile_worker.jobs");
    return rowCount === 0;
  });
}
