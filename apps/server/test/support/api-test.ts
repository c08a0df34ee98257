import type { ApiClient } from "@iom/core/contract/client";
import { test as baseTest } from "vitest";
import { startTestServer, type TestCompany, type TestServer } from "./test-server";

/** One server per test file, and a new company for each test. `api` is its owner's client. */
export const test = baseTest.extend<{
  server: TestServer;
  company: TestCompany;
  api: ApiClient;
  clock: TestServer["clock"];
}>({
  server: [
    // oxlint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: "file" },
  ],
  company: async ({ server }, provide) => provide(await server.createCompany()),
  api: ({ company }, provide) => provide(company.api),
  clock: async ({ server }, provide) => {
    await provide(server.clock);
    server.clock.offsetMs = 0;
  },
});
