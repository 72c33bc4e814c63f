import { formatMoney, toMinorUnits, type CirculationRefusal } from "@lamplight/contracts";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { Settings } from "../../config/settings";

export interface ReasonContext {
  /** Koha's blockers, confirms and warnings, merged. Lower-case keys hold the details. */
  findings: Record<string, unknown>;
  memberExpiry: string | null;
  settings: Pick<Settings, "KOHA_FINE_LIMIT" | "LIBRARY_CURRENCY">;
}

type Reason = [
  code: CirculationRefusal["code"],
  message: string | ((context: ReasonContext) => string),
];

export function formatDisplayDate(date: string): string {
  return format(parseISO(date), "d MMM yyyy");
}

function describeExpiry({ memberExpiry }: ReasonContext): string {
  if (!memberExpiry) return "The membership has expired.";
  return `The membership expired on ${formatDisplayDate(memberExpiry)}.`;
}

function describeDebt({ findings, settings }: ReasonContext): string {
  const { KOHA_FINE_LIMIT: limit, LIBRARY_CURRENCY: currency } = settings;
  const debt = toMinorUnits(Number(findings.DEBT));
  // Koha's own limit can be lower than the setting, and Koha does not report it.
  const limitSuffix = debt > limit ? ` of ${formatMoney(limit, currency)}` : "";
  return `The member owes ${formatMoney(debt, currency)} in fines, over the limit${limitSuffix}.`;
}

function describeLoanLimit({ findings }: ReasonContext): string {
  const { current_loan_count: loanCount, max_loans_allowed: maxLoanCount } = findings;
  if (!Number(maxLoanCount)) return "This member's category cannot borrow this type of item.";
  return `The member is at the loan limit: ${loanCount} of ${maxLoanCount} books are out.`;
}

function describeHold({ findings }: ReasonContext): string {
  const name = [findings.resfirstname, findings.ressurname].filter(Boolean).join(" ");
  const cardSuffix = findings.rescardnumber ? ` (${findings.rescardnumber})` : "";
  return `This copy is reserved for ${name || "another member"}${cardSuffix}.`;
}

function describeOverdues({ findings }: ReasonContext): string {
  return `The member must first return their overdue books (${findings.USERBLOCKEDOVERDUE}).`;
}

function describeRentalCharge({ findings, settings }: ReasonContext): string {
  const fee = formatMoney(toMinorUnits(Number(findings.RENTALCHARGE)), settings.LIBRARY_CURRENCY);
  return `This copy has a rental fee of ${fee}. Issue it in Koha.`;
}

const MEMBER_BLOCKED: Reason = ["MEMBER_BLOCKED", "The member is blocked from borrowing."];
const FAMILY_DEBT: Reason = ["FINES_OVER_LIMIT", "Accounts linked to this member owe fines."];
const ON_LOAN: Reason = [
  "ITEM_ON_LOAN",
  "This copy is on loan to another member. Return it first.",
];
const ALREADY_ISSUED: Reason = ["ITEM_ALREADY_ISSUED", "Already on loan to this member."];
const NOT_FOR_LOAN: Reason = ["ITEM_NOT_FOR_LOAN", "This copy is not for loan."];
const RESERVED: Reason = ["ITEM_RESERVED", describeHold];
const RECALLED: Reason = ["ITEM_RESERVED", "This copy has been recalled for another member."];

