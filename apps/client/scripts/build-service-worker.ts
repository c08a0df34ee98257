// Writes the service worker that lets the picker's and the driver's pages reopen with no network.
import { readFileSync } from "node:fs";
import { generateSW } from "workbox-build";

const entryScripts = readFileSync("dist/index.html", "utf8").match(/_expo\/[^"]+\.js/g) ?? [];

const { warnings } = await generateSW({
  globDirectory: "dist",
  swDest: "dist/service-worker.js",
  // What those pages load, and so neither the back office nor the vendor files.
  globPatterns: [
    "index.html",
    ...entryScripts,
    "_expo/static/js/web/round-portals-*.js",
    "assets/**/*.woff2",
  ],
  navigateFallback: "/index.html",
  // Each visit checks for a new version, which takes over at once and serves the next load.
  skipWaiting: true,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join("\n"));
