import type { Suggestion } from "@/src/services/suggestions";

export function buildSuggestion(overrides: Partial<Suggestion> = {}): Suggestion {
  return {
    id: "suggestion-1",
    memberId: "101",
    cardNumber: "0012345",
    memberName: "Asha Rao",
    memberCategory: "student",
    title: "Godan",
    author: "Premchand",
    identifier: "",
    reason: "",
    status: "pending",
    staffNote: "",
    createdAt: "2027-01-14T19:00:00.000Z",
    ...overrides,
  };
}
