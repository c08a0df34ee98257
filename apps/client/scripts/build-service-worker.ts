// Writes the service worker that lets the picker's and the driver's pages reopen with no network.
import { generateSW } from "workbox-build";

const { warnings } = await generateSW({
  globDirectory: "dist",
  swDest: "dist/service-worker.js",
  // What those pages load, and so neither the back office nor the vendor files.
  globPatterns: [
    "index.html",
    "_expo/static/js/web/{__,index-}*.js",
    "_expo/static/js/web/round-portals-*.js",
    "assets/**/*.woff2",
  ],
  // The default would leave out the fonts, whose path contains "node_modules".
  globIgnores: [],
  navigateFallback: "/index.html",
  // Each visit checks for a new version, which takes over at once and serves the next load.
  skipWaiting: true,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join("\n"));
