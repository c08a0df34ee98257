import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, open, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import getPort from "get-port";

export interface ProductionServer {
  url: string;
  /** Of the server, not of npm. */
  pid: number;
  /** Standard output and standard error. */
  readLog(): Promise<string>;
  readResidentMebibytes(): number;
  /** Sends SIGTERM to npm, and returns its exit code. */
  stop(): Promise<number | null>;
}

/** Runs the built server with `npm start`. `settings` must have DATABASE_URL and SMTP_URL. */
export async function startProductionServer(
  settings: Record<string, string>,
): Promise<ProductionServer> {
  const port = await getPort({ host: "127.0.0.1" });
  const url = `http://127.0.0.1:${port}`;
  const directory = await mkdtemp(join(tmpdir(), "iom-production-"));
  const logPath = join(directory, "log");
  const logFile = await open(logPath, "a");
  const child = spawn("npm", ["start", "--silent", "--no-update-notifier"], {
    cwd: new URL("..", import.meta.url),
    stdio: ["ignore", logFile.fd, logFile.fd],
    env: {
      PATH: process.env.PATH,
      MAIL_FROM: "app@example.com",
      PUBLIC_URL: url,
      COMPANY_CREATORS: "@example.com",
      PORT: String(port),
      FILES_DIRECTORY: join(directory, "files"),
      MAP_TILE_URL: "",
      ...settings,
    },
  });
  const exit = once(child, "exit");
  await logFile.close();

  const readLog = (): Promise<string> => readFile(logPath, "utf8");
  async function stop(): Promise<number | null> {
    child.kill();
    await exit;
    await rm(directory, { recursive: true, force: true });
    return child.exitCode;
  }

  while (!(await readLog()).includes("Server listening")) {
    if (child.exitCode !== null || child.signalCode !== null) {
      const log = await readLog();
      throw new Error(`the server exited with code ${await stop()}: ${log}`);
    }
    await setTimeout(50);
  }

  const pid = Number(/"pid":(\d+)/.exec(await readLog())?.[1]);
  const readResidentMebibytes = (): number =>
    Number(execFileSync("ps", ["-o", "rss=", "-p", String(pid)])) / 1024;
  return { url, pid, readLog, readResidentMebibytes, stop };
}
