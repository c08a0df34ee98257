import { createHash, randomBytes } from "node:crypto";
import type { AppPlatform, Member } from "@iom/core/contract/auth";
import { DAY_MS, MINUTE_MS } from "@iom/core/dates";
import { AppError } from "@iom/core/errors";
import { LIMITS } from "@iom/core/limits";
import { listPermissions, type Role } from "@iom/core/permissions";
import { sql } from "kysely";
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

interface StoredSession {
  id: string;
  email: string;
  lastActiveAt: Date;
  user: (Omit<Member, "permissions"> & { role: Role; rights: string[] }) | null;
}

async function findSession(
  database: Database,
  token: string,
  now: Date,
): Promise<StoredSession | undefined> {
  const { rows } = await sql<StoredSession>`
    select id, email, last_active_at, (
      select json_build_object('id', users.id, 'name', users.name, 'role', role, 'rights', rights,
        'language', language, 'company', (
        select json_build_object('id', id, 'name', name, 'baseCurrency', base_currency,
          'timeZone', time_zone, 'defaultVatPct', default_vat_pct::text)
        from companies where id = users.company_id
      ))
      from users where users.email = sessions.email and ${IS_ACTIVE_MEMBER}
    ) as "user"
    from internal.sessions where token_hash = ${hashToken(token)} and expires_at > ${now}
  `.execute(database);
  return rows[0];
}

function toMember({ role, rights, ...user }: NonNullable<StoredSession["user"]>): Member {
  return { ...user, permissions: listPermissions({ role, rights }) };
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
  const session = await findSession(database, token, now);
  if (!session) {
    if (token === request.cookies[COOKIE_NAME]) clearBrowserSession(reply);
    throw new AppError("unauthenticated");
  }

  const { id, email, lastActiveAt, user } = session;
  if (now.getTime() - lastActiveAt.getTime() >= ACTIVITY_INTERVAL_MS) {
    await database
      .updateTable("internal.sessions")
      .set({ lastActiveAt: now })
      .where("id", "=", id)
      .execute();
  }
  return { id, email, member: user && toMember(user) };
}
