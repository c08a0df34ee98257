import { expect, onTestFinished } from "vitest";
import { test } from "./support/api-test";
import { createEmail } from "./support/test-server";

/** An email of four attempts at most, as a server leaves it when killed during `attempt`. */
async function addAbandonedMail(server, attempt: number) {
  const mail = { to: createEmail(), subject: "Order confirmed", text: "Thank you" };
  await server.query(`
    select graphile_worker.add_job('send-mail', '${JSON.stringify(mail)}', max_attempts => 4);
    update graphile_worker._private_jobs
    set attempts = ${attempt}, locked_by = 'killed', locked_at = now() - interval '11 minutes'
    where payload ->> 'to' = '${mail.to}'`);
  return mail.to;
}

async function recoverJobs(server) {
  await server.query("select graphile_worker.add_job('recover-jobs')");
  await server.drainJobs();
}

test("an email that a killed server had locked is sent", async ({ server }) => {
  const address = await addAbandonedMail(server, 1);
  await recoverJobs(server);
  expect(server.inbox.listMails(address)).toHaveLength(1);
});

test("an email whose last attempt was interrupted is logged", async ({ server }) => {
  await addAbandonedMail(server, 4);
  await recoverJobs(server);
  expect(server.errorLogs).toContainEqual(
    expect.objectContaining({ job: "send-mail", attempts: 4 }),
  );
});

test("jobs still run after a connection was lost while one was being completed", async ({
  server,
}) => {
  await server.query(`
    create function drop_connection() returns trigger language plpgsql as
      'begin perform pg_terminate_backend(pg_backend_pid()), pg_sleep(1); return null; end';
    create trigger drop_connection after delete on graphile_worker._private_jobs
      execute function drop_connection();
    select graphile_worker.add_job('purge-expired')`);
  // The job stays locked, and another test's `drainJobs` would wait for it.
  onTestFinished(() => server.query("delete from graphile_worker._private_jobs"));
  await expect
    .poll(() => server.logLines.join(), { timeout: 20_000 })
    .toContain("Failed to complete jobs");
  await server.query("drop function drop_connection cascade");

  const { email } = await server.signIn();

  expect(server.inbox.listMails(email)).toHaveLength(1);
});
