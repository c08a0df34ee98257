import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    // Each API test file opens a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
    projects: [
      {
        test: {
          name: "unit",
          include: ["packages/*/test/**/*.test.ts", "apps/client/test/unit/**/*.test.ts"],
        },
      },
      {
        test: {
          name: "api",
          include: ["apps/server/test/**/*.test.ts", "connectors/test/**/*.test.ts"],
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
