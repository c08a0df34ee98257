import { performAction } from "./actions/action";
import { actions } from "./actions/actions";
import { faults } from "./faults";
import type { Random } from "./random";
import type { Statistics } from "./statistics";
import type { World } from "./world";

const CONCURRENT_STEP_COUNT = 12;

export interface Step {
  /** Of an action or a fault. */
  name: string;
  random: Random;
}

/** One company's steps: every action and fault, as many times as its weight, shuffled. */
export function drawSteps(random: Random, companyNumber: number): Step[] {
  const dueFaults = Object.entries(faults).filter(
    ([, { companyInterval = 1 }]) => (companyNumber - 1) % companyInterval === 0,
  );
  const names = [...Object.entries(actions), ...dueFaults].flatMap(([name, { weight }]) =>
    Array(weight).fill(name),
  );
  return random
    .shuffleItems(names)
    .map((name, index) => ({ name, random: random.createChild(index) }));
}

/** Starts `steps` in order, several at a time. An action with nothing to act on is not counted. */
export async function runSteps(world: World, steps: readonly Step[], statistics: Statistics) {
  const remainingSteps = steps.values();
  let exclusiveFaults: Promise<unknown> = Promise.resolve();

  async function injectFault({ name, random }: Step) {
    const fault = faults[name];
    const inject = () => fault.inject(world, random, () => statistics.countFault(name));
    if (!fault.isExclusive) return inject();
    exclusiveFaults = exclusiveFaults.then(inject);
    return exclusiveFaults;
  }

  async function runWorker() {
    for (const step of remainingSteps) {
      const { name, random } = step;
      if (name in faults) await injectFault(step);
      else if (!(await performAction(world, name, actions[name], random))) continue;
      statistics.stepCount++;
    }
  }

  // Every worker ends before an error is thrown, so that none restarts a server after the cleanup.
  const workers = Array.from({ length: CONCURRENT_STEP_COUNT }, runWorker);
  await Promise.allSettled(workers);
  await Promise.all(workers);
}
