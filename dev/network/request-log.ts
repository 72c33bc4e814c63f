export interface ReceivedRequest {
  protocol: "http" | "sip2";
  /** "POST /checkouts" (the path has no /api/v1), "SIP2 login", "SIP2 status" or "SIP2 checkin". */
  name: string;
  query: Record<string, string>;
  /** The parsed HTTP body, or the raw SIP2 message. */
  body: unknown;
}

/** A string must equal the request's `name`; a regular expression is searched for in it. */
export type RequestMatcher = string | RegExp | ((request: ReceivedRequest) => boolean);

export function matchesRequest(request: ReceivedRequest, matcher?: RequestMatcher): boolean {
  if (matcher === undefined) return true;
  if (typeof matcher === "string") return request.name === matcher;
  if (typeof matcher === "function") return matcher(request);
  return request.name.search(matcher) !== -1;
}

const MAX_ENTRY_COUNT = 200_000;

export class RequestLog {
  /** The most requests that were unanswered at one moment since the last `clear`. */
  peakInFlight = 0;
  private inFlightCount = 0;
  private entries: ReceivedRequest[] = [];

  list(matcher?: RequestMatcher): ReceivedRequest[] {
    return this.entries.filter((request) => matchesRequest(request, matcher));
  }

  count(matcher?: RequestMatcher): number {
    return this.list(matcher).length;
  }

  clear(): void {
    this.entries = [];
    this.peakInFlight = this.inFlightCount;
  }

  recordStart(request: ReceivedRequest): void {
    if (this.entries.length >= MAX_ENTRY_COUNT) this.entries.splice(0, MAX_ENTRY_COUNT / 2);
    this.entries.push(request);
    this.inFlightCount += 1;
    this.peakInFlight = Math.max(this.peakInFlight, this.inFlightCount);
  }

  recordEnd(): void {
    this.inFlightCount -= 1;
  }
}
