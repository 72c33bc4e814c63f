import type { CallableResponse, ScannedItem } from "@lamplight/contracts";
import { buildMember } from "./test-data";
import type { CallableHandlers } from "./test-dependencies";

export const ASHA = buildMember({ memberId: "1", cardNumber: "S1", name: "Asha Rao" });
export const RAVI = buildMember({ memberId: "2", cardNumber: "S2", name: "Ravi Nair" });

export function buildScannedItem(
  barcode: string,
  overrides: Partial<ScannedItem> = {}
): ScannedItem {
  return {
    barcode,
    title: `Title ${barcode}`,
    isLost: false,
    isWithdrawn: false,
    refusal: null,
    loan: null,
    ...overrides,
  };
}

export function buildReturnResponse(overrides: Partial<CallableResponse<"returnItem">> = {}) {
  return {
    fine: 0,
    wasLost: false,
    reservedFor: null,
    transferTo: null,
    ...overrides,
  };
}

/** S1 and S2 are cards. Every code that starts with B is a copy, and every write succeeds. */
export function buildDeskHandlers(): CallableHandlers {
  return {
    checkScan({ mode, code }) {
      const loan = mode === "return" ? { loanId: 7, dueDate: "2027-01-05", borrower: ASHA } : null;
      return {
        member: [ASHA, RAVI].find((member) => member.cardNumber === code) ?? null,
        item: /^b/i.test(code) ? buildScannedItem(code.toUpperCase(), { loan }) : null,
      };
    },
    issueItem: () => ({ dueDate: "2027-01-22" }),
    renewItem: () => ({ dueDate: "2027-02-05" }),
    returnItem: () => buildReturnResponse(),
  };
}
