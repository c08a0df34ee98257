import { fileURLToPath } from "node:url";
import { pino } from "pino";
import { createServer } from "./src/create-server";
import { createDiskStorage } from "./src/files/disk-storage";
import { serveWebApp } from "./src/http/serve-web-app";
import { createSmtpMailer } from "./src/mail/smtp-mailer";
import { runProcess } from "./src/run-process";
import { readSettings } from "./src/settings";

await runProcess(async () => {
  const settings = readSettings(process.env);
  const server = await createServer({
    settings,
    logger: pino({ level: settings.logLevel }),
    // Relative to dist/main.js.
    webApp: serveWebApp(fileURLToPath(new URL("../../client/dist", import.meta.url))),
    ports: {
      clock: { now: () => new Date() },
      files: createDiskStorage(settings.filesDirectory),
      mail: createSmtpMailer({ url: settings.smtpUrl, from: settings.mailFrom }),
    },
  });
  await server.listen({ host: settings.host, port: settings.port });
  return () => server.close();
});
