import { expect } from "vitest";
import { canCreateCompany } from "../src/features/company/company-creators";
import { readSettings } from "../src/settings";
import { test } from "./support/api-test";
import { REQUIRED_SETTINGS } from "./support/required-settings";

function readCreators(setting: string | undefined) {
  return readSettings({ ...REQUIRED_SETTINGS, COMPANY_CREATORS: setting }).companyCreators;
}

test.for([
  { setting: undefined, expected: false },
  { setting: "", expected: false },
  { setting: "*", expected: true },
  { setting: "bob@example.org, Ana@Shop.Example.com,", expected: true },
  { setting: "na@shop.example.com", expected: false },
  { setting: "@shop.example.com", expected: true },
  { setting: "@example.com", expected: false },
])("COMPANY_CREATORS=$setting allows ana@shop.example.com: $expected", ({ setting, expected }) => {
  expect(canCreateCompany(readCreators(setting), "ana@shop.example.com")).toBe(expected);
});

test.for(["example.com", "*@example.com", "@"])("COMPANY_CREATORS=%s is invalid", (setting) => {
  expect(() => readCreators(setting)).toThrow("COMPANY_CREATORS must list addresses");
});

test("an unlisted address cannot create a company", async ({ server }) => {
  server.settings.companyCreators = ["@example.org"];

  await expect(server.createCompany()).rejects.toMatchObject({ code: "forbidden" });
});
