import type { World } from "../world";
import { auditInvariants } from "./audit";
import { costInvariants } from "./costs";
import type { Invariants } from "./invariant";
import { salesInvariants } from "./sales";
import { serverInvariants } from "./servers";
import { stockInvariants } from "./stock";
import { writeInvariants } from "./writes";

export const invariants: Invariants = {
  ...writeInvariants,
  ...stockInvariants,
  ...costInvariants,
  ...salesInvariants,
  ...auditInvariants,
  ...serverInvariants,
};

/** The violations of a settled world, by the name of each invariant that fails. */
export async function findViolations(world: World) {
  const violationsByName = {};
  for (const [name, invariant] of Object.entries(invariants)) {
    const violations = await invariant(world);
    if (violations.length > 0) violationsByName[name] = violations;
  }
  return violationsByName;
}
