import { ENDPOINT_NAMES, endpoints } from "@iom/core/contract/api";
import type { ApiClient } from "@iom/core/contract/client";
import { isLinkAccess } from "@iom/core/contract/endpoint";
import { auditSamples } from "./audit";
import { bankSamples } from "./bank";
import { buyingSamples } from "./buying";
import { companySamples } from "./company";
import { documentSamples } from "./documents";
import { createExportSamples } from "./exports";
import { forecastSamples } from "./forecasts";
import { onboardingSamples } from "./onboarding";
import { orderSamples } from "./orders";
import { paymentDraftSamples } from "./payment-drafts";
import { portalSamples } from "./portals";
import { importProgressSamples } from "./import-progress";
import { roundSamples } from "./rounds";
import { sellingSamples } from "./selling";
import { stockSamples } from "./stock";
import { teamSamples } from "./team";
import { verdictSamples } from "./verdicts";

/**
 * For each scoped endpoint, a function that creates the records it needs and returns a valid input.
 * The tests that cover the whole API fail on an endpoint that has none.
 */
const samples = {
  ...auditSamples,
  ...bankSamples,
  ...buyingSamples,
  ...companySamples,
  ...importProgressSamples,
  ...documentSamples,
  ...createExportSamples(prepareSampleRequest),
  ...forecastSamples,
  ...onboardingSamples,
  ...orderSamples,
  ...paymentDraftSamples,
  ...portalSamples,
  ...roundSamples,
  ...sellingSamples,
  ...stockSamples,
  ...teamSamples,
  ...verdictSamples,
};

export const MEMBER_ENDPOINT_NAMES = ENDPOINT_NAMES.filter((name) =>
  Array.isArray(endpoints[name].access),
);

export const LINK_ENDPOINT_NAMES = ENDPOINT_NAMES.filter((name) =>
  isLinkAccess(endpoints[name].access),
);

export async function prepareSampleRequest(name: string, api: ApiClient, context: object) {
  if (!(name in samples)) throw new Error(`endpoint ${name} has no sample request in test/samples`);
  return samples[name](api, context);
}
