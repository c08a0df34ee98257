import { expect, onTestFinished, test } from "vitest";
import { actions } from "./actions/actions";
import { createCluster } from "./cluster/cluster";
import { faults } from "./faults";
import { Random } from "./random";
import { simulateCompany } from "./simulate-company";
import { Statistics } from "./statistics";
import { drawSteps } from "./steps";

function describeSteps(seed: string) {
  return drawSteps(new Random(seed), 1).map(({ name, random }) => `${name} ${random.drawUuid()}`);
}

test("a seed fixes the steps and their draws", () => {
  expect(describeSteps("1")).toEqual(describeSteps("1"));
  expect(describeSteps("1")).not.toEqual(describeSteps("2"));
});

test("the invariants hold while every action and every fault takes effect", async () => {
  const cluster = await createCluster();
  onTestFinished(() => cluster.stop());
  await cluster.start();
  const statistics = new Statistics();

  await simulateCompany(cluster, { seed: 1, companyNumber: 1 }, statistics);
  await simulateCompany(cluster, { seed: 1, companyNumber: 2 }, statistics);

  expect(Object.keys(actions).filter((name) => !statistics.actions[name]?.accepted)).toEqual([]);
  expect(Object.keys(faults).filter((name) => !statistics.faults[name])).toEqual([]);
});
