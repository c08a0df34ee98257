import { defineConfig } from "vitest/config";

const ACCESS_TESTS = [
  "apps/server/test/leaks/*.test.ts",
  "apps/server/test/company-isolation.test.ts",
];

export default defineConfig({
  test: {
    // Each API test file opens a connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 4,
    projects: [
      {
        test: {
          // Projects start in the order of their names, and these files take the longest.
          name: "access",
          include: ACCESS_TESTS,
          // A leak test sends several thousand requests.
          testTimeout: 600_000,
          hookTimeout: 120_000,
        },
      },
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
          exclude: ACCESS_TESTS,
          // Each file has a server and a database of its own, so the modules need loading only once.
          isolate: false,
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
      {
        test: {
          name: "simulation",
          include: ["test/simulation/**/*.test.ts"],
          // After the others, and one file at a time: each starts two servers with their pools.
          sequence: { groupOrder: 1 },
          maxWorkers: 1,
          testTimeout: 600_000,
          hookTimeout: 600_000,
        },
      },
    ],
  },
});
