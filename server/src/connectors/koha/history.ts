import { tz } from "@date-fns/tz";
import { addDaysToDate, toLibraryDate } from "@lamplight/contracts";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";
import type { ConnectorDependencies } from "../dependencies";
import type { ItemLoan, LoanHistory } from "../library-system/history";
import {
  countCheckouts,
  countDeletedPatronCheckouts,
  getFinishedCheckoutPage,
  listCheckouts,
  type Checkout,
} from "./checkout-lists";
import { formatFilterTime, listInBatches } from "./filters";
import type { RestClient } from "./rest-client";
import { embeddedBiblioSchema } from "./titles";

const itemIdsSchema = z.object({ item_id: z.int(), biblio_id: z.int() });

const titleSummarySchema = z
  .object({ biblio_id: z.int() })
  .transform((biblio) => ({ biblioId: biblio.biblio_id }))
  .and(embeddedBiblioSchema);

/**
 * The open list must be read first. A copy returned between the two reads is then in both lists,
 * never in neither.
 */
function excludeFinished(open: Checkout[], finished: Checkout[]): Checkout[] {
  const finishedIds = new Set(finished.map((checkout) => checkout.checkout_id));
  return open.filter((checkout) => !finishedIds.has(checkout.checkout_id));
}

/** Sends one request at a time, so that a report leaves a Koha worker free for the desk. */
export function createLoanHistory(
  rest: RestClient,
  { settings }: ConnectorDependencies
): LoanHistory {
  const timeZone = settings.LIBRARY_TIME_ZONE;

  function formatStartOfDay(date: string): string {
    return formatFilterTime(parseISO(date, { in: tz(timeZone) }), timeZone);
  }

  function createDayCondition(date: string) {
    return { ">=": formatStartOfDay(date), "<": formatStartOfDay(addDaysToDate(date, 1)) };
  }

  function toItemLoan(checkout: Checkout): ItemLoan {
    return {
      loanId: checkout.checkout_id,
      memberId: String(checkout.patron_id),
      issueDate: toLibraryDate(checkout.checkout_date, timeZone),
      dueDate: toLibraryDate(checkout.due_date, timeZone),
      returnDate: checkout.checkin_date && toLibraryDate(checkout.checkin_date, timeZone),
    };
  }

  return {
    async listIssues(date) {
      const filter = { checkout_date: createDayCondition(date) };
      const open = await listCheckouts(rest, "open", filter);
      const finished = await listCheckouts(rest, "finished", filter);
      const checkouts = [...excludeFinished(open, finished), ...finished];
      return {
        events: checkouts.map(({ checkout_date: at, item_id: itemId }) => ({ at, itemId })),
        unitemizedCount: await countDeletedPatronCheckouts(rest, filter),
      };
    },

    async listReturns(date) {
      const filter = { checkin_date: createDayCondition(date) };
      const finished = await listCheckouts(rest, "finished", filter);
      return {
        events: finished.flatMap(({ checkin_date: at, item_id: itemId }) =>
          at ? { at, itemId } : []
        ),
        unitemizedCount: await countDeletedPatronCheckouts(rest, filter),
      };
    },

    async hasIssuesBefore(date) {
      const filter = { checkout_date: { "<": formatStartOfDay(date) } };
      return (
        (await countCheckouts(rest, "finished", filter)) > 0 ||
        (await countCheckouts(rest, "open", filter)) > 0
      );
    },

    async getItemHistory(itemId, paging) {
      const filter = { item_id: itemId };
      const open = await listCheckouts(rest, "open", filter);
      const finished = await getFinishedCheckoutPage(rest, filter, paging);
      const unitemizedCount = await countDeletedPatronCheckouts(rest, filter);

      const stillOpen = excludeFinished(open, finished.checkouts);
      const checkouts =
        paging.page === 1 ? [...stillOpen, ...finished.checkouts] : finished.checkouts;
      return {
        loans: checkouts.map(toItemLoan),
        hasNextPage: paging.page * paging.pageSize < finished.totalCount,
        totalCount: stillOpen.length + finished.totalCount + unitemizedCount,
        unitemizedCount,
      };
    },

    async getBiblioIds(itemIds) {
      const items = await listInBatches(itemIds, (batch) =>
        rest.list("/items", itemIdsSchema, { filter: { "me.item_id": batch } })
      );
      return new Map(items.map((item) => [item.item_id, item.biblio_id]));
    },

    listTitles: (biblioIds) =>
      listInBatches(biblioIds, (batch) =>
        rest.list("/biblios", titleSummarySchema, { filter: { biblio_id: batch } })
      ),
  };
}
