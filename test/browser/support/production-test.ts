import { test as baseTest } from "@playwright/test";
import { startSmtpInbox } from "../../../apps/server/test/support/smtp-inbox";
import { createTemporaryDatabase } from "../../../dev/local-database";
import { startProductionServer, type ProductionServer } from "../../../dev/production-server";

/** Each test has an empty database and an SMTP server. `startServer` runs `npm start` on them. */
export const test = baseTest.extend<{
  inbox: Awaited<ReturnType<typeof startSmtpInbox>>;
  databaseUrl: string;
  startServer: (settings?: Record<string, string>) => Promise<ProductionServer>;
}>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async inbox({}, provide) {
    const inbox = await startSmtpInbox();
    await provide(inbox);
    await inbox.stop();
  },
  // oxlint-disable-next-line no-empty-pattern -- As above.
  async databaseUrl({}, provide) {
    const database = await createTemporaryDatabase();
    await provide(database.url);
    await database.drop();
  },
  async startServer({ inbox, databaseUrl }, provide) {
    const servers: ProductionServer[] = [];
    await provide(async (settings) => {
      const server = await startProductionServer({
        DATABASE_URL: databaseUrl,
        SMTP_URL: inbox.url,
        ...settings,
      });
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
  },
});
