import { run } from "graphile-worker";
import { pino } from "pino";
import { expect, vi } from "vitest";
import { toJobLogger } from "../src/jobs/job-logger";
import { superviseRunner } from "../src/jobs/supervise-runner";
import { test } from "./support/api-test";

test("jobs still run after a runner's first poll has failed", async ({ server }) => {
  const logger = pino({ level: "silent" });
  const probe = vi.fn();
  const failures: Error[] = [];
  // The first poll registers the task names in this table.
  const alterTasks = (change: string) =>
    server.query(`alter table graphile_worker._private_tasks ${change}`);
  await alterTasks("add constraint refuse_probe check (identifier <> 'probe')");

  const stopRunner = await superviseRunner(async () => {
    const runner = await run({
      connectionString: server.pool.options.connectionString,
      logger: toJobLogger(logger),
      noHandleSignals: true,
      taskList: { probe },
      parsedCronItems: [],
    });
    runner.events.on("worker:getJob:error", ({ error }) => failures.push(error));
    return runner;
  }, logger);
  await vi.waitUntil(() => failures.length > 0, 60_000);
  await alterTasks("drop constraint refuse_probe");
  await server.query("select graphile_worker.add_job('probe')");
  await server.drainJobs();
  await stopRunner();

  expect(probe).toHaveBeenCalledOnce();
});
