export interface LoanEvent {
  at: Date;
  /** Null when the copy has since been deleted. */
  itemId: number | null;
}

export interface DailyLoanEvents {
  events: LoanEvent[];
  /** Further events of the day that the library system can count but not list. */
  unitemizedCount: number;
}

export interface ItemLoan {
  loanId: number;
  memberId: string;
  issueDate: string;
  dueDate: string;
  returnDate: string | null;
}

export interface TitleSummary {
  biblioId: number;
  title: string;
  author: string;
}

export interface ItemHistory {
  /** Newest first. The first page also holds the open loan, if there is one. */
  loans: ItemLoan[];
  hasNextPage: boolean;
  /** Every loan of the copy, `unitemizedCount` included. */
  totalCount: number;
  unitemizedCount: number;
}

/** Every loan, whether it was made in the app or in the library system itself. */
export interface LoanHistory {
  listIssues(date: string): Promise<DailyLoanEvents>;
  listReturns(date: string): Promise<DailyLoanEvents>;
  hasIssuesBefore(date: string): Promise<boolean>;
  /** Pages count from 1. */
  getItemHistory(itemId: number, paging: { page: number; pageSize: number }): Promise<ItemHistory>;
  /** From each item id to its title's id. Deleted copies are left out. */
  getBiblioIds(itemIds: number[]): Promise<Map<number, number>>;
  /** Deleted titles are left out. */
  listTitles(biblioIds: number[]): Promise<TitleSummary[]>;
}
