import { expect } from "@playwright/test";
import { getDate } from "../../apps/server/test/support/builders";
import { test } from "./support/browser-test";
import { clickButton, getField } from "./support/page-actions";

const NUMBER = "MSKU1234565";

test("acceptance 4: a container due in 15 days sends one alert, and a rerun sends none", async ({
  page,
  server,
  company,
}) => {
  const listAlertMails = () =>
    server.inbox.listMails(company.email).filter((mail) => mail.subject.includes(NUMBER));
  await page.goto("/containers/new");
  await getField(page, "Container number").fill(NUMBER);
  await page.getByLabel("Expected arrival (ETA)").fill(getDate(15));
  await clickButton(page, "Save");
  await expect(page.getByRole("heading", { name: NUMBER })).toBeVisible();

  await page.goto("/settings");
  await clickButton(page, "Run the daily checks");
  await expect.poll(listAlertMails).toHaveLength(1);

  await page.reload();
  await clickButton(page, "Run the daily checks");
  await expect(page.getByRole("status")).toHaveText("Checks done: no new alert");
  await server.drainJobs();
  expect(listAlertMails()).toHaveLength(1);

  await page.goto("/");
  await expect(page.getByRole("note")).toContainText(`${NUMBER} is due at port`);
});
