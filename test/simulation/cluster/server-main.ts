import { createServer } from "@iom/server/create-server";
import { openStorage } from "@iom/server/files/open-storage";
import { createSmtpMailer } from "@iom/server/mail/smtp-mailer";
import { readSettings } from "@iom/server/settings";
import { pino } from "pino";

// The production server without its web app, which would need a build.

// The pipe closes when the simulation exits, however it does.
process.stdin.resume().once("close", () => process.exit());
// A terminal sends Ctrl+C here too, while the simulation still has a company to finish.
process.on("SIGINT", () => {});

const settings = readSettings(process.env);
const server = await createServer({
  settings,
  logger: pino({ level: settings.logLevel }, pino.destination({ sync: true })),
  ports: {
    clock: { now: () => new Date() },
    files: await openStorage(settings.storage),
    mail: createSmtpMailer({ url: settings.smtpUrl, from: settings.mailFrom }),
  },
});
await server.listen({ host: settings.host, port: settings.port });
