import Big from "big.js";
import { sumIntegers } from "../collections";
import {
  maxDecimal,
  sumIfKnown,
  sumKnown,
  toDecimal,
  type Decimal,
  type DecimalString,
} from "../money/decimal";
import { CONTAINER_CAPACITIES, CONTAINER_SIZES, type ContainerSize } from "./container-sizes";

export interface Cargo {
  qty: number;
  volumeM3: Decimal;
  /** Of the lines whose weight is known, so a lower bound. */
  weightKg: Decimal;
  unweighedLineCount: number;
}

export interface ContainerFill {
  size: ContainerSize;
  containerCount: number;
  /** From 0 to 1, of all `containerCount` containers, by the limit that is reached first. */
  fraction: Decimal;
  isLimitedByWeight: boolean;
  /** The units that would still fit, in the same mix of products. */
  spareQty: number;
}

/** Freight and fees per unit, for a cargo that has its containers to itself. */
export interface FillSaving {
  unitCost: Decimal;
  unitCostWhenFull: Decimal;
  unitSaving: Decimal;
}

/** Null without lines, and while a line's volume is unknown. */
export function measureCargo(
  lines: readonly { qty: number; volumeM3: Decimal | null; weightKg: Decimal | null }[],
): Cargo | null {
  const volumeM3 = sumIfKnown(lines.map((line) => line.volumeM3));
  if (!volumeM3?.gt(0)) return null;
  return {
    qty: sumIntegers(lines.map((line) => line.qty)),
    volumeM3,
    weightKg: sumKnown(lines.map((line) => line.weightKg)),
    unweighedLineCount: lines.filter((line) => line.weightKg === null).length,
  };
}

export function computeContainerFill(cargo: Cargo, size: ContainerSize): ContainerFill {
  const { usableM3, payloadKg } = CONTAINER_CAPACITIES[size];
  const volumeRatio = cargo.volumeM3.div(usableM3);
  const weightRatio = cargo.weightKg.div(payloadKg);
  const isLimitedByWeight = weightRatio.gt(volumeRatio);
  const ratio = maxDecimal(volumeRatio, weightRatio);
  const containerCount = ratio.round(0, Big.roundUp).toNumber();

  // Not from `ratio`, whose rounding could lose a unit where the division is exact.
  const [load, limit] = isLimitedByWeight
    ? [cargo.weightKg, payloadKg]
    : [cargo.volumeM3, usableM3];
  const fullQty = toDecimal(cargo.qty).times(limit).times(containerCount).div(load);
  return {
    size,
    containerCount,
    fraction: ratio.div(containerCount),
    isLimitedByWeight,
    spareQty: fullQty.round(0, Big.roundDown).toNumber() - cargo.qty,
  };
}

/** The smallest size among those that need the fewest containers. */
export function findTightestFill(cargo: Cargo): ContainerFill {
  const fills = CONTAINER_SIZES.map((size) => computeContainerFill(cargo, size));
  return fills.reduce((best, fill) => (fill.containerCount < best.containerCount ? fill : best));
}

export function computeFillSaving(
  cargo: Cargo,
  fill: ContainerFill,
  containerCost: DecimalString,
): FillSaving {
  const cost = toDecimal(containerCost).times(fill.containerCount);
  const unitCost = cost.div(cargo.qty);
  const unitCostWhenFull = cost.div(cargo.qty + fill.spareQty);
  return { unitCost, unitCostWhenFull, unitSaving: unitCost.minus(unitCostWhenFull) };
}
