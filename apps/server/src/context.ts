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
import { ExternalCalls, PendingCallError, type CallExternal } from "./external-calls";
import type { Ports } from "./ports";
import type { ServerSettings } from "./settings";

/** Two suffice, unless concurrent writes keep changing the input of an external call. */
const MAX_RUN_COUNT = 4;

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
  /** The way to call a connector. It may make the whole transaction run again. */
  callExternal: CallExternal;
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

/** Limits the transaction `db` to the scope's company. */
async function createContext(
  { ports, settings }: Services,
  { company, actor }: Scope,
  db: Transaction<DB>,
  callExternal: CallExternal,
): Promise<Context> {
  const { publicUrl, mapTiles, credentialsKey } = settings;
  const now = ports.clock.now();
  const today = toCalendarDate(now, company.timeZone);

  await sql`
    select
      set_config('role', 'iom_app', true),
      set_config('app.company_id', ${company.id}, true),
      set_config('app.user_id', ${actor.userId ?? ""}, true),
      set_config('app.actor', ${actor.label}, true),
      set_config('app.now', ${now.toISOString()}, true)
  `.execute(db);
  return {
    db,
    company,
    actor,
    ports,
    callExternal,
    publicUrl,
    mapTiles,
    credentialsKey,
    now,
    today,
  };
}

/** Runs `work` under row-level security. One transaction commits: see `ExternalCalls`. */
export async function runInScope<Result>(
  services: Services,
  scope: Scope,
  work: (ctx: Context) => Promise<Result>,
  transaction = services.database.transaction(),
): Promise<Result> {
  const calls = new ExternalCalls();
  for (let runCount = 1; ; runCount++) {
    const needsRerun = (): boolean => calls.hasPendingCalls && runCount < MAX_RUN_COUNT;
    try {
      return await transaction.execute(async (db) => {
        const result = await work(await createContext(services, scope, db, calls.getResult));
        if (needsRerun()) throw new PendingCallError();
        return result;
      });
    } catch (error) {
      if (!needsRerun()) throw error;
    }
    await calls.settlePendingCalls((service, err) => {
      services.logger.error({ err, service, companyId: scope.company.id }, "external call failed");
    });
  }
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
