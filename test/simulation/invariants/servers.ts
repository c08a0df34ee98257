import type { World } from "../world";
import type { Invariants } from "./invariant";

function listLogs({ cluster }: World, message: string) {
  return cluster.servers.flatMap((server) => server.logs).filter((log) => log.msg === message);
}

export const serverInvariants: Invariants = {
  // An injected fault gives a 503, so any 500 is a defect, such as a deadlock.
  "no request fails with a 500": (world) => listLogs(world, "request failed"),

  "no server exits unless it is killed": ({ cluster }) =>
    cluster.servers.flatMap((server) => server.crashes),

  "queued mail is delivered or logged"(world) {
    const failedJobIds = listLogs(world, "job failed on its last attempt").map((log) => log.jobId);
    const deliveries = world.cluster.inbox.mails.map(({ to, subject }) => ({ to, subject }));
    return world.query(
      `select recipient, subject from simulation.queued_mails where array_position($1, job_id) is null
       except all
       select * from json_to_recordset($2) delivery ("to" text, subject text)`,
      [failedJobIds, JSON.stringify(deliveries)],
    );
  },
};
