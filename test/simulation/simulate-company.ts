import { inspect } from "node:util";
import type { Cluster } from "./cluster/cluster";
import { findViolations } from "./invariants/invariants";
import { Random } from "./random";
import type { Statistics } from "./statistics";
import { drawSteps, runSteps } from "./steps";
import { createWorld, type World } from "./world";

const CHECKPOINTS_PER_COMPANY = 2;

async function assertInvariants(world: World) {
  const violations = await findViolations(world);
  if (Object.keys(violations).length === 0) return;
  throw new Error(`invariants failed: ${inspect(violations, { depth: 6, maxArrayLength: 5 })}`);
}

/** A company's draws depend on `seed` and `companyNumber` alone, so it can be replayed by itself. */
export async function simulateCompany(
  cluster: Cluster,
  { seed, companyNumber }: { seed: number; companyNumber: number },
  statistics: Statistics,
) {
  const random = new Random(`${seed}/${companyNumber}`);
  const steps = drawSteps(random.createChild("steps"), companyNumber);
  const batchSize = Math.ceil(steps.length / CHECKPOINTS_PER_COMPANY);
  const world = await createWorld(cluster, random.createChild("world"), statistics);
  try {
    while (steps.length > 0) {
      await runSteps(world, steps.splice(0, batchSize), statistics);
      await world.settle();
      await assertInvariants(world);
    }
  } catch (cause) {
    const command = `npm run simulate -- --seed ${seed} --company ${companyNumber} --steps 1`;
    throw new Error(`failed after ${statistics.stepCount} steps. Replay: ${command}`, { cause });
  } finally {
    await world.close();
  }
}
