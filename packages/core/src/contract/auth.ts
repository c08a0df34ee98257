import { z } from "zod";
import { PERMISSIONS } from "../permissions";
import { Company } from "./company";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import { toIssue } from "./field-errors";
import { ById, Email, Id, LanguageCode, Name, NoInput, NoOutput, optional } from "./fields";

export const SIGN_IN_CODE_LENGTH = 6;

const SignInCode = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ""))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), toIssue("invalid_sign_in_code"));

export const Member = z.object({
  id: Id,
  name: optional(z.string()),
  language: LanguageCode,
  permissions: z.array(z.enum(PERMISSIONS)),
  company: Company.pick({
    id: true,
    name: true,
    baseCurrency: true,
    timeZone: true,
    defaultVatPct: true,
  }),
});
export type Member = z.output<typeof Member>;

/** `member` is null until the person has created or joined a company. */
export const Session = z.object({ email: z.string(), member: Member.nullable() });
export type Session = z.output<typeof Session>;

const AppPlatform = z.enum(["android", "ios"]);
export type AppPlatform = z.output<typeof AppPlatform>;

/** One session of the signed-in person. */
export const Device = z.object({
  id: Id,
  isPhoneApp: z.boolean(),
  browser: z.string().nullable(),
  system: z.string().nullable(),
  signedInAt: z.string(),
  /** Up to `LIMITS.sessionActivityMinutes` earlier than its latest request. */
  lastActiveAt: z.string(),
  isCurrent: z.boolean(),
});
export type Device = z.output<typeof Device>;

export const authEndpoints = defineEndpoints({
  requestSignInCode: {
    summary: "Email a sign-in code. The answer is the same for known and unknown addresses.",
    method: "POST",
    path: "/api/sign-in-codes",
    access: "public",
    input: z.object({ email: Email, language: LanguageCode.default("en") }),
    output: NoOutput,
  },
  signIn: {
    summary: "Exchange a code for a session: an HttpOnly cookie, or a bearer token.",
    method: "POST",
    path: "/api/session",
    access: "public",
    input: z.object({
      email: Email,
      code: SignInCode,
      transport: z.enum(["cookie", "token"]).default("token"),
      /** Sent by the phone app, whose user agent names only an HTTP library. */
      appPlatform: optional(AppPlatform),
    }),
    output: z.object({ token: z.string().nullable() }),
  },
  getSession: {
    summary: "Get the signed-in person, their permissions and their company.",
    method: "GET",
    path: "/api/session",
    access: "signedIn",
    input: NoInput,
    output: Session,
  },
  signOut: {
    summary: "Revoke the current session.",
    method: "DELETE",
    path: "/api/session",
    access: "signedIn",
    input: NoInput,
    output: NoOutput,
  },
  listDevices: {
    summary: "List the signed-in person's sessions, the current one first.",
    method: "GET",
    path: "/api/session/devices",
    access: "signedIn",
    input: NoInput,
    output: z.array(Device),
  },
  signOutDevice: {
    summary: "Revoke one of the signed-in person's sessions. No effect on anyone else's.",
    method: "DELETE",
    path: "/api/session/devices/:id",
    access: "signedIn",
    isOnlineOnly: true,
    input: ById,
    output: NoOutput,
  },
  signOutOtherDevices: {
    summary: "Revoke all the signed-in person's sessions but the current one.",
    method: "DELETE",
    path: "/api/session/devices",
    access: "signedIn",
    isOnlineOnly: true,
    input: NoInput,
    output: NoOutput,
  },
  setLanguage: {
    summary: "Set the language of the member's emails.",
    method: "PUT",
    path: "/api/session/language",
    access: ANY_MEMBER,
    input: z.object({ language: LanguageCode }),
    output: NoOutput,
  },
  setMemberName: {
    summary: "Set or clear the name under which the member appears to the team.",
    method: "PUT",
    path: "/api/session/name",
    access: ANY_MEMBER,
    input: z.object({ name: optional(Name) }),
    output: NoOutput,
  },
});
