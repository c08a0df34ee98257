/** Where a bill is entered: on a container, or on an import whatever its containers. */
export type CostOwner =
  { containerId: string; importId: null } | { containerId: null; importId: string };
