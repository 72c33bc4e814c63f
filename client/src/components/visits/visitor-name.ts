import type { Visit } from "@lamplight/contracts";

export function getVisitorName({ visitor }: Visit): string {
  return visitor?.name ?? "Anonymous visitor";
}
