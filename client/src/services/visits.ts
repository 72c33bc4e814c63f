import type { CallableResponse, Visit, VisitPage } from "@lamplight/contracts";
import { callFunction } from "./call-function";
import { playHaptic } from "./device/haptics";

export type RecordedVisit = CallableResponse<"recordVisit">;

export interface ListedVisit extends Visit {
  /** When the delete window closes, in epoch milliseconds by this device's clock. */
  deletableUntilMs: number;
}

function toListPage({ visits, nextCursor }: VisitPage) {
  const receivedAtMs = Date.now();
  const items = visits.map((visit): ListedVisit => ({
    ...visit,
    deletableUntilMs: receivedAtMs + visit.deletableForMs,
  }));
  return { items, nextCursor };
}

export async function listTodayVisits(cursor: string | undefined) {
  const response = await callFunction("listTodayVisits", { cursor });
  return { ...toListPage(response), summary: response.counts };
}

export async function listMemberVisits(memberId: string, cursor: string | undefined) {
  return toListPage(await callFunction("listMemberVisits", { memberId, cursor }));
}

/** Plays a haptic for the outcome, because staff at the gate do not watch the screen. */
export async function recordVisit(card: string): Promise<RecordedVisit> {
  try {
    const result = await callFunction("recordVisit", { card });
    playHaptic(result.duplicate || result.member.status !== "active" ? "warning" : "success");
    return result;
  } catch (error) {
    playHaptic("error");
    throw error;
  }
}

export async function deleteVisit(visitId: string): Promise<void> {
  await callFunction("deleteVisit", { visitId });
}
