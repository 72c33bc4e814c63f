import type { CirculationRefusal, MemberName } from "@lamplight/contracts";
import { LibraryUnavailableError } from "./errors";
import type { MemberRecord } from "./members";

/** The failure came before the write was sent, so the library system is unchanged. */
export class WriteNotSentError extends LibraryUnavailableError {}

export type Borrower = Pick<MemberRecord, "memberId" | "expiry" | "balance">;

export interface ItemStatus {
  itemId: number;
  barcode: string;
  isOnLoan: boolean;
  isLost: boolean;
  isWithdrawn: boolean;
  /** By the library system's clock. Every issue and return moves it. */
  changedAt: Date;
}

export interface ItemRecord extends ItemStatus {
  title: string;
}

export interface LoanRecord {
  loanId: number;
  itemId: number;
  memberId: string;
  issuedAt: Date;
  dueAt: Date;
  dueDate: string;
  renewalCount: number;
}

export type LoanFilter = { itemId: number } | { loanId: number };

/** Where a returned copy goes. Both fields are null if it goes back on the shelf. */
export interface ItemRouting {
  reservedFor: MemberName | null;
  transferTo: string | null;
}

export type WriteOutcome<Result> = { result: Result } | { refusal: CirculationRefusal };

export interface CirculationDesk {
  findItem(barcode: string): Promise<ItemRecord | null>;
  /** Faster than `findItem`, for a write, which needs no title. */
  findItemStatus(barcode: string): Promise<ItemStatus | null>;
  /** Faster than `members.findByCard`, which also counts loans. */
  findBorrower(cardNumber: string): Promise<Borrower | null>;
  findOpenLoan(filter: LoanFilter): Promise<LoanRecord | null>;
  listFinishedLoans(filter: LoanFilter): Promise<LoanRecord[]>;
  /** Reads only. Returns null if `issue` would succeed. */
  findIssueRefusal(member: Borrower, item: ItemStatus): Promise<CirculationRefusal | null>;
  /** Makes every check. It never renews, and never takes a copy from another member. */
  issue(member: Borrower, item: ItemStatus): Promise<WriteOutcome<LoanRecord>>;
  renew(loanId: number): Promise<WriteOutcome<LoanRecord>>;
  /** `item` must be on loan: a check-in clears the lost mark even when it is refused. */
  checkIn(item: ItemStatus, returnedAt: Date): Promise<WriteOutcome<ItemRouting>>;
  /** The overdue fine that the return of this loan charged, in minor units. */
  getReturnFine(loan: LoanRecord): Promise<number>;
  /** Reads the reservation that a check-in set the copy aside for. */
  findItemHold(itemId: number): Promise<{ memberId: string; transferTo: string | null } | null>;
}

export const NOT_ON_LOAN: CirculationRefusal = {
  code: "ITEM_NOT_ON_LOAN",
  message: "Item not on loan",
};
