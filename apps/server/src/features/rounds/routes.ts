import type { roundEndpoints } from "@iom/core/contract/rounds";
import type { Routes } from "../../http/handler";
import { endRound, publishRound } from "./advance-round";
import { deleteRound, optimizeRound, removeStop, reorderStops, updateRound } from "./edit-round";
import { addStop, planRound } from "./plan-round";
import { getRound, getRoundDay } from "./read-rounds";
import { listRoundLinks, replaceRoundLink } from "./round-links";

export const roundRoutes: Routes<typeof roundEndpoints> = {
  getRoundDay,
  getRound,
  planRound,
  updateRound,
  reorderStops,
  optimizeRound,
  addStop,
  removeStop,
  publishRound,
  endRound,
  deleteRound,
  listRoundLinks,
  replaceRoundLink,
};
