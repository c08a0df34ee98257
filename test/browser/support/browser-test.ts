import { fileURLToPath } from "node:url";
import type { ApiClient } from "@iom/core/contract/client";
import type { MapTiles } from "@iom/core/contract/maps";
import { serveWebApp } from "@iom/server/http/serve-web-app";
import { test as baseTest, expect, type BrowserContext } from "@playwright/test";
import {
  startTestServer,
  type TestCompany,
  type TestServer,
} from "../../../apps/server/test/support/test-server";
import { createSimulatedBank } from "../../../dev/bank/simulated-bank";
import { DEMO_EMAIL, seedDemoCompany } from "../../../dev/demo/seed-demo-company";
import { createSimulatedTracker } from "../../../dev/vessels/simulated-tracker";

type DemoOwner = Pick<TestCompany, "id" | "api" | "token">;

export const WEB_ROOT = fileURLToPath(new URL("../../../apps/client/dist", import.meta.url));

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  desktop: { width: 1440, height: 900 },
};

export function setSessionCookie(context: BrowserContext, server: TestServer, token: string) {
  return context.addCookies([{ name: "iom_session", value: token, url: `${server.url}/api/` }]);
}

/** Runs the production web build. Asking for `company` or `api` signs the page in as a new owner. */
export const test = baseTest.extend<
  { company: TestCompany; api: ApiClient; demo: DemoOwner; restoreServer: void },
  { server: TestServer; seededDemo: DemoOwner; mapTiles: MapTiles | null }
>({
  mapTiles: [null, { scope: "worker", option: true }],
  server: [
    async ({ mapTiles }, provide) => {
      const server = await startTestServer(serveWebApp(WEB_ROOT), mapTiles);
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],
  // A worker's tests share its server, so none may inherit what another has changed.
  restoreServer: [
    async ({ server }, provide) => {
      const ports = { ...server.ports, bank: undefined, vessels: undefined };
      const settings = { ...server.settings };
      await provide();
      Object.assign(server.ports, ports);
      Object.assign(server.settings, settings);
      server.clock.offsetMs = 0;
    },
    { auto: true },
  ],
  seededDemo: [
    async ({ server }, provide) => {
      server.ports.vessels = createSimulatedTracker(server.clock);
      server.ports.bank = createSimulatedBank(server.pool, server.clock);
      await seedDemoCompany(server);
      server.ports.vessels = undefined;
      const owner = await server.signIn(DEMO_EMAIL);
      await provide({ ...owner, id: (await owner.api.getCompany({})).id });
    },
    { scope: "worker" },
  ],
  async demo({ server, seededDemo }, provide) {
    server.ports.bank = createSimulatedBank(server.pool, server.clock);
    await provide(seededDemo);
  },
  baseURL: ({ server }, provide) => provide(server.url),
  async company({ server, context }, provide) {
    const company = await server.createCompany();
    await setSessionCookie(context, server, company.token);
    await provide(company);
  },
  api: ({ company }, provide) => provide(company.api),
  async page({ page }, provide) {
    const errors: Error[] = [];
    page.on("pageerror", (error) => errors.push(error));
    await provide(page);
    expect(errors).toEqual([]);
  },
});
