import { toLibraryDate } from "@lamplight/contracts";
import { z } from "zod";
import type { CirculationDesk, LoanFilter, LoanRecord } from "../library-system/circulation";
import type { RestClient } from "./rest-client";

export type LoanReader = Pick<CirculationDesk, "findOpenLoan" | "listFinishedLoans">;

export function createLoanSchema(timeZone: string): z.ZodType<LoanRecord> {
  return z
    .object({
      checkout_id: z.int(),
      item_id: z.int(),
      patron_id: z.int(),
      checkout_date: z.coerce.date(),
      due_date: z.coerce.date(),
      renewals_count: z.int().nullish(),
    })
    .transform((checkout) => ({
      loanId: checkout.checkout_id,
      itemId: checkout.item_id,
      memberId: String(checkout.patron_id),
      issuedAt: checkout.checkout_date,
      dueAt: checkout.due_date,
      dueDate: toLibraryDate(checkout.due_date, timeZone),
      renewalCount: checkout.renewals_count ?? 0,
    }));
}

function toCheckoutFilter(filter: LoanFilter): object {
  return "loanId" in filter ? { checkout_id: filter.loanId } : { item_id: filter.itemId };
}

export function createLoanReader(rest: RestClient, timeZone: string): LoanReader {
  const loanSchema = createLoanSchema(timeZone);
  return {
    async findOpenLoan(filter) {
      const [loan] = await rest.list("/checkouts", loanSchema, {
        filter: toCheckoutFilter(filter),
      });
      return loan ?? null;
    },

    listFinishedLoans: (filter) =>
      rest.list("/checkouts", loanSchema, {
        query: { checked_in: "true" },
        // In Koha 24.05, one loan of a deleted patron fails the whole page.
        filter: { ...toCheckoutFilter(filter), patron_id: { "!=": null } },
      }),
  };
}
