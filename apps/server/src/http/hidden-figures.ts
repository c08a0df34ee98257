import type { Endpoint } from "@iom/core/contract/endpoint";
import { compileRestrictedMapper } from "@iom/core/contract/restricted";
import { hasPermissions, HIDDEN, isHidden } from "@iom/core/permissions";
import { assertPermissions, type Actor } from "../context";

export interface FigureGuard {
  /** Nobody can write a figure that they may not read: they send HIDDEN to leave it as it is. */
  assertWritable(actor: Actor, input: unknown): void;
  hideFigures(actor: Actor, output: unknown): unknown;
}

export function createFigureGuard(endpoint: Endpoint): FigureGuard {
  const mapInput = compileRestrictedMapper(endpoint.input);
  const mapOutput = compileRestrictedMapper(endpoint.output);
  return {
    assertWritable(actor, input) {
      mapInput?.(input, (value, required) => {
        if (!isHidden(value)) assertPermissions(actor, required);
      });
    },
    hideFigures(actor, output) {
      if (!mapOutput) return output;
      return mapOutput(output, (value, required) =>
        hasPermissions(actor.permissions, required) ? value : HIDDEN,
      );
    },
  };
}
