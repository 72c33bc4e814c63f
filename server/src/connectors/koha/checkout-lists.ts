import { z } from "zod";
import type { RestClient } from "./rest-client";
import { assertStatus, getTotalCount, parseReply } from "./rest-reply";

// About half a second of one Koha worker.
const ROWS_PER_REQUEST = 500;
const PAGE_PAST_END = 1_000_000_000;

/** Koha moves a checkout from the open list to the finished list when the copy is returned. */
const LIST_QUERIES = { open: { checked_in: "false" }, finished: { checked_in: "true" } };

// Koha 24.05 answers 500 to any page that holds a checkout of a deleted patron.
const EXISTING_PATRON_FILTER = { patron_id: { "!=": null } };
const DELETED_PATRON_FILTER = { patron_id: null };

const checkoutSchema = z.object({
  checkout_id: z.int(),
  patron_id: z.int(),
  item_id: z.int().nullable(),
  checkout_date: z.coerce.date(),
  due_date: z.coerce.date(),
  checkin_date: z.coerce.date().nullable(),
});

export type Checkout = z.output<typeof checkoutSchema>;
type ListName = keyof typeof LIST_QUERIES;

/**
 * Lists every match, except those of deleted patrons. It pages by id, because a return during the
 * read would shift numbered pages and skip a row.
 */
export async function listCheckouts(rest: RestClient, listName: ListName, filter: object) {
  const checkouts: Checkout[] = [];
  let page: Checkout[];
  do {
    const lastId = checkouts.at(-1)?.checkout_id ?? 0;
    page = await rest.list("/checkouts", checkoutSchema, {
      filter: { ...filter, ...EXISTING_PATRON_FILTER, checkout_id: { ">": lastId } },
      query: { ...LIST_QUERIES[listName], _per_page: ROWS_PER_REQUEST, _order_by: "checkout_id" },
    });
    checkouts.push(...page);
  } while (page.length === ROWS_PER_REQUEST);
  return checkouts;
}

/** One page of finished checkouts, latest issue first, except those of deleted patrons. */
export async function getFinishedCheckoutPage(
  rest: RestClient,
  filter: object,
  { page, pageSize }: { page: number; pageSize: number }
) {
  const reply = await rest.send("GET", "/checkouts", {
    filter: { ...filter, ...EXISTING_PATRON_FILTER },
    query: {
      ...LIST_QUERIES.finished,
      _page: page,
      _per_page: pageSize,
      _order_by: "-checkout_date,-checkout_id",
    },
  });
  return {
    checkouts: parseReply(reply, z.array(checkoutSchema)),
    totalCount: getTotalCount(reply),
  };
}

/** A page past the end has the true total and no rows, so deleted patrons cannot fail it. */
export async function countCheckouts(rest: RestClient, listName: ListName, filter: object) {
  const reply = await rest.send("GET", "/checkouts", {
    filter,
    query: { ...LIST_QUERIES[listName], _page: PAGE_PAST_END, _per_page: 1 },
  });
  assertStatus(reply, 200);
  return getTotalCount(reply);
}

/** Counts the matches that the lists leave out. A patron with an open loan cannot be deleted. */
export function countDeletedPatronCheckouts(rest: RestClient, filter: object) {
  return countCheckouts(rest, "finished", { ...filter, ...DELETED_PATRON_FILTER });
}
