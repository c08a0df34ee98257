import { execSync, spawn } from "node:child_process";
import { createRequire } from "node:module";
import { setTimeout } from "node:timers/promises";
import httpProxy from "@fastify/http-proxy";
import { StartupError } from "@iom/server/run-process";
import type { FastifyPluginAsync } from "fastify";
import getPort from "get-port";

const CLIENT_DIRECTORY = "apps/client";
const POLL_INTERVAL_MS = 200;

export interface ExpoServer {
  /** Forwards pages, bundles and Fast Refresh, so that the app and the API share one origin. */
  proxy: FastifyPluginAsync;
  waitUntilReady(): Promise<void>;
}

export async function startExpoServer(): Promise<ExpoServer> {
  execSync("npm run --silent vendor", { cwd: CLIENT_DIRECTORY, stdio: "inherit" });

  const port = await getPort();
  const upstream = `http://localhost:${port}`;
  const cliPath = createRequire(import.meta.url).resolve("expo/bin/cli");
  const child = spawn(process.execPath, [cliPath, "start", "--localhost", "--port", String(port)], {
    cwd: CLIENT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });
  process.once("exit", () => child.kill());

  return {
    async proxy(server) {
      // Fast Refresh evaluates code, which the production policy forbids.
      server.addHook("onRequest", async (_, reply) =>
        reply.raw.removeHeader("content-security-policy"),
      );
      await server.register(httpProxy, { upstream, websocket: true });
    },

    async waitUntilReady() {
      while (!(await fetch(upstream).catch(() => null))) {
        if (child.exitCode !== null) throw new StartupError("Expo's development server stopped.");
        await setTimeout(POLL_INTERVAL_MS);
      }
      // Builds the bundle now, so that the printed URL opens at once.
      const page = await (await fetch(upstream)).text();
      const [, bundlePath = ""] = /<script src="([^"]+)"/.exec(page) ?? [];
      await (await fetch(upstream + bundlePath)).arrayBuffer();
    },
  };
}
