import type { CostSheet, CostSheetLine } from "@iom/core/contract/costs";
import { roundParts } from "@iom/core/money/allocate";
import { sumIfKnown, type Decimal, type DecimalString } from "@iom/core/money/decimal";
import { omitHidden, type Hidden } from "@iom/core/permissions";
import type { CostType } from "@iom/core/rules/cost-sharing";

export type CostKind = "goods" | CostType;

export type CostFigure = DecimalString | Hidden | null;

type CostPart = Exclude<CostSheetLine["parts"], Hidden>[number];

/** A figure of the cost sheet: some of its lines, and one kind of cost or all of them. */
export interface CostSelection {
  title: string;
  lines: readonly CostSheetLine[];
  kind?: CostKind;
}

/** Null when a term is unknown or hidden. */
export function sumFigures(figures: readonly CostFigure[]): Decimal | null {
  return sumIfKnown(figures.map((figure) => omitHidden(figure) ?? null));
}

export function listParts(lines: readonly CostSheetLine[]): CostPart[] {
  return lines.flatMap((line) => omitHidden(line.parts) ?? []);
}

export function sumKind(lines: readonly CostSheetLine[], kind: CostKind): Decimal | null {
  if (kind === "goods") return sumFigures(lines.map((line) => line.goods));
  const parts = listParts(lines).filter((part) => part.type === kind);
  return sumFigures(parts.map((part) => part.amount));
}

export function listKinds(sheet: CostSheet): CostKind[] {
  return ["goods", ...sheet.sharesByType.map(({ type }) => type)];
}

/** Each kind's part of the total, adding up to 100. Empty while the total is unknown. */
export function computeKindPercents(sheet: CostSheet): Map<CostKind, Decimal> {
  const total = sumFigures([sheet.total]);
  const percents = new Map<CostKind, Decimal>();
  for (const kind of listKinds(sheet)) {
    const amount = sumKind(sheet.lines, kind);
    if (amount && total?.gt(0)) percents.set(kind, amount.times(100).div(total));
  }
  return roundParts(percents, 1);
}
