import { toDecimal, type DecimalSource } from "../money/decimal";

/** Smallest first. */
export const CONTAINER_SIZES = ["ft20", "ft40", "ft40HighCube"] as const;

export type ContainerSize = (typeof CONTAINER_SIZES)[number];

interface ContainerCapacity {
  internalM3: number;
  /** What cartons fill in practice. */
  usableM3: number;
  payloadKg: number;
}

export const CONTAINER_CAPACITIES: Record<ContainerSize, ContainerCapacity> = {
  ft20: { internalM3: 33, usableM3: 28, payloadKg: 28_000 },
  ft40: { internalM3: 67, usableM3: 58, payloadKg: 26_500 },
  ft40HighCube: { internalM3: 76, usableM3: 68, payloadKg: 26_500 },
};

/** The smallest size that a shipped load can have travelled in. Null when none holds it. */
export function inferContainerSize(volumeM3: DecimalSource): ContainerSize | null {
  const volume = toDecimal(volumeM3);
  return CONTAINER_SIZES.find((size) => volume.lte(CONTAINER_CAPACITIES[size].internalM3)) ?? null;
}
