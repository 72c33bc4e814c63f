import { setTimeout as sleep } from "node:timers/promises";

import { createSeededRandom } from "../seeded-random";
import { matchesRequest, type ReceivedRequest, type RequestMatcher } from "./request-log";

export type FaultEffect =
  /** Waits, then executes the request and replies. It executes even if the caller has left. */
  | { effect: "delay"; delayMs: number }
  /** Never executes the request and never replies. */
  | { effect: "hang" }
  /** Replies with `status` (default 500) without executing. SIP2 closes the connection instead. */
  | { effect: "fail"; status?: number }
  /** Closes the connection without executing. */
  | { effect: "disconnect" }
  /** Executes the request, then closes the connection without a reply. */
  | { effect: "drop-reply" }
  /** Executes the request, then leaves the connection open without a reply. */
  | { effect: "hang-after-commit" };

export type Fault = FaultEffect & {
  /** Default: every request. */
  match?: RequestMatcher;
  /** How many requests to affect. Default: all, until the fault is removed. */
  times?: number;
  /** The chance, from 0 to 1, that a matching request is affected. Default: 1. */
  probability?: number;
  seed?: number;
};

/** The steps of answering one request, so that a fault can skip or postpone them. */
export interface Exchange<Reply> {
  execute(): Reply | Promise<Reply>;
  sendReply(reply: Reply): void;
  sendFailure(status: number): void;
  disconnect(): void;
}

interface ActiveFault {
  fault: Fault;
  remainingCount: number;
  drawRandom: () => number;
}

export class FaultInjector {
  private readonly activeFaults = new Set<ActiveFault>();

  /** Returns a function that removes the fault. The earliest fault that applies wins. */
  add(fault: Fault): () => void {
    const activeFault = {
      fault,
      remainingCount: fault.times ?? Infinity,
      drawRandom: createSeededRandom(fault.seed ?? this.activeFaults.size),
    };
    this.activeFaults.add(activeFault);
    return () => void this.activeFaults.delete(activeFault);
  }

  clear(): void {
    this.activeFaults.clear();
  }

  async runExchange<Reply>(request: ReceivedRequest, exchange: Exchange<Reply>): Promise<void> {
    const fault = this.takeFault(request);
    if (fault?.effect === "hang") return;
    if (fault?.effect === "fail") return exchange.sendFailure(fault.status ?? 500);
    if (fault?.effect === "disconnect") return exchange.disconnect();
    if (fault?.effect === "delay") await sleep(fault.delayMs, undefined, { ref: false });

    const reply = await exchange.execute();
    if (fault?.effect === "hang-after-commit") return;
    if (fault?.effect === "drop-reply") return exchange.disconnect();
    exchange.sendReply(reply);
  }

  private takeFault(request: ReceivedRequest): Fault | undefined {
    for (const activeFault of this.activeFaults) {
      const { fault, remainingCount, drawRandom } = activeFault;
      if (remainingCount === 0 || !matchesRequest(request, fault.match)) continue;
      if (drawRandom() >= (fault.probability ?? 1)) continue;
      activeFault.remainingCount -= 1;
      return fault;
    }
    return undefined;
  }
}
