import { LANGUAGES } from "@iom/core/language";
import { test, VIEWPORTS } from "./support/browser-test";
import { runMainJob } from "./support/main-job-steps";

for (const language of LANGUAGES) {
  for (const [device, viewport] of Object.entries(VIEWPORTS)) {
    test.describe(`${device}, ${language}`, () => {
      test.use({ viewport, locale: language });

      test("from proforma to margin", ({ page, server }) => runMainJob(page, server, language));
    });
  }
}
