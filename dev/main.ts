import { createServer } from "@iom/server/create-server";
import { createDiskStorage } from "@iom/server/files/disk-storage";
import { createSmtpMailer } from "@iom/server/mail/smtp-mailer";
import { runProcess } from "@iom/server/run-process";
import { readMapTiles } from "@iom/server/settings";
import getPort from "get-port";
import pg from "pg";
import { pino } from "pino";
import { createSimulatedBank } from "./bank/simulated-bank";
import { DEMO_EMAIL, hasDemoCompany, seedDemoCompany } from "./demo/seed-demo-company";
import { startExpoServer } from "./expo-server";
import { createDatabaseIfAbsent, getDevDatabaseUrl } from "./local-database";
import { startMailInbox } from "./mail-inbox";
import { MovableClock } from "./movable-clock";
import { straightLineRouting } from "./straight-line-routing";
import { createSimulatedTracker } from "./vessels/simulated-tracker";

const HOST = "127.0.0.1";
/** It protects nothing real: the simulated bank accepts any credentials. */
const CREDENTIALS_KEY = "0".repeat(64);

await runProcess(async () => {
  const databaseUrl = getDevDatabaseUrl();
  await createDatabaseIfAbsent(databaseUrl);
  console.log("Starting. The first run takes about a minute.");

  const port = Number(process.env.PORT ?? (await getPort({ host: HOST, port: 3000 })));
  const publicUrl = `http://${HOST}:${port}`;
  const expo = await startExpoServer();
  const inbox = await startMailInbox();
  const clock = new MovableClock();
  const bankPool = new pg.Pool({ connectionString: databaseUrl, max: 1, allowExitOnIdle: true });

  const server = await createServer({
    settings: {
      databaseUrl,
      publicUrl,
      companyCreators: ["*"],
      mapTiles: readMapTiles(process.env),
      credentialsKey: CREDENTIALS_KEY,
    },
    logger: pino({ level: "warn" }),
    webApp: expo.proxy,
    ports: {
      clock,
      files: createDiskStorage(".data/files"),
      mail: createSmtpMailer({ url: inbox.smtpUrl, from: "app@example.com" }),
      routing: straightLineRouting,
      bank: createSimulatedBank(bankPool, clock),
      vessels: createSimulatedTracker(clock),
    },
  });
  await server.listen({ host: HOST, port });

  if (!(await hasDemoCompany(databaseUrl))) await seedDemoCompany({ url: publicUrl, inbox, clock });
  await expo.waitUntilReady();
  inbox.printSubjects();

  console.log(`
  App     ${publicUrl}
  Inbox   ${inbox.webUrl}

  Sign in as ${DEMO_EMAIL} for the demo company, or with any other address to start your own.
  The sign-in code prints here.
`);
  return () => server.close().then(() => inbox.stop());
});
