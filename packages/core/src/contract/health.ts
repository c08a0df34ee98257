export const HEALTH_PATH = "/api/health";

/** `service` lets the phone app tell this server from another that has a health check. */
export const HEALTH_RESPONSE = { status: "ok", service: "import-order-management" } as const;
