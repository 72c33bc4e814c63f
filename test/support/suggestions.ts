import { randomUUID } from "node:crypto";
import type { SuggestionText } from "@lamplight/contracts";
import type { CallableClient } from "./callable-client";

export function createSuggestionRequest(text: Partial<SuggestionText> = {}) {
  return { title: "Godan", author: "Premchand", ...text, requestId: randomUUID() };
}

/** Submits "Suggestion 1" to "Suggestion <count>" in order, and returns their ids. */
export async function submitSuggestions(member: CallableClient, count: number): Promise<string[]> {
  const ids = [];
  for (let number = 1; number <= count; number++) {
    const request = createSuggestionRequest({ title: `Suggestion ${number}` });
    ids.push((await member.call("createSuggestion", request)).id);
  }
  return ids;
}
