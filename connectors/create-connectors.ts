import { BaseUrl, createSettingsError, parseEnvironment } from "@iom/server/environment";
import type { Ports } from "@iom/server/ports";
import { z } from "zod";
import { createOsrmRouting } from "./osrm";
import { createQontoBank } from "./qonto/qonto";
import { createVesselFinderTracker } from "./vesselfinder";

const ConnectorEnvironment = z.object({
  OSRM_URL: BaseUrl.optional(),
  QONTO_URL: BaseUrl.optional(),
  VESSELFINDER_KEY: z.string().optional(),
  VESSELFINDER_SATELLITE: z.stringbool("must be true or false").optional(),
  VESSELFINDER_URL: BaseUrl.optional(),
});

export const CONNECTOR_SETTING_NAMES = Object.keys(ConnectorEnvironment.shape);

type Connectors = Pick<Ports, "routing" | "vessels" | "bank">;

/** The connectors that `environment` configures. None is called, so an outage never stops a start. */
export function createConnectors(environment: NodeJS.ProcessEnv): Connectors {
  const data = parseEnvironment(ConnectorEnvironment, environment);
  const connectors: Connectors = {};
  if (data.OSRM_URL) connectors.routing = createOsrmRouting(data.OSRM_URL);
  if (data.QONTO_URL) connectors.bank = createQontoBank(data.QONTO_URL);

  if (data.VESSELFINDER_KEY) {
    connectors.vessels = createVesselFinderTracker({
      baseUrl: data.VESSELFINDER_URL ?? "https://api.vesselfinder.com",
      key: data.VESSELFINDER_KEY,
      usesSatellite: data.VESSELFINDER_SATELLITE ?? false,
    });
  } else if (data.VESSELFINDER_URL || data.VESSELFINDER_SATELLITE) {
    throw createSettingsError([
      "VESSELFINDER_KEY is required with the other VESSELFINDER_* settings",
    ]);
  }
  return connectors;
}
