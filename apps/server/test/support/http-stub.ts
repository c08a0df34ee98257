import { once } from "node:events";
import { createServer, type IncomingHttpHeaders } from "node:http";
import { buffer } from "node:stream/consumers";

export interface StubRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

interface StubResponse {
  status?: number;
  headers?: Record<string, string>;
  /** Sent as JSON, unless it is text or bytes. */
  body?: unknown;
}

/** An HTTP server on loopback that records its requests. A test may replace `respond`. */
export async function startHttpStub(
  respond: (request: StubRequest) => StubResponse | Promise<StubResponse>,
) {
  const server = createServer(async (incoming, outgoing) => {
    const request = {
      method: incoming.method,
      url: new URL(incoming.url, stub.url),
      headers: incoming.headers,
      body: await buffer(incoming),
    };
    stub.requests.push(request);
    const { status = 200, headers, body = "" } = await stub.respond(request);
    const isRaw = typeof body === "string" || body instanceof Uint8Array;
    outgoing.writeHead(status, headers).end(isRaw ? body : JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const stub = {
    url: `http://127.0.0.1:${server.address().port}`,
    requests: [] as StubRequest[],
    respond,
    /** Leaves requests unanswered until the returned function is called. */
    pause() {
      const controller = new AbortController();
      const resumed = once(controller.signal, "abort");
      stub.respond = (request) => resumed.then(() => respond(request));
      return () => controller.abort();
    },
    stop: () => server.close().closeAllConnections(),
  };
  return stub;
}
