import { randomUUID } from "node:crypto";
import { createApiClient } from "@iom/core/contract/client";
import { sendRequest } from "@iom/core/contract/transport";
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
        await this.deliverUnobserved(request);
        throw new AppError("unreachable");
      case "delayRequest":
        this.delayedRequests.push(request);
        throw new AppError("unreachable");
      case "repeatRequest":
        void this.deliverUnobserved(request);
        return this.deliverRequest(request);
      default:
        return this.deliverRequest(request);
    }
  }

  private releaseDelayedRequests() {
    for (const request of this.delayedRequests.splice(0)) void this.deliverUnobserved(request);
  }

  private deliverUnobserved(request) {
    return this.trackReply(this.deliverRequest(request));
  }

  private deliverRequest(request) {
    const candidates = this.random.shuffleItems(this.servers);
    const { url } = candidates.find((server) => server.isReady) ?? candidates[0];
    return sendRequest({ baseUrl: url, headers: this.headers }, ...request);
  }
}
