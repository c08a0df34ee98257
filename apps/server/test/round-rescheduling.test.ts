import { expect } from "vitest";
import { test } from "./support/api-test";
import { getDate } from "./support/builders";
import { countQueries } from "./support/count-queries";
import { addDraftRound } from "./support/round-builders";

const FAR_DEPOT_PIN = { lat: 49.2, lng: 2.37 };

/** Drafts on successive days, with one stop more each day. */
async function addRounds(api, roundCount: number) {
  const ids = [];
  for (let stopCount = 1; stopCount <= roundCount; stopCount++) {
    const names = ["Alpha", "Bravo", "Charlie"].slice(0, stopCount);
    ids.push((await addDraftRound(api, names, getDate(stopCount))).id);
  }
  return ids;
}

test("moving the depot takes as many queries for three rounds as for one", async ({ server }) => {
  async function countMoveQueries(roundCount: number) {
    const { api } = await server.createCompany();
    await addRounds(api, roundCount);
    return countQueries(() => api.setPin(FAR_DEPOT_PIN));
  }

  expect(await countMoveQueries(3)).toBe(await countMoveQueries(1));
});

test("moving the depot gives each round the times that it would get alone", async ({ api }) => {
  const ids = await addRounds(api, 3);
  const getRounds = () => Promise.all(ids.map((id) => api.getRound({ id })));
  const getTimes = ({ returnsAt, stops }) => [...stops.map((stop) => stop.plannedEta), returnsAt];
  const initialTimes = (await getRounds()).map(getTimes);

  await api.setPin(FAR_DEPOT_PIN);
  const movedRounds = await getRounds();
  for (const { id, stops } of movedRounds) {
    await api.reorderStops({ id, storeIds: stops.map((stop) => stop.storeId) });
  }

  expect(movedRounds.map(getTimes)).not.toEqual(initialTimes);
  expect(movedRounds.map(getTimes)).toEqual((await getRounds()).map(getTimes));
});
