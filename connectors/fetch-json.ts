import { z } from "zod";

export class HttpStatusError extends Error {
  readonly status: number;

  constructor(serviceName: string, status: number) {
    super(`${serviceName} answered with status ${status}`);
    this.status = status;
  }
}

interface JsonRequest<Body> {
  serviceName: string;
  url: string;
  schema: z.ZodType<Body>;
  signal: AbortSignal;
  headers?: Record<string, string>;
  /** The statuses whose body `schema` describes. */
  statuses?: readonly number[];
}

/** Its errors quote neither the URL nor the body, which may hold a key or a customer's data. */
export async function fetchJson<Body>(request: JsonRequest<Body>): Promise<Body> {
  const { serviceName, url, schema, signal, headers, statuses = [200] } = request;
  const response = await fetch(url, {
    headers: { accept: "application/json", "user-agent": "import-order-management", ...headers },
    // Following a redirect could hand the credentials to another host.
    redirect: "manual",
    signal,
  });
  const text = await response.text();
  if (!statuses.includes(response.status)) throw new HttpStatusError(serviceName, response.status);

  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    const problem = error instanceof z.ZodError ? z.prettifyError(error) : "not JSON";
    throw new Error(`${serviceName} sent an invalid response: ${problem}`);
  }
}
