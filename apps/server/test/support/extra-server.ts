import { pino } from "pino";
import { onTestFinished } from "vitest";
import { createTemporaryDatabase } from "../../../../dev/local-database";
import { createServer } from "../../src/create-server";
import type { TestServer } from "./test-server";

/** Returns its URL. It is dropped at the end of the current test. */
export async function createEmptyDatabase() {
  const database = await createTemporaryDatabase();
  onTestFinished(() => database.drop());
  return database.url;
}

/** Another server with the same files and SMTP server, until the end of the current test. */
export async function startExtraServer(
  { settings, ports }: TestServer,
  databaseUrl = settings.databaseUrl,
) {
  const logLines: string[] = [];
  const server = await createServer({
    settings: { ...settings, databaseUrl },
    logger: pino({ level: "debug" }, { write: (line) => logLines.push(line) }),
    ports,
  });
  const stop = () => server.close();
  onTestFinished(stop);
  return { url: await server.listen({ host: "127.0.0.1", port: 0 }), logLines, stop };
}
