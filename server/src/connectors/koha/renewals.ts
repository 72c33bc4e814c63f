import { NOT_ON_LOAN, type CirculationDesk } from "../library-system/circulation";
import { createLoanSchema } from "./loans";
import type { RestClient } from "./rest-client";
import { parseReply } from "./rest-reply";

// Koha 24.05 gives the reason code only inside this sentence.
const REFUSAL_PATTERN = /Renewal not authorized \((\w+)\)/;

const REFUSAL_MESSAGES: Record<string, string> = {
  too_many: "This loan has reached its renewal limit.",
  too_unseen: "This loan has reached its limit of renewals without the book present.",
  too_soon: "It is too early to renew this loan.",
  on_reserve: "Another member has reserved this title.",
  recalled: "This copy has been recalled for another member.",
  booked: "This copy is booked for another member.",
  restriction: "The member is blocked from renewing.",
  overdue: "The member cannot renew while a book is overdue.",
  onsite_checkout: "A loan for use inside the library cannot be renewed.",
  item_denied_renewal: "This copy cannot be renewed.",
  auto_account_expired: "The membership has expired.",
  auto_too_late: "It is too late to renew this loan.",
  auto_too_much_oweing: "The member owes too much to renew.",
};

export function createRenewalDesk(
  rest: RestClient,
  timeZone: string
): Pick<CirculationDesk, "renew"> {
  const loanSchema = createLoanSchema(timeZone);
  return {
    async renew(loanId) {
      const reply = await rest.sendNonIdempotent(`/checkouts/${loanId}/renewals`);
      if (reply.status === 404) return { refusal: NOT_ON_LOAN };

      const reasonCode = reply.status === 403 && REFUSAL_PATTERN.exec(reply.text)?.[1];
      if (!reasonCode) return { result: parseReply(reply, loanSchema, 201) };

      const message = REFUSAL_MESSAGES[reasonCode] ?? `Koha refused the renewal (${reasonCode}).`;
      return { refusal: { code: "RENEWAL_REFUSED", message } };
    },
  };
}
