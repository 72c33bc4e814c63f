export interface OpenLoan {
  loanId: number;
  biblioId: number;
  barcode: string;
  title: string;
  author: string;
  issueDate: string;
  dueDate: string;
}

export interface UnpaidCharge {
  chargeId: number;
  loanId: number | null;
  isOverdueFine: boolean;
  description: string;
  date: string;
  /** The part that is still owed, in minor units. */
  amount: number;
}

export interface Account {
  /** Unpaid charges less unused credit, in minor units. */
  balance: number;
  charges: UnpaidCharge[];
}

export interface Payment {
  /** Minor units. */
  amount: number;
  note: string;
  /** Stored with the payment, so that hasPayment can find it after a lost reply. */
  reference: string;
}

export interface MemberAccounts {
  listOpenLoans(memberId: string): Promise<OpenLoan[]>;
  getAccount(memberId: string): Promise<Account>;
  recordPayment(memberId: string, payment: Payment): Promise<void>;
  hasPayment(memberId: string, reference: string): Promise<boolean>;
}
