import { isLinkAccess, isWrite, type Endpoint } from "@iom/core/contract/endpoint";
import { MINUTE_MS } from "@iom/core/dates";
import { AppError } from "@iom/core/errors";
import { LIMITS } from "@iom/core/limits";
import type { FastifyRequest } from "fastify";
import type { Clock } from "../ports";

/** Bounds the memory that requests with made-up tokens can take. */
const MAX_COUNTER_COUNT = 50_000;

/**
 * Counts in this server's memory, so that a read writes nothing to the database. Each client has
 * its own count, so that one cannot lock the others out of a shared catalogue.
 */
export class LinkReadLimit {
  private readonly readCounts = new Map<string, number>();
  private windowStartMs = 0;

  constructor(private readonly clock: Clock) {}

  countRequest(endpoint: Endpoint, request: FastifyRequest): void {
    if (!isLinkAccess(endpoint.access) || isWrite(endpoint)) return;

    const nowMs = this.clock.now().getTime();
    const isWindowOver = Math.abs(nowMs - this.windowStartMs) >= MINUTE_MS;
    if (isWindowOver || this.readCounts.size >= MAX_COUNTER_COUNT) {
      this.readCounts.clear();
      this.windowStartMs = nowMs;
    }

    const { token } = request.params as { token: string };
    const key = `${request.ip} ${token}`;
    const readCount = (this.readCounts.get(key) ?? 0) + 1;
    this.readCounts.set(key, readCount);
    if (readCount > LIMITS.linkReadsPerMinute) throw new AppError("rate_limited");
  }
}
