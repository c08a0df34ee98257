import type { RowChanges } from "../../db/records";

/** Few enough for the progress to move, and for other requests not to wait on their serialisation. */
export const ROWS_PER_BATCH = 2000;

export interface WriteStep {
  /** Its weight in the progress. A step without rows is skipped. */
  rowCount: number;
  writeRows(): Promise<void>;
}

export function buildStep<Row>(rows: Row[], save: (rows: Row[]) => Promise<void>): WriteStep {
  return { rowCount: rows.length, writeRows: () => save(rows) };
}

export function splitIntoSteps<Row>(
  rows: Row[],
  save: (rows: Row[]) => Promise<void>,
): WriteStep[] {
  const steps = [];
  for (let start = 0; start < rows.length; start += ROWS_PER_BATCH) {
    steps.push(buildStep(rows.slice(start, start + ROWS_PER_BATCH), save));
  }
  return steps;
}

/** The updates are one step, so that what depends on several of them is recomputed once. */
export function listChangeSteps<Row>(
  changes: RowChanges<Row>,
  save: (changes: RowChanges<Row>) => Promise<void>,
): WriteStep[] {
  return [
    buildStep(changes.updated, (updated) => save({ created: [], updated })),
    ...splitIntoSteps(changes.created, (created) => save({ created, updated: [] })),
  ];
}
