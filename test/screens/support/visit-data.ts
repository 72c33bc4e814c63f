import type { CallableResponse, Visit } from "@lamplight/contracts";
import { buildMember } from "./test-data";

/** A visit at 10:42 am on 15 January 2027, library time. */
export function buildVisit(overrides: Partial<Visit> = {}): Visit {
  const { memberId, cardNumber, name, category } = buildMember();
  return {
    visitId: "visit1",
    visitor: { memberId, cardNumber, name },
    category,
    at: "2027-01-15T05:12:00.000Z",
    deletableForMs: 0,
    ...overrides,
  };
}

export function buildRecordVisitResponse(
  overrides: Partial<CallableResponse<"recordVisit">> = {}
): CallableResponse<"recordVisit"> {
  return { duplicate: false, visit: buildVisit(), member: buildMember(), ...overrides };
}
