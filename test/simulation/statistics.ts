/** What took effect in a run. */
export class Statistics {
  stepCount = 0;
  readonly actions: Record<string, { accepted: number; refused: number }> = {};
  readonly refusals: Record<string, number> = {};
  readonly faults: Record<string, number> = {};

  countRequest(actionName: string, refusalCode?: string) {
    this.actions[actionName] ??= { accepted: 0, refused: 0 };
    this.actions[actionName][refusalCode ? "refused" : "accepted"]++;
    if (refusalCode) this.refusals[refusalCode] = (this.refusals[refusalCode] ?? 0) + 1;
  }

  countFault(faultName: string) {
    this.faults[faultName] = (this.faults[faultName] ?? 0) + 1;
  }

  printTables() {
    for (const counts of [this.actions, this.refusals, this.faults]) {
      const rows = Object.entries(counts).sort(([a], [b]) => a.localeCompare(b));
      console.table(Object.fromEntries(rows));
    }
  }
}
