import { endpoints } from "@iom/core/contract/api";
import { isWrite } from "@iom/core/contract/endpoint";
import pg from "pg";
import type { OutboxEntry } from "../../apps/client/src/data/outbox-entry";
import type { Cluster } from "./cluster/cluster";
import { drainJobs } from "./cluster/job-queue";
import { Device } from "./device";
import { Network } from "./network";
import type { Random } from "./random";
import { seedCompany } from "./seed-company";
import type { Statistics } from "./statistics";

export type World = Awaited<ReturnType<typeof createWorld>>;

/** A new company, its people's devices, and the record of what those devices were told. */
export async function createWorld(cluster: Cluster, random: Random, statistics: Statistics) {
  const company = await seedCompany(cluster, random);
  const submittedIds: string[] = [];
  const settledWrites: OutboxEntry[] = [];
  const pool = new pg.Pool({
    connectionString: cluster.databaseUrl,
    max: 2,
    options: `-c role=iom_app -c app.company_id=${company.id} -c jit=off`,
  });

  /** Sees this company's rows only, and bypasses the proxy. */
  async function query(text: string, values?: unknown[]) {
    return (await pool.query(text, values)).rows;
  }

  function createDevice(headers = {}) {
    const network = new Network(cluster.servers, headers, random.createChild(random.drawUuid()));
    return new Device(network, (entry) => {
      settledWrites.push(entry);
      statistics.countRequest(entry.endpointName, entry.refusal?.code);
    });
  }

  const devicesByRole = {
    // A phone and a computer each.
    member: company.memberHeaders.flatMap((headers) => [
      createDevice(headers),
      createDevice(headers),
    ]),
    store: company.stores.map(() => createDevice()),
    picker: [createDevice()],
    driver: [createDevice(), createDevice()],
  };
  const devices = Object.values(devicesByRole).flat();
  const [{ seq: lastSeedingSeq }] = await query("select max(seq) as seq from audit_entries");

  return {
    cluster,
    company,
    devices,
    devicesByRole,
    lastSeedingSeq,
    submittedIds,
    settledWrites,
    pool,
    query,

    /** A write goes through the outbox. A read is sent once. */
    async sendRequest(device: Device, request: Omit<OutboxEntry, "createdAt">) {
      const { id, endpointName, input } = request;
      if (isWrite(endpoints[endpointName])) {
        submittedIds.push(id);
        await device.submitWrite(request);
      } else {
        const [reply] = await Promise.allSettled([device.network.api[endpointName](input)]);
        statistics.countRequest(endpointName, reply.reason?.code);
      }
    },

    /** Ends the faults, and waits for every request and job. The invariants report what is stuck. */
    async settle() {
      cluster.proxy.cancelCuts();
      await Promise.all(devices.map((device) => device.drainOutbox()));
      await drainJobs(cluster.pool);
    },

    async close() {
      for (const device of devices) device.close();
      await pool.end();
      await cluster.clearHistory();
    },
  };
}
