import { parseArgs } from "node:util";
import { z } from "zod";
import { createCluster } from "./cluster/cluster";
import { simulateCompany } from "./simulate-company";
import { Statistics } from "./statistics";

const { values } = parseArgs({
  options: {
    seed: { type: "string", default: "1" },
    steps: { type: "string", default: "10000" },
    company: { type: "string", default: "1" },
  },
});
const { seed, steps, company } = z.record(z.string(), z.coerce.number().int().min(0)).parse(values);

// The run ends with the company under way, so that it is checked and cleaned up.
const interruption = new AbortController();
process.once("SIGINT", () => interruption.abort());

const statistics = new Statistics();
const cluster = await createCluster();
try {
  await cluster.start();
  for (let companyNumber = company; statistics.stepCount < steps; companyNumber++) {
    await simulateCompany(cluster, { seed, companyNumber }, statistics);
    const seconds = Math.round(process.uptime());
    console.log(`company ${companyNumber} passed: ${statistics.stepCount} steps in ${seconds} s`);
    if (interruption.signal.aborted) break;
  }
} finally {
  statistics.printTables();
  await cluster.stop();
}
