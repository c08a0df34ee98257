// Imported by the back office's service worker. API requests bypass it: they would wait for it to
// start, and would keep it running, which delays the activation of a new release.
addEventListener("install", (event) => {
  event.waitUntil(event.addRoutes?.({ condition: { urlPattern: "/api/*" }, source: "network" }));
});
