import { randomUUID } from "node:crypto";
import type { ApiClient } from "@iom/core/contract/client";
import type { Right } from "@iom/core/permissions";
import { connectSignedIn, type Inbox } from "../api-session";

export type DemoTeam = Record<"seller" | "storekeeper" | "accountant", ApiClient>;

/** Adds three colleagues and a pending invitation. Returns each colleague's client. */
export async function createTeam(api: ApiClient, url: string, inbox: Inbox): Promise<DemoTeam> {
  const { id: companyId } = await api.getCompany({});

  async function inviteMember(email: string, rights: Right[]): Promise<void> {
    await Promise.all([
      inbox.waitForMail(email),
      api.inviteMember({ id: randomUUID(), email, role: "member", rights, language: "fr" }),
    ]);
  }

  async function addMember(name: string, email: string, rights: Right[]): Promise<ApiClient> {
    await inviteMember(email, rights);
    const memberApi = await connectSignedIn(url, inbox, email);
    await memberApi.acceptInvitation({ companyId, language: "fr" });
    await memberApi.setMemberName({ name });
    return memberApi;
  }

  await inviteMember("hugo@example.com", ["sell", "stock"]);
  return {
    seller: await addMember("Camille Roux", "camille@example.com", ["sell"]),
    storekeeper: await addMember("Karim Benali", "karim@example.com", ["stock"]),
    accountant: await addMember("Mei Lambert", "mei@example.com", [
      "purchasePrices",
      "costs",
      "cash",
    ]),
  };
}
