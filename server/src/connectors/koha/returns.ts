import { toMinorUnits } from "@lamplight/contracts";
import { z } from "zod";
import type { ConnectorDependencies } from "../dependencies";
import { NOT_ON_LOAN, type CirculationDesk } from "../library-system/circulation";
import type { RestClient } from "./rest-client";
import { createSip2Client } from "./sip2/client";
import type { CheckInReply } from "./sip2/messages";

const NOT_ON_LOAN_SCREEN_MESSAGE = "Item not checked out";
// A hold for collection at this branch, and at another.
const HOLD_ALERT_TYPES = ["01", "02"];

const debitSchema = z.object({
  type: z.string().nullable(),
  status: z.string().nullable(),
  amount: z.number(),
});

const holdSchema = z.object({
  patron_id: z.coerce.string(),
  pickup_library_id: z.string().nullable(),
  /** Null until a copy is set aside. */
  status: z.string().nullable(),
});

function isNotOnLoan({ isAccepted, borrowerCard, screenMessage }: CheckInReply): boolean {
  // With checked_in_ok on the SIP2 account, Koha accepts such a check-in but names no borrower.
  return isAccepted ? borrowerCard === null : screenMessage === NOT_ON_LOAN_SCREEN_MESSAGE;
}

function getHoldMember({ alertType, holdCard, holdName }: CheckInReply) {
  if (!HOLD_ALERT_TYPES.includes(alertType ?? "")) return null;
  return { name: holdName?.trim() ?? "", cardNumber: holdCard ?? "" };
}

/** Koha 24.05 has no REST check-in, so the write goes through SIP2. */
export function createReturnDesk(
  rest: RestClient,
  { settings, clock }: ConnectorDependencies
): Pick<CirculationDesk, "checkIn" | "getReturnFine" | "findItemHold"> {
  const sip2 = createSip2Client(settings, clock);

  function getTransferTarget(libraryId: string | null): string | null {
    const isOwnBranch = libraryId?.toUpperCase() === settings.KOHA_LIBRARY_ID.toUpperCase();
    return libraryId && !isOwnBranch ? libraryId : null;
  }

  return {
    async checkIn(item, returnedAt) {
      const reply = await sip2.checkIn(item.barcode, returnedAt);
      if (isNotOnLoan(reply)) return { refusal: NOT_ON_LOAN };
      if (!reply.isAccepted) {
        const message = reply.screenMessage || "Koha refused the return.";
        return { refusal: { code: "RETURN_REFUSED", message } };
      }
      const transferTo = getTransferTarget(reply.destination);
      return { result: { reservedFor: getHoldMember(reply), transferTo } };
    },

    async getReturnFine({ memberId, loanId }) {
      // Unlike /account, this list includes paid lines.
      const debits = await rest.list(`/patrons/${memberId}/account/debits`, debitSchema, {
        filter: { checkout_id: loanId },
      });
      return debits
        .filter((debit) => debit.type === "OVERDUE" && debit.status === "RETURNED")
        .reduce((total, debit) => total + toMinorUnits(debit.amount), 0);
    },

    async findItemHold(itemId) {
      const holds = await rest.list("/holds", holdSchema, { filter: { item_id: itemId } });
      const hold = holds.find((candidate) => candidate.status !== null);
      if (!hold) return null;
      return { memberId: hold.patron_id, transferTo: getTransferTarget(hold.pickup_library_id) };
    },
  };
}
