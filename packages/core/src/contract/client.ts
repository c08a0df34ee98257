import { ENDPOINT_NAMES, endpoints, type EndpointName, type OutputOf, type RequestOf } from "./api";
import { isWrite, type Endpoint } from "./endpoint";

/** One method per endpoint. A write gets a new idempotency key unless one is given. */
export type ApiClient = {
  [Name in EndpointName]: (
    input: RequestOf<Name>,
    idempotencyKey?: string,
  ) => Promise<OutputOf<Name>>;
};

interface ApiClientOptions {
  /** Usually `sendRequest` with a connection. */
  send: (
    endpoint: Endpoint,
    input: Record<string, unknown>,
    idempotencyKey?: string,
  ) => Promise<unknown>;
  createId: () => string;
}

export function createApiClient({ send, createId }: ApiClientOptions): ApiClient {
  const methods = ENDPOINT_NAMES.map((name) => {
    const endpoint = endpoints[name];
    const callEndpoint = (input: Record<string, unknown>, key?: string): Promise<unknown> => {
      const idempotencyKey = isWrite(endpoint) ? (key ?? createId()) : undefined;
      return send(endpoint, input, idempotencyKey);
    };
    return [name, callEndpoint];
  });
  return Object.fromEntries(methods) as ApiClient;
}
