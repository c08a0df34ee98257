import { createHash, randomBytes } from "node:crypto";
import type { AppPlatform, Member } from "@iom/core/contract/auth";
import { DAY_MS, MINUTE_MS } from "@iom/core/dates";
import { AppError } from "@iom/core/errors";
import { LIMITS } from "@iom/core/limits";
import { listPermissions } from "@iom/core/permissions";
import type { Database } from "../../db/database";
import type { PublicContext, SessionContext } from "../../http/handler";
import { IS_ACTIVE_MEMBER } from "../team/user-status";

const COOKIE_NAME = "iom_session";
const COOKIE_PATH = "/api";
const SESSION_LIFETIME_MS = LIMITS.sessionDays * DAY_MS;
const ACTIVITY_INTERVAL_MS = LIMITS.sessionActivityMinutes * MINUTE_MS;

function hashToken(token: string): Buffer {
  return createHash("sha256").update(token).digest();
}

export async function createSession(
  { services, request }: PublicContext,
  email: string,
  appPlatform: AppPlatform | null,
): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  const createdAt = services.ports.clock.now();
  await services.database
    .insertInto("internal.sessions")
    .values({
      tokenHash: hashToken(token),
      email,
      userAgent: request.headers["user-agent"]?.slice(0, LIMITS.nameLength),
      appPlatform,
      createdAt,
      lastActiveAt: createdAt,
      expiresAt: new Date(createdAt.getTime() + SESSION_LIFETIME_MS),
    })
    .execute();
  return token;
}

export function setSessionCookie({ services, reply }: PublicContext, token: string): void {
  reply.setCookie(COOKIE_NAME, token, {
    path: COOKIE_PATH,
    httpOnly: true,
    sameSite: "strict",
    secure: services.settings.publicUrl.startsWith("https:"),
    maxAge: SESSION_LIFETIME_MS / 1000,
  });
}

/** A page can delete neither its HttpOnly cookie nor the photos in the HTTP cache. */
function clearBrowserSession(reply: PublicContext["reply"]): void {
  reply.clearCookie(COOKIE_NAME, { path: COOKIE_PATH }).header("clear-site-data", '"cache"');
}

export async function revokeSession({ services, session, reply }: SessionContext): Promise<void> {
  await services.database.deleteFrom("internal.sessions").where("id", "=", session.id).execute();
  clearBrowserSession(reply);
}

async function findMember(database: Database, email: string): Promise<Member | null> {
  const row = await database
    .selectFrom("users")
    .innerJoin("companies", "companies.id", "users.companyId")
    .select(["users.id as userId", "role", "rights", "language"])
    .select(["companies.id", "name", "baseCurrency", "timeZone", "defaultVatPct"])
    .where("users.email", "=", email)
    .where(IS_ACTIVE_MEMBER)
    .executeTakeFirst();
  if (!row) return null;

  const { userId, role, rights, language, ...company } = row;
  return { id: userId, language, permissions: listPermissions({ role, rights }), company };
}

/** Reads the database on every request, so revocations and changes of rights apply at once. */
export async function authenticateRequest({
  services,
  request,
  reply,
}: PublicContext): Promise<SessionContext["session"]> {
  const token =
    request.headers.authorization?.replace(/^Bearer /i, "") ?? request.cookies[COOKIE_NAME];
  if (!token) throw new AppError("unauthenticated");

  const { database, ports } = services;
  const now = ports.clock.now();
  const session = await database
    .selectFrom("internal.sessions")
    .select(["id", "email", "lastActiveAt"])
    .where("tokenHash", "=", hashToken(token))
    .where("expiresAt", ">", now)
    .executeTakeFirst();
  if (!session) {
    if (token === request.cookies[COOKIE_NAME]) clearBrowserSession(reply);
    throw new AppError("unauthenticated");
  }

  const { id, email, lastActiveAt } = session;
  if (now.getTime() - lastActiveAt.getTime() >= ACTIVITY_INTERVAL_MS) {
    await database
      .updateTable("internal.sessions")
      .set({ lastActiveAt: now })
      .where("id", "=", id)
      .execute();
  }
  return { id, email, member: await findMember(database, email) };
}
