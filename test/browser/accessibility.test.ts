import { expect } from "@playwright/test";
import { ROUTE_PATHS } from "../../apps/client/src/navigation/routes";
import { setSessionCookie, test, VIEWPORTS } from "./support/browser-test";
import { expectAccessible, readFirstId } from "./support/page-actions";

const VARIANTS = [
  { viewport: VIEWPORTS.desktop, colorScheme: "light", locale: "en" },
  { viewport: VIEWPORTS.phone, colorScheme: "dark", locale: "fr" },
] as const;

const PATHS = Object.values(ROUTE_PATHS);
const SECTIONS = [...new Set(PATHS.map((path) => path.split("/")[0]))];

// One worker, so that the demo company is built once.
test.describe.configure({ mode: "default" });

for (const variant of VARIANTS) {
  test.describe(`${variant.viewport.width} px, ${variant.colorScheme}`, () => {
    test.use(variant);

    test("the sign-in screen is accessible", async ({ page }) => {
      await page.goto("/");
      await expect(page.getByRole("heading")).toBeVisible();
      await expectAccessible(page);
    });

    for (const section of SECTIONS) {
      test(`the demo's screens under /${section} are accessible`, async ({
        page,
        context,
        server,
        demo,
      }) => {
        await setSessionCookie(context, server, demo.token);
        const paths = PATHS.filter((path) => path.split("/")[0] === section);
        let id = "";
        for (const path of paths) {
          await page.goto(`/${path.replace(":id", id)}`);
          await expect(page.getByRole("heading", { level: 1 })).toBeVisible();
          await expect(page.getByRole("progressbar")).toHaveCount(0);
          // A screen that failed to load would pass the check.
          await expect(page.getByRole("button", { name: /^(Try again|Réessayer)$/ })).toHaveCount(
            0,
          );
          await expectAccessible(page);
          if (path === section && paths.includes(`${section}/:id`)) {
            // The first invoice of the whole list is a draft, which cannot be credited.
            if (section === "invoices") await page.goto("/invoices?filter=unpaid");
            id = await readFirstId(page, section);
          }
        }
      });
    }
  });
}
