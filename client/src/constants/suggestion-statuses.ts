import type { SuggestionStatus } from "@lamplight/contracts";
import type { Tone } from "./tones";

export const SUGGESTION_STATUS_BADGES: Record<SuggestionStatus, { label: string; tone: Tone }> = {
  pending: { label: "Pending", tone: "warning" },
  accepted: { label: "Accepted", tone: "info" },
  ordered: { label: "Ordered", tone: "info" },
  available: { label: "Available", tone: "success" },
  rejected: { label: "Rejected", tone: "danger" },
};
