import { randomBytes, randomInt, randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import type { ApiClient } from "@iom/core/contract/client";
import type { MapTiles } from "@iom/core/contract/maps";
import type { FastifyPluginAsync } from "fastify";
import pg from "pg";
import { levels, pino } from "pino";
import { connectApi, openSession } from "../../../../dev/api-session";
import { createTemporaryDatabase } from "../../../../dev/local-database";
import { MovableClock } from "../../../../dev/movable-clock";
import { straightLineRouting } from "../../../../dev/straight-line-routing";
import { createServer } from "../../src/create-server";
import { jobs } from "../../src/features/jobs";
import { createDiskStorage } from "../../src/files/disk-storage";
import { createSmtpMailer } from "../../src/mail/smtp-mailer";
import type { Ports } from "../../src/ports";
import { TIME_ZONE } from "./builders";
import { startSmtpInbox } from "./smtp-inbox";

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestCompany = Awaited<ReturnType<TestServer["createCompany"]>>;

export const COMPANY_FIELDS = {
  name: "Test Imports",
  baseCurrency: "EUR",
  depotAddress: "1 rue du Port, 93300 Aubervilliers",
  timeZone: TIME_ZONE,
  language: "en",
  markupPct: "40",
} as const;

export function createEmail() {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

/** A client address of its own gives each visitor its own rate limit. */
function createAddressHeaders() {
  const address = ["127", randomInt(1, 255), randomInt(255), randomInt(255)].join(".");
  return { "x-forwarded-for": address };
}

/** The real server on loopback, with a database, file directory and SMTP server of its own. */
export async function startTestServer(
  webApp?: FastifyPluginAsync,
  mapTiles: MapTiles | null = null,
) {
  const database = await createTemporaryDatabase();
  const inbox = await startSmtpInbox();
  const filesDirectory = await mkdtemp(join(tmpdir(), "iom-files-"));
  const clock = new MovableClock();
  const errorLogs: Record<string, unknown>[] = [];
  const logLines: string[] = [];

  function recordLog(line: string) {
    const entry = JSON.parse(line);
    logLines.push(line);
    if (entry.level >= levels.values.error) errorLogs.push(entry);
    if (line.includes("request failed")) console.error(line);
  }

  const ports: Ports = {
    clock,
    files: createDiskStorage(filesDirectory),
    mail: createSmtpMailer({ url: inbox.url, from: "app@example.com" }),
    routing: straightLineRouting,
  };
  const settings = {
    databaseUrl: database.url,
    publicUrl: "http://127.0.0.1",
    companyCreators: ["*"],
    trustedProxies: "127.0.0.1",
    mapTiles,
    credentialsKey: randomBytes(32).toString("hex"),
  };
  const server = await createServer({
    settings,
    logger: pino({ level: "info" }, { write: recordLog }),
    webApp,
    ports,
    // A schedule follows the wall clock, and would change companies in the middle of a test.
    jobs: jobs.map((job) => ({ ...job, schedule: undefined })),
  });
  const url = await server.listen({ host: "127.0.0.1", port: 0 });
  const pool = new pg.Pool({ connectionString: database.url, max: 4 });

  /** Runs SQL outside row-level security. */
  async function query(text: string, values?: unknown[]) {
    return (await pool.query(text, values)).rows;
  }

  function createVisitor() {
    return connectApi(url, createAddressHeaders());
  }

  async function signIn(email = createEmail()) {
    return { email, ...(await openSession(url, inbox, email, createAddressHeaders())) };
  }

  async function createCompany(fields = {}) {
    const owner = await signIn();
    await owner.api.createCompany({ ...COMPANY_FIELDS, ...fields });
    return { ...owner, id: (await owner.api.getCompany({})).id };
  }

  /** Waits for the email, so that it cannot be taken for a later sign-in code. */
  async function inviteMember({ api }: { api: ApiClient }, fields = {}) {
    const defaults = { email: createEmail(), role: "member", rights: [], language: "en" } as const;
    const invitation = { id: randomUUID(), ...defaults, ...fields };
    const [mail] = await Promise.all([
      inbox.waitForMail(invitation.email),
      api.inviteMember(invitation),
    ]);
    return { ...invitation, mail };
  }

  async function addMember(
    company: { id: string; api: ApiClient },
    rights: string[],
    role = "member",
  ) {
    const member = await signIn();
    const { id } = await inviteMember(company, { email: member.email, role, rights });
    await member.api.acceptInvitation({ companyId: company.id, language: "en" });
    return { ...member, id };
  }

  /** Skips the backoff delays, and resolves once no job is left. */
  async function drainJobs() {
    while ((await query("select from graphile_worker.jobs")).length > 0) {
      await query(`
        select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()),
          pg_notify('jobs:insert', '{"count":1}')
        from graphile_worker.jobs where run_at > now()
      `);
      await setTimeout(25);
    }
  }

  async function stop() {
    await pool.end();
    await server.close();
    await inbox.stop();
    await database.drop();
    await rm(filesDirectory, { recursive: true });
  }

  return {
    url,
    clock,
    settings,
    ports,
    inbox,
    errorLogs,
    logLines,
    pool,
    query,
    createVisitor,
    signIn,
    createCompany,
    inviteMember,
    addMember,
    drainJobs,
    stop,
  };
}
