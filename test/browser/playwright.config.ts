import { defineConfig } from "@playwright/test";
import { getChromiumOptions } from "../../dev/chromium";

export default defineConfig({
  outputDir: "../../test-results",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    launchOptions: getChromiumOptions(),
    viewport: { width: 1440, height: 900 },
    locale: "en-GB",
    timezoneId: "Europe/Paris",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
