import { randomUUID } from "node:crypto";
import { createEmail } from "../support/test-server";

async function addInvitation(_api, { server, company }) {
  const { id } = await server.inviteMember(company);
  return { id };
}

async function addMember(_api, { server, company }) {
  const { id } = await server.addMember(company, []);
  return { id };
}

export const teamSamples = {
  async getTeam(api, context) {
    await addInvitation(api, context);
    return {};
  },
  inviteMember: () => ({
    id: randomUUID(),
    email: createEmail(),
    role: "member",
    rights: ["sell"],
    language: "fr",
  }),
  resendInvitation: addInvitation,
  cancelInvitation: addInvitation,
  updateMember: async (api, context) => ({
    ...(await addMember(api, context)),
    version: 1,
    role: "member",
    rights: ["stock"],
  }),
  removeMember: addMember,
};
