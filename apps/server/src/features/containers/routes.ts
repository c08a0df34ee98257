import type { containerEndpoints } from "@iom/core/contract/containers";
import type { Routes } from "../../http/handler";
import { getContainer, listContainers } from "./read-containers";
import { createContainer, updateContainer } from "./save-container";

export const containerRoutes: Routes<typeof containerEndpoints> = {
  listContainers,
  getContainer: (ctx, { id }) => getContainer(ctx, id),
  createContainer,
  updateContainer,
};
