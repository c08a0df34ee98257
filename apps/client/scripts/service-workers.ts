// Writes the service workers that let the web app reopen with no network.
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { generateSW, type GenerateSWOptions } from "workbox-build";

const MAX_CHUNK_BYTES = 8_000_000;

async function buildWorker(options: GenerateSWOptions): Promise<void> {
  const { warnings } = await generateSW({
    maximumFileSizeToCacheInBytes: MAX_CHUNK_BYTES,
    // Files named by their content come from the HTTP cache, and are not downloaded twice.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    ...options,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}

/** For the picker's and the driver's pages, so with neither the map nor the vendor files. */
export async function buildPortalWorker(directory: string): Promise<void> {
  const page = await readFile(join(directory, "portal.html"), "utf8");
  const entryScripts = page.match(/_expo\/[^"]+\.js/g) ?? [];
  await buildWorker({
    globDirectory: directory,
    swDest: join(directory, "service-worker.js"),
    globPatterns: [
      "portal.html",
      ...entryScripts,
      "_expo/static/js/web/round-portals-*.js",
      "assets/**/*.woff2",
    ],
    navigateFallback: "/portal.html",
    // Each visit checks for a new version, which takes over at once and serves the next load.
    skipWaiting: true,
    cleanupOutdatedCaches: true,
  });
}

/** A new version waits for `platform/app-update.web.ts`, so that an open page keeps its lazy chunks. */
export async function buildBackOfficeWorker(directory: string): Promise<void> {
  await buildWorker({
    globDirectory: directory,
    swDest: join(directory, "back-office-worker.js"),
    globPatterns: [
      "index.html",
      "_expo/**/*.js",
      "assets/**/*.woff2",
      "vendor/barcode/*.wasm",
      "vendor/leaflet/*.css",
    ],
    importScripts: ["worker-routes.js"],
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [/^\/api\//, /^\/\.well-known\//, /^\/p\//],
    // The document readers weigh tens of megabytes, so each is kept from its first use.
    runtimeCaching: [
      { urlPattern: /\/vendor\//, handler: "NetworkFirst", options: { cacheName: "vendor" } },
    ],
  });
}
