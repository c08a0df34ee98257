import { pino } from "pino";
import { createConnectors } from "../../connectors/create-connectors";
import { createServer } from "./src/create-server";
import { openStorage } from "./src/files/open-storage";
import { serveWebApp } from "./src/http/serve-web-app";
import { createSmtpMailer } from "./src/mail/smtp-mailer";
import { resolvePackagePath } from "./src/package-path";
import { runProcess, StartupError } from "./src/run-process";
import { readSettings } from "./src/settings";

await runProcess(async () => {
  const settings = readSettings(process.env);
  const server = await createServer({
    settings,
    logger: pino({ level: settings.logLevel }),
    webApp: serveWebApp(resolvePackagePath("../client/dist")),
    ports: {
      ...createConnectors(process.env),
      clock: { now: () => new Date() },
      files: await openStorage(settings.storage),
      mail: createSmtpMailer({ url: settings.smtpUrl, from: settings.mailFrom }),
    },
  });
  try {
    await server.listen({ host: settings.host, port: settings.port });
  } catch (error) {
    // Jobs may have started already.
    await server.close();
    throw new StartupError(`Cannot listen (${(error as Error).message}). Check HOST and PORT.`);
  }
  return () => {
    server.log.info("stopping");
    return server.close();
  };
});
