import type { portCountdownEndpoints } from "@iom/core/contract/port-countdowns";
import type { Routes } from "../../http/handler";
import { setPortExit, setPortStep, setPortTerms } from "../containers/port-clearance";
import { findPortCountdown, listPortCountdowns } from "./read-countdowns";

export const portCountdownRoutes: Routes<typeof portCountdownEndpoints> = {
  listPortCountdowns,
  getPortCountdown: async (ctx, { id }) => ({ countdown: await findPortCountdown(ctx, id) }),
  setPortTerms,
  setPortPapers: setPortStep,
  setPortPickup: setPortStep,
  setPortExit,
};
