// Exports the back office and the portals as two bundles, and merges them into dist. Within one
// bundle, Expo loads whatever two lazy chunks share on every page, so a portal would get the shell.
import { execFileSync } from "node:child_process";
import { cp, rename, rm } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import { addCompileHints } from "./compile-hints";
import { buildBackOfficeWorker, buildPortalWorker } from "./service-workers";

const OUTPUT_DIRECTORY = "dist";
const PORTAL_DIRECTORY = ".expo/portal";
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");

async function exportBundle(name: "back-office" | "portal", directory: string): Promise<void> {
  const args = [EXPO_CLI_PATH, "export", "--platform", "web", "--output-dir", directory];
  execFileSync(process.execPath, args, {
    env: { ...process.env, WEB_BUNDLE: name },
    stdio: "inherit",
  });
  await addCompileHints(directory);
}

await exportBundle("back-office", OUTPUT_DIRECTORY);
await buildBackOfficeWorker(OUTPUT_DIRECTORY);

await exportBundle("portal", PORTAL_DIRECTORY);
await rename(join(PORTAL_DIRECTORY, "index.html"), join(PORTAL_DIRECTORY, "portal.html"));
await buildPortalWorker(PORTAL_DIRECTORY);

// A file that both exports have, such as a font, is identical in both.
await cp(PORTAL_DIRECTORY, OUTPUT_DIRECTORY, { recursive: true, force: false });
await rm(PORTAL_DIRECTORY, { recursive: true });