/** Every blocker and confirm of Koha 24.05. The first one that applies gives the refusal's code. */
const REASONS: Record<string, Reason> = {
  EXPIRED: ["MEMBER_EXPIRED", describeExpiry],
  CARD_LOST: ["MEMBER_CARD_LOST", "This card has been reported lost."],
  DEBARRED: MEMBER_BLOCKED,
  USERBLOCKEDNOENDDATE: MEMBER_BLOCKED,
  USERBLOCKEDWITHENDDATE: MEMBER_BLOCKED,
  USERBLOCKEDOVERDUE: ["MEMBER_BLOCKED", describeOverdues],
  GNA: ["MEMBER_BLOCKED", "The member is blocked until their address is confirmed."],
  DEBT: ["FINES_OVER_LIMIT", describeDebt],
  DEBT_GUARANTEES: FAMILY_DEBT,
  DEBT_GUARANTORS: FAMILY_DEBT,
  RENEW_ISSUE: ALREADY_ISSUED,
  NO_MORE_RENEWALS: ALREADY_ISSUED,
  NO_RENEWAL_FOR_ONSITE_CHECKOUTS: ALREADY_ISSUED,
  ISSUED_TO_ANOTHER: ON_LOAN,
  RETURNED_FROM_ANOTHER: ON_LOAN,
  RETURN_IMPOSSIBLE: ON_LOAN,
  UNKNOWN_BARCODE: ["ITEM_NOT_FOUND", "This copy is no longer in the catalogue."],
  ITEM_LOST: ["ITEM_LOST", "This copy is marked lost. Clear the mark in Koha first."],
  WTHDRAWN: ["ITEM_WITHDRAWN", "This copy has been withdrawn."],
  NOT_FOR_LOAN,
  NOT_FOR_LOAN_FORCING: NOT_FOR_LOAN,
  RESTRICTED: ["ITEM_NOT_FOR_LOAN", "This copy is for restricted use only."],
  RESERVED,
  RESERVE_WAITING: RESERVED,
  TRANSFERRED: RESERVED,
  PROCESSING: RESERVED,
  RECALLED,
  RECALLED_INTRANSIT: RECALLED,
  BOOKED_TO_ANOTHER: ["ITEM_RESERVED", "This copy is booked for another member."],
  TOO_MANY: ["LOAN_LIMIT_REACHED", describeLoanLimit],
  PATRON_CANT: ["LOAN_LIMIT_REACHED", describeLoanLimit],
  BIBLIO_ALREADY_ISSUED: ["ISSUE_REFUSED", "The member already has another copy of this title."],
  AGE_RESTRICTION: ["ISSUE_REFUSED", "The member is under the age limit for this title."],
  ITEMNOTSAMEBRANCH: ["ISSUE_REFUSED", "This copy belongs to another branch."],
  BORRNOTSAMEBRANCH: ["ISSUE_REFUSED", "The member belongs to another branch."],
  STATS: ["ISSUE_REFUSED", "This card only counts use inside the library. It cannot borrow."],
  INVALID_DATE: ["ISSUE_REFUSED", "The due date would be in the past. Check Koha's loan rules."],
  BOOKED_EARLY: ["ISSUE_REFUSED", "The member's booking has not started. Issue it in Koha."],
  HIGHHOLDS: ["ISSUE_REFUSED", "This title is in demand and has a shorter loan. Issue it in Koha."],
  PREVISSUE: ["ISSUE_REFUSED", "The member has borrowed this title before. Issue it in Koha."],
  ADDITIONAL_MATERIALS: ["ISSUE_REFUSED", "This copy has parts to check. Issue it in Koha."],
  RENTALCHARGE: ["ISSUE_REFUSED", describeRentalCharge],
};

/** Joins the messages of all `reasonCodes`. An unknown code is shown as it is. */
export function describeIssueReasons(
  reasonCodes: string[],
  context: ReasonContext
): CirculationRefusal {
  const knownReasons = Object.entries(REASONS)
    .filter(([reasonCode]) => reasonCodes.includes(reasonCode))
    .map(([, [code, message]]) => ({
      code,
      message: typeof message === "string" ? message : message(context),
    }));
  const messages = new Set(knownReasons.map((reason) => reason.message));

  const unknownCodes = reasonCodes.filter((reasonCode) => !Object.hasOwn(REASONS, reasonCode));
  if (unknownCodes.length > 0) messages.add(`Koha refused the issue (${unknownCodes.join(", ")}).`);

  return { code: knownReasons[0]?.code ?? "ISSUE_REFUSED", message: [...messages].join(" ") };
}
