import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { HEALTH_PATH } from "@iom/core/contract/health";
import { waitUntil } from "../wait-until";

/** The production server in a child process, which comes back on the same port after a kill. */
export class ServerProcess {
  readonly url: string;
  readonly logs = [];
  /** The output of each process that exited without being killed. */
  readonly crashes: string[] = [];
  isReady = false;
  private child: ChildProcess;
  private closing: Promise<unknown>;

  constructor(
    private readonly entryPath: string,
    private readonly environment: Record<string, string>,
  ) {
    this.url = `http://127.0.0.1:${environment.PORT}`;
  }

  async start() {
    const child = spawn(process.execPath, [this.entryPath], { env: this.environment });
    let errorOutput = "";
    this.child = child;
    child.stderr.on("data", (chunk) => (errorOutput += chunk));
    createInterface(child.stdout).on("line", (line) => this.logs.push(JSON.parse(line)));
    this.closing = once(child, "close").then(([exitCode]) => {
      this.isReady = false;
      if (!child.killed) this.crashes.push(`exit code ${exitCode}: ${errorOutput}`);
    });

    await waitUntil(async () => child.exitCode !== null || (await this.checkHealth()));
    if (child.exitCode !== null) throw new Error(`the server did not start: ${errorOutput}`);
    this.isReady = true;
  }

  async kill() {
    this.isReady = false;
    this.child?.kill("SIGKILL");
    await this.closing;
  }

  private async checkHealth() {
    const response = await fetch(this.url + HEALTH_PATH).catch(() => null);
    return response?.ok ?? false;
  }
}
