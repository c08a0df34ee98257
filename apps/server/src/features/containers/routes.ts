import type { containerEndpoints } from "@iom/core/contract/containers";
import { insertRecord, updateVersioned } from "../../db/records";
import type { Routes } from "../../http/handler";
import { assignContainer } from "../imports/assign-container";
import { getContainer, listContainers } from "./read-containers";

export const containerRoutes: Routes<typeof containerEndpoints> = {
  listContainers,
  getContainer: (ctx, { id }) => getContainer(ctx, id),
  async createContainer(ctx, { importId, ...container }) {
    const saved = await insertRecord(ctx, "containers", container);
    if (importId) await assignContainer(ctx, { id: importId, containerId: saved.id });
    return saved;
  },
  updateContainer: (ctx, input) => updateVersioned(ctx, "containers", input),
};
