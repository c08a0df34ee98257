import type { authEndpoints } from "@iom/core/contract/auth";
import type { Routes } from "../../http/handler";
import { listDevices, signOutDevice, signOutOtherDevices } from "./devices";
import { redeemSignInCode } from "./redeem-sign-in-code";
import { requestSignInCode } from "./request-sign-in-code";
import { createSession, revokeSession, setSessionCookie } from "./sessions";

export const authRoutes: Routes<typeof authEndpoints> = {
  requestSignInCode,

  async signIn(ctx, { email, code, transport, appPlatform }) {
    await redeemSignInCode(ctx.services, email, code);
    const token = await createSession(ctx, email, appPlatform);
    if (transport === "token") return { token };
    setSessionCookie(ctx, token);
    return { token: null };
  },

  getSession: async ({ session }) => session,

  signOut: revokeSession,
  listDevices,
  signOutDevice,
  signOutOtherDevices,

  async setLanguage(ctx, { language }) {
    await ctx.db
      .updateTable("users")
      .set({ language })
      .where("id", "=", ctx.actor.userId)
      .execute();
  },

  async setMemberName(ctx, { name }) {
    await ctx.db.updateTable("users").set({ name }).where("id", "=", ctx.actor.userId).execute();
  },
};
