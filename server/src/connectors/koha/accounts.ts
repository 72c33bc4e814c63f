import { toLibraryDate, toMajorUnits, toMinorUnits } from "@lamplight/contracts";
import { z } from "zod";
import type { ConnectorDependencies } from "../dependencies";
import type { MemberAccounts } from "../library-system/accounts";
import { escapeLikePattern } from "./filters";
import { getItemTitles } from "./item-titles";
import type { RestClient } from "./rest-client";
import { assertStatus, parseReply } from "./rest-reply";

const DEBIT_TYPE_LABELS: Record<string, string> = {
  ACCOUNT: "Membership fee",
  ACCOUNT_RENEW: "Membership renewal fee",
  LOST: "Lost book",
  NEW_CARD: "New card",
  OVERDUE: "Overdue fine",
  PROCESSING: "Lost book processing fee",
  RENT: "Rental fee",
  RESERVE: "Reservation fee",
};

const checkoutSchema = z.object({
  checkout_id: z.int(),
  item_id: z.int(),
  checkout_date: z.coerce.date(),
  due_date: z.coerce.date(),
});

const debitSchema = z.object({
  account_line_id: z.int(),
  checkout_id: z.int().nullable(),
  item_id: z.int().nullable(),
  debit_type: z.string(),
  description: z.string().nullable(),
  date: z.coerce.date(),
  amount_outstanding: z.number(),
});

const accountSchema = z.object({
  balance: z.number(),
  outstanding_debits: z.object({ lines: z.array(debitSchema) }),
});

function describeDebit(debit: z.output<typeof debitSchema>, title: string | undefined): string {
  const label = DEBIT_TYPE_LABELS[debit.debit_type] ?? "Library charge";
  if (!title) return debit.description?.trim() || label;
  return debit.debit_type === "OVERDUE" ? title : `${label}: ${title}`;
}

export function createMemberAccounts(
  rest: RestClient,
  { settings }: ConnectorDependencies
): MemberAccounts {
  const timeZone = settings.LIBRARY_TIME_ZONE;

  return {
    async listOpenLoans(memberId) {
      const checkouts = await rest.list("/checkouts", checkoutSchema, {
        filter: { patron_id: Number(memberId) },
      });
      const itemIds = checkouts.map((checkout) => checkout.item_id);
      const items = await getItemTitles(rest, itemIds);
      return checkouts.flatMap((checkout) => {
        // Koha cannot delete a copy that is on loan, so a missing one has just been returned.
        const item = items.get(checkout.item_id);
        if (!item) return [];
        return {
          ...item,
          loanId: checkout.checkout_id,
          issueDate: toLibraryDate(checkout.checkout_date, timeZone),
          dueDate: toLibraryDate(checkout.due_date, timeZone),
        };
      });
    },

    async getAccount(memberId) {
      const reply = await rest.send("GET", `/patrons/${memberId}/account`);
      const account = parseReply(reply, accountSchema);
      const debits = account.outstanding_debits.lines;
      const itemIds = debits.flatMap((debit) => debit.item_id ?? []);
      const items = await getItemTitles(rest, itemIds);
      const charges = debits.map((debit) => {
        const item = debit.item_id === null ? undefined : items.get(debit.item_id);
        return {
          chargeId: debit.account_line_id,
          loanId: debit.checkout_id,
          isOverdueFine: debit.debit_type === "OVERDUE",
          description: describeDebit(debit, item?.title),
          date: toLibraryDate(debit.date, timeZone),
          amount: toMinorUnits(debit.amount_outstanding),
        };
      });
      return { balance: toMinorUnits(account.balance), charges };
    },

    async recordPayment(memberId, { amount, note, reference }) {
      const reply = await rest.sendNonIdempotent(`/patrons/${memberId}/account/credits`, {
        body: {
          credit_type: "PAYMENT",
          amount: toMajorUnits(amount),
          library_id: settings.KOHA_LIBRARY_ID,
          // Koha 24.05 has no idempotency key for payments, but the note can be searched.
          note: `${note} [${reference}]`,
        },
      });
      assertStatus(reply, 201);
    },

    async hasPayment(memberId, reference) {
      const credits = await rest.list(`/patrons/${memberId}/account/credits`, z.object({}), {
        filter: { internal_note: { like: `%[${escapeLikePattern(reference)}]` } },
      });
      return credits.length > 0;
    },
  };
}
