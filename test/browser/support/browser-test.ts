import { fileURLToPath } from "node:url";
import type { ApiClient } from "@iom/core/contract/client";
import type { MapTiles } from "@iom/core/contract/maps";
import { serveWebApp } from "@iom/server/http/serve-web-app";
import { test as baseTest, expect } from "@playwright/test";
import {
  startTestServer,
  type TestCompany,
  type TestServer,
} from "../../../apps/server/test/support/test-server";

const WEB_ROOT = fileURLToPath(new URL("../../../apps/client/dist", import.meta.url));

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  desktop: { width: 1440, height: 900 },
};

/** Runs the production web build. Asking for `company` or `api` signs the page in as a new owner. */
export const test = baseTest.extend<
  { company: TestCompany; api: ApiClient },
  { server: TestServer; mapTiles: MapTiles | null }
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
  baseURL: ({ server }, provide) => provide(server.url),
  async company({ server, context }, provide) {
    const company = await server.createCompany();
    await context.addCookies([
      { name: "iom_session", value: company.token, url: `${server.url}/api/` },
    ]);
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
