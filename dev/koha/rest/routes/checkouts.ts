import { setTimeout as sleep } from "node:timers/promises";

import { z } from "zod";

import type { CheckoutRow, ItemRow } from "../../database/rows";
import type { Permission } from "../../database/settings";
import { type Availability, getAvailability } from "../../operations/availability";
import {
  checkOutItem,
  findRenewalError,
  getCheckoutRules,
  renewCheckout,
} from "../../operations/circulation";
import { CHECKOUT_COLUMNS } from "../columns";
import { LIST_PARAMETERS, selectPage } from "../list";
import { buildErrorReply, buildValidationReply, type Reply, requireFound } from "../replies";
import { parseBody, parseId, type Route, type RouteRequest } from "../route";
import { serializeCheckout } from "../serializers";
import { requireBiblio } from "./biblios";
import { requirePatron } from "./patrons";

const newCheckoutSchema = z.object({ patron_id: z.coerce.number(), item_id: z.coerce.number() });

function listCheckouts(request: RouteRequest, scope?: object): Reply {
  const { database, query } = request;
  const isFinished = ["true", "1"].includes(query.get("checked_in") ?? "");
  const table = isFinished ? database.finishedCheckouts : database.checkouts;
  const { rows, headers } = selectPage(request, { table, columns: CHECKOUT_COLUMNS, scope });

  // Koha validates its own reply, so one loan of a deleted patron fails the whole page.
  const errors = rows.flatMap(({ patron_id }, index) =>
    patron_id === null
      ? { message: "Expected integer - got null.", path: `/body/${index}/patron_id` }
      : []
  );
  if (errors.length > 0) return { ...buildValidationReply(500, errors), headers };
  return { status: 200, headers, body: rows.map((row) => serializeCheckout(request, row)) };
}

function listBiblioCheckouts(request: RouteRequest): Reply {
  const items = request.database.items.findAllBy("biblio_id", requireBiblio(request).biblio_id);
  return listCheckouts(request, { item_id: items.map((item) => item.item_id) });
}

function getCheckout(request: RouteRequest): Reply {
  const { checkouts, finishedCheckouts } = request.database;
  const checkoutId = parseId(request.pathId);
  const checkout = checkouts.findById(checkoutId) ?? finishedCheckouts.findById(checkoutId);
  return { status: 200, body: serializeCheckout(request, requireFound(checkout, "Checkout")) };
}

/** The token names the item and the confirms, but neither the patron nor the amounts. */
function buildConfirmationToken(item: ItemRow, { confirms }: Availability): string {
  const content = [item.item_id, ...Object.keys(confirms).sort()].join(":");
  return Buffer.from(content).toString("base64url");
}

function getCheckoutAvailability({ database, query }: RouteRequest): Reply {
  const patron = database.patrons.findById(Number(query.get("patron_id")));
  const item = database.items.findById(Number(query.get("item_id")));
  if (!patron || !item) {
    return buildValidationReply(500, [{ message: "Internal Server Error.", path: "/" }]);
  }
  const availability = getAvailability(database, patron, item);
  return {
    status: 200,
    body: { ...availability, confirmation_token: buildConfirmationToken(item, availability) },
  };
}

async function createCheckout(request: RouteRequest): Promise<Reply> {
  const { database, query } = request;
  const { patron_id, item_id } = parseBody(newCheckoutSchema, request.body);
  const item = database.items.findById(item_id);
  if (!item) return buildErrorReply(409, "Item not found", { error_code: "ITEM_NOT_FOUND" });
  const patron = database.patrons.findById(patron_id);
  if (!patron) return buildErrorReply(409, "Patron not found", { error_code: "PATRON_NOT_FOUND" });

  const availability = getAvailability(database, patron, item);
  const blockers = Object.keys(availability.blockers);
  if (blockers.length > 0) {
    return buildErrorReply(403, `Checkout not authorized (${blockers.join(" ")})`);
  }
  const isConfirmed = query.get("confirmation") === buildConfirmationToken(item, availability);
  if (Object.keys(availability.confirms).length > 0 && !isConfirmed) {
    return buildErrorReply(412, "Confirmation error");
  }

  const previousCheckout = database.checkouts.findBy("item_id", item_id);
  if (previousCheckout?.patron_id === patron_id) {
    // Koha renews the loan, yet replies with the due date from before the renewal.
    const reply = buildCreatedReply(request, previousCheckout);
    renewCheckout(database, previousCheckout);
    return reply;
  }

  // Koha takes no lock between its checks and its write. The loser of a race also gets a 201,
  // which names its own patron although the stored loan is the winner's.
  await sleep(database.settings.checkoutCommitDelayMs);
  const currentCheckout = database.checkouts.findBy("item_id", item_id);
  if (currentCheckout && currentCheckout !== previousCheckout) {
    return buildCreatedReply(request, { ...currentCheckout, patron_id });
  }
  return buildCreatedReply(request, checkOutItem(database, patron, item));
}

function buildCreatedReply(request: RouteRequest, checkout: CheckoutRow): Reply {
  return { status: 201, body: serializeCheckout(request, checkout) };
}

function requireOpenCheckout({ database, pathId }: RouteRequest): CheckoutRow {
  return requireFound(database.checkouts.findById(parseId(pathId)), "Checkout");
}

function getRenewability(request: RouteRequest): Reply {
  const checkout = requireOpenCheckout(request);
  const error = findRenewalError(request.database, checkout);
  return {
    status: 200,
    body: {
      allows_renewal: error === null,
      current_renewals: checkout.renewals_count,
      max_renewals: getCheckoutRules(request.database, checkout).maxRenewalCount,
      unseen_renewals: 0,
      error,
    },
  };
}

function createRenewal(request: RouteRequest): Reply {
  const checkout = requireOpenCheckout(request);
  const error = findRenewalError(request.database, checkout);
  if (error) return buildErrorReply(403, `Renewal not authorized (${error})`);
  return buildCreatedReply(request, renewCheckout(request.database, checkout));
}

const permissions: Permission[] = ["circulate"];

export const checkoutRoutes: Route[] = [
  {
    method: "get",
    path: "/checkouts",
    permissions,
    parameters: [...LIST_PARAMETERS, "patron_id", "checked_in"],
    embeds: ["issuer", "renewals"],
    handle: listCheckouts,
  },
  {
    method: "get",
    path: "/biblios/:id/checkouts",
    permissions,
    parameters: [...LIST_PARAMETERS, "checked_in"],
    embeds: ["issuer", "item", "patron", "library"],
    handle: listBiblioCheckouts,
  },
  {
    method: "get",
    path: "/patrons/:id/checkouts",
    permissions,
    parameters: LIST_PARAMETERS,
    embeds: ["cancellation_requested"],
    handle: (request) => listCheckouts(request, { patron_id: requirePatron(request).patron_id }),
  },
  {
    method: "get",
    path: "/checkouts/availability",
    permissions,
    parameters: ["patron_id", "item_id"],
    handle: getCheckoutAvailability,
  },
  { method: "get", path: "/checkouts/:id", permissions, handle: getCheckout },
  {
    method: "post",
    path: "/checkouts",
    permissions,
    parameters: ["confirmation"],
    handle: createCheckout,
  },
  { method: "get", path: "/checkouts/:id/allows_renewal", permissions, handle: getRenewability },
  { method: "post", path: "/checkouts/:id/renewals", permissions, handle: createRenewal },
];
