import type { Member } from "@iom/core/contract/auth";
import type { MapTiles } from "@iom/core/contract/maps";
import { toCalendarDate, type CalendarDate } from "@iom/core/dates";
import { AppError, createFieldError } from "@iom/core/errors";
import type { LinkKind } from "@iom/core/links";
import { hasPermissions, type Permission } from "@iom/core/permissions";
import type { FastifyBaseLogger } from "fastify";
import { sql, type Transaction } from "kysely";
import type { Database } from "./db/database";
import type { DB } from "./db/schema.generated";
import type { Ports } from "./ports";
import type { ServerSettings } from "./settings";

/** Process-wide dependencies. `database` sees every company, so features never receive it. */
export interface Services {
  database: Database;
  ports: Ports;
  settings: ServerSettings;
  logger: FastifyBaseLogger;
}

export interface Actor {
  userId: string | null;
  /** How the audit log names the actor. */
  label: string;
  permissions: readonly Permission[];
}

export interface Scope {
  company: Member["company"];
  actor: Actor;
}

/** What every feature function receives. `db` is a transaction that sees one company only. */
export interface Context extends Scope {
  db: Transaction<DB>;
  ports: Ports;
  publicUrl: string;
  mapTiles: MapTiles | null;
  credentialsKey: string | undefined;
  now: Date;
  /** In the company's time zone. */
  today: CalendarDate;
}

export interface Link {
  id: string;
  kind: LinkKind;
  storeId: string | null;
  roundId: string | null;
  priceListId: string | null;
}

/** `db` sees the whole company, so a handler must narrow its queries to the link's subject. */
export interface LinkContext extends Context {
  link: Link;
}

/** Runs `work` in one transaction under row-level security. */
export function runInScope<Result>(
  { database, ports, settings }: Services,
  { company, actor }: Scope,
  work: (ctx: Context) => Promise<Result>,
  transaction = database.transaction(),
): Promise<Result> {
  const { publicUrl, mapTiles, credentialsKey } = settings;
  const now = ports.clock.now();
  const today = toCalendarDate(now, company.timeZone);

  return transaction.execute(async (db) => {
    await sql`
      select
        set_config('role', 'iom_app', true),
        set_config('app.company_id', ${company.id}, true),
        set_config('app.user_id', ${actor.userId ?? ""}, true),
        set_config('app.actor', ${actor.label}, true),
        set_config('app.now', ${now.toISOString()}, true)
    `.execute(db);
    return work({ db, company, actor, ports, publicUrl, mapTiles, credentialsKey, now, today });
  });
}

/** Like `runInScope`, but read-only, and every query sees the data as of the first one. */
export function runInSnapshot<Result>(
  services: Services,
  scope: Scope,
  work: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  const transaction = services.database
    .transaction()
    .setIsolationLevel("repeatable read")
    .setAccessMode("read only");
  return runInScope(services, scope, work, transaction);
}

export function assertPermissions(actor: Actor, required: readonly Permission[]): void {
  if (!hasPermissions(actor.permissions, required)) throw new AppError("forbidden");
}

/** Refuses a date after today at the input field `path`. */
export function assertNotFuture(ctx: Context, date: CalendarDate | null, path: string): void {
  if (date !== null && date > ctx.today) throw createFieldError(path, "date_in_future");
}

/** Refuses a date before today at the input field `path`. */
export function assertNotPast(ctx: Context, date: CalendarDate | null, path: string): void {
  if (date !== null && date < ctx.today) throw createFieldError(path, "date_in_past");
}
