import type { CirculationRefusal } from "@lamplight/contracts";
import type { ItemRecord, WriteOutcome } from "../connectors/library-system/circulation";
import { Refusal } from "../refusal";
import type { Services } from "../services";
import { requireMemberByCard } from "./member";

export function createRefusal({ code, message }: CirculationRefusal): Refusal {
  return new Refusal(code, message);
}

export function requireResult<Result>(outcome: WriteOutcome<Result>): Result {
  if ("refusal" in outcome) throw createRefusal(outcome.refusal);
  return outcome.result;
}

export function createItemNotFoundRefusal(barcode: string): Refusal {
  return new Refusal("ITEM_NOT_FOUND", `No book has the barcode ${barcode}.`, { field: "barcode" });
}

/** Reads both records concurrently. If both are missing, the refusal is the member's. */
export async function requireMemberAndItem(
  { card, barcode }: { card: string; barcode: string },
  services: Services
) {
  const [member, item] = await Promise.allSettled([
    requireMemberByCard(card, services),
    services.library.circulation.findItem(barcode),
  ]);
  if (member.status === "rejected") throw member.reason;
  if (item.status === "rejected") throw item.reason;
  if (!item.value) throw createItemNotFoundRefusal(barcode);
  return { member: member.value, item: item.value };
}

export function getLockKeys({ itemId }: ItemRecord, memberId: string): string[] {
  return [`item:${itemId}`, `member:${memberId}`];
}
