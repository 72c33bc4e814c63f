import type { CirculationRefusal } from "@lamplight/contracts";
import {
  NOT_ON_LOAN,
  type ItemStatus,
  type WriteOutcome,
} from "../connectors/library-system/circulation";
import { Refusal } from "../refusal";
import type { Services } from "../services";
import { createMemberNotFoundRefusal } from "./member";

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

/** The library system is not asked, because even a refused check-in can change the copy. */
export function describeNotOnLoan({ isWithdrawn }: ItemStatus): CirculationRefusal {
  if (!isWithdrawn) return NOT_ON_LOAN;
  return { ...NOT_ON_LOAN, message: `${NOT_ON_LOAN.message}. It is withdrawn: do not shelve it.` };
}

export async function requireMemberAndItem(
  { card, barcode }: { card: string; barcode: string },
  { library }: Services
) {
  const [member, item] = await Promise.all([
    library.circulation.findBorrower(card),
    library.circulation.findItemStatus(barcode),
  ]);
  if (!member) throw createMemberNotFoundRefusal(card);
  if (!item) throw createItemNotFoundRefusal(barcode);
  return { member, item };
}

export function getLockKeys({ itemId }: ItemStatus, memberId: string): string[] {
  return [`item:${itemId}`, `member:${memberId}`];
}
