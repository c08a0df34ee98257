/** Apart from their schemas, so that a portal can call these endpoints without loading zod. */
export const PORTAL_ROUTES = {
  getPortal: { method: "GET", path: "/api/portals/:token" },
  getPortalImage: { method: "GET", path: "/api/portals/:token/images/:key" },
  getCatalogue: { method: "GET", path: "/api/portals/:token/catalogue" },
  getCatalogueDetails: { method: "GET", path: "/api/portals/:token/catalogue/:id" },
} as const;
