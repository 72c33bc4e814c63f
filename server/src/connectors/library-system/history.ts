export type LoanHistory = Record<string, never>;
