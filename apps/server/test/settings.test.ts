import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { CONNECTOR_SETTING_NAMES, createConnectors } from "../../../connectors/create-connectors";
import { readSettings, SETTING_NAMES } from "../src/settings";
import { REQUIRED_SETTINGS } from "./support/required-settings";

const S3 = {
  S3_BUCKET_URL: "http://127.0.0.1/files/",
  S3_REGION: "fr-par",
  S3_ACCESS_KEY_ID: "id",
  S3_SECRET_ACCESS_KEY: "secret",
};

async function readDocumentedSettings() {
  const page = await readFile("docs/deployment.md", "utf8");
  const rows = [...page.matchAll(/^\| `([A-Z\d_]+)` +\| (.+?) +\|/gm)];
  return rows.map(([, name, defaultText]) => ({ name, defaultText }));
}

test("the table in the docs lists each setting once", async () => {
  const names = (await readDocumentedSettings()).map(({ name }) => name);
  expect(names.sort()).toEqual([...SETTING_NAMES, ...CONNECTOR_SETTING_NAMES].sort());
});

test("the table marks the required settings", async () => {
  const rows = (await readDocumentedSettings()).filter((row) => row.defaultText === "required");
  expect(rows.map(({ name }) => name)).toEqual(Object.keys(REQUIRED_SETTINGS));
});

test("the table gives the real defaults", async () => {
  const defaults = (await readDocumentedSettings())
    .filter(({ defaultText }) => defaultText.startsWith("`"))
    .map(({ name, defaultText }) => [name, defaultText.replaceAll("`", "")]);
  expect(defaults).toContainEqual(["PORT", "3000"]);
  expect(readSettings({ ...REQUIRED_SETTINGS, ...Object.fromEntries(defaults) })).toEqual(
    readSettings(REQUIRED_SETTINGS),
  );
});

test.for(Object.keys(REQUIRED_SETTINGS))("an empty %s is missing", (name) => {
  expect(() => readSettings({ ...REQUIRED_SETTINGS, [name]: " " })).toThrow(`${name} is required`);
});

test("empty optional settings take their defaults, and an empty MAP_TILE_URL means no tiles", () => {
  const names = [...SETTING_NAMES, ...CONNECTOR_SETTING_NAMES];
  const environment = {
    ...Object.fromEntries(names.map((name) => [name, ""])),
    ...REQUIRED_SETTINGS,
  };
  expect(readSettings(environment)).toEqual({ ...readSettings(REQUIRED_SETTINGS), mapTiles: null });
  expect(createConnectors(environment)).toEqual({});
});

test("the S3 settings replace the disk", () => {
  expect(readSettings({ ...REQUIRED_SETTINGS, ...S3 }).storage).toEqual({
    bucketUrl: "http://127.0.0.1/files",
    region: "fr-par",
    accessKeyId: "id",
    secretAccessKey: "secret",
  });
});

test.for([
  [{ PORT: "http" }, "PORT must be a port number"],
  [{ DATABASE_POOL_SIZE: "2" }, "DATABASE_POOL_SIZE must be 6 or more"],
  [{ LOG_LEVEL: "loud" }, "LOG_LEVEL must be debug, info, warn or error"],
  [{ MAIL_FROM: "Orders" }, "MAIL_FROM must hold an email address"],
  [{ TRUSTED_PROXIES: "true" }, "TRUSTED_PROXIES must list IP addresses"],
  [{ CREDENTIALS_KEY: "short" }, "CREDENTIALS_KEY must be 64 hexadecimal digits"],
  [{ ...S3, S3_SECRET_ACCESS_KEY: "" }, "S3_SECRET_ACCESS_KEY is required with the other S3_*"],
  [{ ...S3, S3_BUCKET_URL: "s3://files" }, "S3_BUCKET_URL must be an http or https URL"],
  [{ ...S3, FILES_DIRECTORY: "/srv/files" }, "FILES_DIRECTORY cannot be set with S3_*"],
])("refuses %o", ([environment, message]) => {
  expect(() => readSettings({ ...REQUIRED_SETTINGS, ...environment })).toThrow(message);
});

test.for([
  [{ OSRM_URL: "http://user:secret@127.0.0.1" }, "OSRM_URL must have no credentials"],
  [{ VESSELFINDER_SATELLITE: "true" }, "VESSELFINDER_KEY is required"],
])("refuses the connector settings %o", ([environment, message]) => {
  expect(() => createConnectors(environment)).toThrow(message);
});
