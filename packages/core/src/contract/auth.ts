import { z } from "zod";
import { PERMISSIONS } from "../permissions";
import { Company } from "./company";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import { toIssue } from "./field-errors";
import { Email, Id, LanguageCode, NoInput, NoOutput } from "./fields";

export const SIGN_IN_CODE_LENGTH = 6;

const SignInCode = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ""))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), toIssue("invalid_sign_in_code"));

export const Member = z.object({
  id: Id,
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
  setLanguage: {
    summary: "Set the language of the member's emails.",
    method: "PUT",
    path: "/api/session/language",
    access: ANY_MEMBER,
    input: z.object({ language: LanguageCode }),
    output: NoOutput,
  },
});
