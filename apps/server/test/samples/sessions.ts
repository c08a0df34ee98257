import { fetchSignInCode } from "../../../../dev/api-session";
import { COMPANY_FIELDS, createEmail } from "../support/test-server";

async function prepareInvitation(person, { server, company }) {
  await server.inviteMember(company, { email: person.email });
  return { companyId: company.id, language: "en" };
}

/** For the endpoints that need no company. `person` is signed in, and belongs to none. */
export const sessionSamples = {
  requestSignInCode: () => ({ email: createEmail() }),
  async signIn(_person, { server }) {
    const email = createEmail();
    return { email, code: await fetchSignInCode(server.createVisitor(), server.inbox, email) };
  },
  getSession: () => ({}),
  signOut: () => ({}),
  listDevices: () => ({}),
  signOutDevice: async ({ api }) => (await api.listDevices({}))[0],
  signOutOtherDevices: () => ({}),
  createCompany: () => COMPANY_FIELDS,
  getJoinOptions: () => ({}),
  acceptInvitation: prepareInvitation,
  declineInvitation: prepareInvitation,
  async leaveCompany(person, context) {
    const invitation = await prepareInvitation(person, context);
    await person.api.acceptInvitation(invitation);
    return invitation;
  },
};
