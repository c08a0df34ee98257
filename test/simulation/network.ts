import { randomUUID } from "node:crypto";
import { createApiClient } from "@iom/core/contract/client";
import { ATTEMPT_HEADER, IDEMPOTENCY_HEADER, sendRequest } from "@iom/core/contract/transport";
import { AppError } from "@iom/core/errors";
import type { ServerProcess } from "./cluster/server-process";
import type { Random } from "./random";

export interface NetworkFault {
  name: "loseRequest" | "loseReply" | "repeatRequest" | "delayRequest";
  onEffect: () => void;
}

/** One device's path to the servers: the real transport, a load balancer, and injected faults. */
export class Network {
  readonly api = createApiClient({
    createId: randomUUID,
    send: (...request) => this.sendWithFault(request),
  });
  /** Each of the next requests suffers one of these. */
  readonly pendingFaults: NetworkFault[] = [];
  private readonly delayedRequests = [];
  private readonly trackedReplies: Promise<unknown>[] = [];

  constructor(
    private readonly servers: readonly ServerProcess[],
    private readonly headers: Record<string, string>,
    private readonly random: Random,
  ) {}

  /** Makes `drainRequests` wait for `reply`, even if the device no longer does. */
  trackReply(reply: Promise<unknown>) {
    const outcome = Promise.allSettled([reply]);
    this.trackedReplies.push(outcome);
    return outcome;
  }

  /** Resolves once no request is under way. */
  async drainRequests() {
    this.releaseDelayedRequests();
    await Promise.all(this.trackedReplies.splice(0));
  }

  private async sendWithFault(request) {
    if (this.random.drawBoolean(25)) this.releaseDelayedRequests();
    const fault = this.pendingFaults.shift();
    fault?.onEffect();
    switch (fault?.name) {
      case "loseRequest":
        throw new AppError("unreachable");
      case "loseReply":
        await this.trackReply(this.deliverRequest(request));
        throw new AppError("unreachable");
      case "delayRequest":
        this.delayRequest(request);
        throw new AppError("unreachable");
      case "repeatRequest":
        void this.trackReply(this.deliverRequest(request));
        return this.deliverRequest(request);
      default:
        return this.deliverRequest(request);
    }
  }

  /** The transport would number the attempt on delivery, so its headers are set now. */
  private delayRequest([endpoint, input, key = ""]) {
    const headers = { [IDEMPOTENCY_HEADER]: key, [ATTEMPT_HEADER]: String(Date.now()) };
    this.delayedRequests.push({ request: [endpoint, input], headers });
  }

  private releaseDelayedRequests() {
    for (const { request, headers } of this.delayedRequests.splice(0)) {
      void this.trackReply(this.deliverRequest(request, headers));
    }
  }

  private deliverRequest(request, headers = {}) {
    const candidates = this.random.shuffleItems(this.servers);
    const { url } = candidates.find((server) => server.isReady) ?? candidates[0];
    return sendRequest({ baseUrl: url, headers: { ...this.headers, ...headers } }, ...request);
  }
}
