import type { CirculationRefusal } from "@lamplight/contracts";
import type { Settings } from "../../config/settings";
import {
  WriteNotSentError,
  type Borrower,
  type CirculationDesk,
  type ItemStatus,
} from "../library-system/circulation";
import { availabilitySchema, listRefusingCodes } from "./availability";
import { describeIssueReasons, formatDisplayDate } from "./issue-reasons";
import { createLoanSchema, type LoanReader } from "./loans";
import type { RestClient } from "./rest-client";
import { parseReply } from "./rest-reply";

// A blocker gives 403 and a confirm gives 412. Neither reply has the figures.
const REFUSED_STATUSES = [403, 412];

const RECORD_CHANGED: CirculationRefusal = {
  code: "ISSUE_REFUSED",
  message: "The member or the copy has just changed in Koha. Scan the book again.",
};

function throwWriteNotSent(error: Error): never {
  throw new WriteNotSentError(error.message);
}

export function createIssueDesk(
  rest: RestClient,
  loans: LoanReader,
  settings: Settings
): Pick<CirculationDesk, "findIssueRefusal" | "issue"> {
  const loanSchema = createLoanSchema(settings.LIBRARY_TIME_ZONE);

  /** The checks that Koha's write omits, depending on IssueLostItem and AutoReturnCheckedOutItems. */
  async function findItemRefusal(member: Borrower, item: ItemStatus) {
    const context = { findings: {}, memberExpiry: member.expiry, settings };
    if (item.isLost) return describeIssueReasons(["ITEM_LOST"], context);

    const loan = item.isOnLoan ? await loans.findOpenLoan({ itemId: item.itemId }) : null;
    if (!loan) return null;

    const reasonCode = loan.memberId === member.memberId ? "RENEW_ISSUE" : "ISSUED_TO_ANOTHER";
    const { code, message } = describeIssueReasons([reasonCode], context);
    return { code, message: `${message} Due ${formatDisplayDate(loan.dueDate)}.` };
  }

  async function checkAvailability(member: Borrower, item: ItemStatus) {
    const query = { patron_id: member.memberId, item_id: item.itemId };
    const reply = await rest.send("GET", "/checkouts/availability", { query });
    const availability = parseReply(reply, availabilitySchema);
    const { blockers, confirms, warnings } = availability;

    const reasonCodes = listRefusingCodes(availability, settings.KOHA_FINE_LIMIT);
    if (reasonCodes.length > 0) {
      const findings = { ...warnings, ...confirms, ...blockers };
      const context = { findings, memberExpiry: member.expiry, settings };
      return { refusal: describeIssueReasons(reasonCodes, context), debtToken: null };
    }
    // The token overrides exactly the confirms it was made for: here, a debt within the limit.
    return {
      refusal: null,
      debtToken: "DEBT" in confirms ? availability.confirmation_token : null,
    };
  }

  /** Returns null if Koha refuses. */
  async function createCheckout(member: Borrower, item: ItemStatus, token: string | null) {
    const reply = await rest.send("POST", "/checkouts", {
      query: token ? { confirmation: token } : {},
      body: { patron_id: Number(member.memberId), item_id: item.itemId },
    });
    return REFUSED_STATUSES.includes(reply.status) ? null : parseReply(reply, loanSchema, 201);
  }

  return {
    async findIssueRefusal(member, item) {
      const itemRefusal = await findItemRefusal(member, item);
      return itemRefusal ?? (await checkAvailability(member, item)).refusal;
    },

    async issue(member, item) {
      const itemRefusal = await findItemRefusal(member, item).catch(throwWriteNotSent);
      if (itemRefusal) return { refusal: itemRefusal };

      // The write repeats Koha's checks, so availability is needed only for a reason or a token.
      if (member.balance <= 0) {
        const loan = await createCheckout(member, item, null);
        if (loan) return { result: loan };
      }

      const { refusal, debtToken } = await checkAvailability(member, item).catch(throwWriteNotSent);
      if (refusal) return { refusal };
      const loan = await createCheckout(member, item, debtToken);
      return loan ? { result: loan } : { refusal: RECORD_CHANGED };
    },
  };
}
