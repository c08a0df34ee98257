import { readdir, readFile } from "node:fs/promises";
import { isBuiltin } from "node:module";
import { join, relative } from "node:path";
import { fileURLToPath } from "node:url";
import { expect, test } from "@playwright/test";

const ROOT = fileURLToPath(new URL("../..", import.meta.url));

/** Texts of the demo company and of the stand-ins, which minifying would leave as they are. */
const DEV_TEXTS = [
  "demo@example.com",
  "Comptoir Belleville",
  "Maison Daguerre",
  "Demo Bank",
  "maildev",
];

function readText(path: string) {
  return readFile(join(ROOT, path), "utf8");
}

async function findDevTexts(directory: string) {
  const entries = await readdir(join(ROOT, directory), { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  const contents = await Promise.all(
    files.map((file) => readFile(join(file.parentPath, file.name))),
  );
  return DEV_TEXTS.filter((text) => contents.some((bytes) => bytes.includes(text)));
}

test("neither build holds a text of the demo or of a stand-in", async () => {
  expect(await findDevTexts("dev")).toEqual(DEV_TEXTS);
  expect(await findDevTexts("apps/server/dist")).toEqual([]);
  expect(await findDevTexts("apps/client/dist")).toEqual([]);
});

test("the server is built from no file of dev, test or bench", async () => {
  const { sources } = JSON.parse(await readText("apps/server/dist/main.js.map"));
  const paths = sources.map((source) => relative(ROOT, join(ROOT, "apps/server/dist", source)));
  expect(paths).toContain("connectors/osrm.ts");
  expect(paths.filter((path) => /(^|\/)(dev|test|bench)\//.test(path))).toEqual([]);
});

test("the server imports no package that npm prune --omit=dev removes", async () => {
  const { packages } = JSON.parse(await readText("package-lock.json"));
  const bundle = await readText("apps/server/dist/main.js");
  const imports = bundle.matchAll(/^(?:import.*|\}) from "((?:@[^/"]+\/)?[^/"]+)/gm);
  const names = [...imports].map(([, name]) => name).filter((name) => !isBuiltin(name));
  expect(names).toContain("fastify");

  const findPackage = (name: string) =>
    packages[`apps/server/node_modules/${name}`] ?? packages[`node_modules/${name}`];
  expect(names.filter((name) => findPackage(name).dev)).toEqual([]);
});
