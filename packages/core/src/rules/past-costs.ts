import type { CalendarDate } from "../dates";
import { toMoneyString, type Currency } from "../money/currency";
import { sumDecimals, type Decimal, type DecimalString } from "../money/decimal";
import { inferContainerSize, type ContainerSize } from "./container-sizes";
import type { CostType } from "./cost-sharing";

/** A container that has arrived, with every volume known and no estimate among its bills. */
export interface PastContainer {
  arrivedOn: CalendarDate;
  /** False for groupage, whose bills pay for a part of a container. */
  isWhole: boolean;
  volumeM3: Decimal;
  /** In base currency. */
  costs: readonly { type: CostType; amount: Decimal }[];
}

/** An average in base currency, with the containers that it comes from. */
export interface PastCost {
  amount: DecimalString;
  containerCount: number;
  from: CalendarDate;
  to: CalendarDate;
}

/** Null where no past container has such a bill. */
export interface PastCosts {
  freightPerM3: PastCost | null;
  /** Every bill but freight and customs. */
  feesPerM3: PastCost | null;
  /** For goods without a duty rate only: with one, it would count customs twice. */
  customsPerM3: PastCost | null;
  /** The freight and fees of one whole container. */
  containerCosts: Record<ContainerSize, PastCost | null>;
}

const FEE_TYPES: readonly CostType[] = ["forwarder", "bank_fee", "other"];

function sumCosts(containers: readonly PastContainer[], types: readonly CostType[]): Decimal {
  const costs = containers.flatMap((container) => container.costs);
  return sumDecimals(costs.filter(({ type }) => types.includes(type)).map(({ amount }) => amount));
}

function filterBilled(containers: readonly PastContainer[], type: CostType): PastContainer[] {
  return containers.filter(({ costs }) => costs.some((cost) => cost.type === type));
}

export function computePastCosts(
  containers: readonly PastContainer[],
  currency: Currency,
): PastCosts {
  function computeAverage(
    sample: readonly PastContainer[],
    types: readonly CostType[],
    unit: "m3" | "container",
  ): PastCost | null {
    const [from, ...laterDates] = sample.map((container) => container.arrivedOn).sort();
    if (!from) return null;
    const volumeM3 = sumDecimals(sample.map((container) => container.volumeM3));
    const amount = sumCosts(sample, types).div(unit === "m3" ? volumeM3 : sample.length);
    const to = laterDates.at(-1) ?? from;
    return { amount: toMoneyString(amount, currency), containerCount: sample.length, from, to };
  }

  // A container whose freight or customs the supplier paid says nothing of their price.
  const withFreight = filterBilled(containers, "freight");

  function computeContainerCost(size: ContainerSize): PastCost | null {
    const sample = withFreight.filter(
      ({ isWhole, volumeM3 }) => isWhole && inferContainerSize(volumeM3) === size,
    );
    return computeAverage(sample, ["freight", ...FEE_TYPES], "container");
  }

  return {
    freightPerM3: computeAverage(withFreight, ["freight"], "m3"),
    feesPerM3: computeAverage(containers, FEE_TYPES, "m3"),
    customsPerM3: computeAverage(filterBilled(containers, "customs"), ["customs"], "m3"),
    containerCosts: {
      ft20: computeContainerCost("ft20"),
      ft40: computeContainerCost("ft40"),
      ft40HighCube: computeContainerCost("ft40HighCube"),
    },
  };
}
