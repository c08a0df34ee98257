// Writes the service workers that let the web app reopen with no network.
import { readFileSync } from "node:fs";
import { generateSW, type GenerateSWOptions } from "workbox-build";

const MAX_CHUNK_BYTES = 8_000_000;

async function buildWorker(options: GenerateSWOptions): Promise<void> {
  const { warnings } = await generateSW({
    globDirectory: "dist",
    maximumFileSizeToCacheInBytes: MAX_CHUNK_BYTES,
    // Files named by their content come from the HTTP cache, and are not downloaded twice.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [/^\/api\//, /^\/\.well-known\//],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    ...options,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}

const entryScripts = readFileSync("dist/index.html", "utf8").match(/_expo\/[^"]+\.js/g) ?? [];

// For the picker's and the driver's pages, so with neither the back office nor the vendor files.
await buildWorker({
  swDest: "dist/service-worker.js",
  globPatterns: [
    "index.html",
    ...entryScripts,
    "_expo/static/js/web/round-portals-*.js",
    "assets/**/*.woff2",
  ],
  // Each visit checks for a new version, which takes over at once and serves the next load.
  skipWaiting: true,
  cleanupOutdatedCaches: true,
});

// A new version waits for `platform/app-update.web.ts`, so that an open page keeps its lazy chunks.
await buildWorker({
  swDest: "dist/back-office-worker.js",
  globPatterns: ["index.html", "_expo/**/*.js", "assets/**/*.woff2", "vendor/barcode/*.wasm"],
  // The document readers weigh tens of megabytes, so each is kept from its first use.
  runtimeCaching: [
    { urlPattern: /\/vendor\//, handler: "NetworkFirst", options: { cacheName: "vendor" } },
  ],
});
