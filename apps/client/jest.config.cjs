function defineProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/phone/**/*.test.{ts,tsx}"],
    setupFilesAfterEnv: [
      "<rootDir>/test/phone/support/hermes-globals.ts",
      "<rootDir>/test/phone/support/device-modules.ts",
      "<rootDir>/test/phone/support/document-modules.ts",
    ],
    transform: {
      "\\.m?[jt]sx?$": [
        "babel-jest",
        {
          caller: { name: "metro", bundler: "metro", platform },
          presets: ["babel-preset-expo"],
          plugins: ["@babel/plugin-transform-dynamic-import"],
        },
      ],
    },
    // These packages, and .mjs files, ship ES modules.
    transformIgnorePatterns: [
      "/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|@exodus).+\\.js$",
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Each flow test file opens a connection pool, and PostgreSQL allows 100 connections by default.
  maxWorkers: 4,
  // Restarts a worker after each file: a second flow test file in the same process hangs.
  workerIdleMemoryLimit: "1MB",
  projects: ["ios", "android"].map(defineProject),
};
