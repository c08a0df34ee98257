/** Apart from their schemas, so that a portal can call these endpoints without loading zod. */
export const PORTAL_ROUTES = {
  getPortal: { method: "GET", path: "/api/portals/:token" },
  getPortalImage: { method: "GET", path: "/api/portals/:token/images/:key" },
  getCatalogue: { method: "GET", path: "/api/portals/:token/catalogue" },
  getCatalogueDetails: { method: "GET", path: "/api/portals/:token/catalogue/:id" },

  getPickList: { method: "GET", path: "/api/portals/:token/picks" },
  validatePick: { method: "PUT", path: "/api/portals/:token/picks/:orderId" },
  getDriverRound: { method: "GET", path: "/api/portals/:token/round" },
  startRound: { method: "POST", path: "/api/portals/:token/round/start" },
  endStop: { method: "PUT", path: "/api/portals/:token/round/stops/:stopId" },
  reportPosition: { method: "PUT", path: "/api/portals/:token/round/position" },
  getStoreDelivery: { method: "GET", path: "/api/portals/:token/deliveries/:orderId" },
  downloadStoreDeliveryNote: {
    method: "GET",
    path: "/api/portals/:token/deliveries/:orderId/note",
  },

  getStoreCatalogue: { method: "GET", path: "/api/portals/:token/products" },
  setRestockWatch: { method: "PUT", path: "/api/portals/:token/products/:productId/watch" },
  submitOrder: { method: "POST", path: "/api/portals/:token/orders" },
  withdrawOrder: { method: "POST", path: "/api/portals/:token/orders/:id/withdraw" },
  listPortalOrders: { method: "GET", path: "/api/portals/:token/orders" },
  getPortalOrder: { method: "GET", path: "/api/portals/:token/orders/:id" },
  listPortalInvoices: { method: "GET", path: "/api/portals/:token/invoices" },
  downloadPortalInvoice: { method: "GET", path: "/api/portals/:token/invoices/:id/pdf" },
} as const;

/** How many products the store portal requests before it needs the whole catalogue. */
export const FIRST_PRODUCT_COUNT = 120;
