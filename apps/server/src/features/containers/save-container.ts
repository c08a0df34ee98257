import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { assertNotFuture, type Context } from "../../context";
import { insertRecord, updateVersioned } from "../../db/records";
import { lockCosts } from "../costs/cost-lock";
import { assignContainer } from "../imports/assign-container";
import { markImportsArrived } from "../imports/mark-imports-arrived";
import { queueVesselTracking } from "../tracking/track-vessels";
import { recordEtas } from "./record-etas";

type VoyageFields = Pick<InputOf<"createContainer">, "id" | "typedEta" | "arrivedOn" | "vesselImo">;

async function applyVoyage(
  ctx: Context,
  { id, typedEta, arrivedOn, vesselImo }: VoyageFields,
): Promise<void> {
  assertNotFuture(ctx, arrivedOn, "arrivedOn");
  await recordEtas(ctx, "typed", [{ containerId: id, eta: typedEta }]);
  if (arrivedOn) await markImportsArrived(ctx, id);
  else if (vesselImo) await queueVesselTracking(ctx, [id]);
}

export async function createContainer(
  ctx: Context,
  { importId, typedEta, ...container }: InputOf<"createContainer">,
): Promise<Saved> {
  const saved = await insertRecord(ctx, "containers", container);
  if (importId) await assignContainer(ctx, { id: importId, containerId: saved.id });
  await applyVoyage(ctx, { ...container, typedEta });
  return saved;
}

export async function updateContainer(
  ctx: Context,
  { typedEta, ...container }: InputOf<"updateContainer">,
): Promise<Saved> {
  // Receiving locks an import and then its containers, which is the opposite order.
  await lockCosts(ctx);
  const saved = await updateVersioned(ctx, "containers", container);
  await applyVoyage(ctx, { ...container, typedEta });
  return saved;
}
