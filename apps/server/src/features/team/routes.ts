import type { teamEndpoints } from "@iom/core/contract/team";
import type { Routes } from "../../http/handler";
import { cancelInvitation, inviteMember, resendInvitation } from "./invitations";
import { removeMember, updateMember } from "./members";
import { acceptInvitation, declineInvitation, getJoinOptions, leaveCompany } from "./membership";
import { getTeam } from "./read-team";

export const teamRoutes: Routes<typeof teamEndpoints> = {
  getTeam,
  inviteMember,
  resendInvitation,
  cancelInvitation,
  updateMember,
  removeMember,
  getJoinOptions,
  acceptInvitation,
  declineInvitation,
  leaveCompany,
};
