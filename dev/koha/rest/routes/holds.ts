import { z } from "zod";

import { addHold, findPatronHold, removeHold } from "../../operations/holds";
import { HOLD_COLUMNS, joinEmbeddedBiblio } from "../columns";
import { LIST_PARAMETERS, selectPage } from "../list";
import { buildErrorReply, type Reply, requireFound } from "../replies";
import { parseBody, parseId, type Route, type RouteRequest } from "../route";
import { serializeHold } from "../serializers";

const newHoldSchema = z.object({
  patron_id: z.coerce.number(),
  biblio_id: z.coerce.number(),
  item_id: z.coerce.number().nullish(),
  pickup_library_id: z.string(),
});

function listHolds(request: RouteRequest): Reply {
  const { rows, headers } = selectPage(request, {
    table: request.database.holds,
    columns: joinEmbeddedBiblio(request, HOLD_COLUMNS),
  });
  const body = rows.map((hold) => ({
    ...serializeHold(request, hold),
    // Koha 24.05 sends a string on this route, and a number where the hold is embedded.
    item_id: hold.item_id?.toString() ?? null,
  }));
  return { status: 200, headers, body };
}

/** Accepts expired, restricted and indebted patrons, and the current borrower. */
function createHold(request: RouteRequest): Reply {
  const { database } = request;
  const fields = parseBody(newHoldSchema, request.body);
  requireFound(database.biblios.findById(fields.biblio_id), "Bibliographic record");
  if (!database.patrons.findById(fields.patron_id)) {
    return buildErrorReply(400, "patron_id not found");
  }
  if (findPatronHold(database, fields.patron_id, fields.biblio_id)) {
    return buildErrorReply(403, "Hold cannot be placed. Reason: tooManyHoldsForThisRecord");
  }
  return { status: 201, body: serializeHold(request, addHold(database, fields)) };
}

function cancelHold({ database, pathId }: RouteRequest): Reply {
  removeHold(database, requireFound(database.holds.findById(parseId(pathId)), "Hold"));
  return { status: 204 };
}

export const holdRoutes: Route[] = [
  {
    method: "get",
    path: "/holds",
    permissions: ["reserveforothers"],
    parameters: [...LIST_PARAMETERS, "hold_id", "patron_id", "biblio_id", "item_id", "status"],
    embeds: ["cancellation_requested", "biblio", "pickup_library"],
    handle: listHolds,
  },
  { method: "post", path: "/holds", permissions: ["reserveforothers"], handle: createHold },
  { method: "delete", path: "/holds/:id", permissions: ["reserveforothers"], handle: cancelHold },
];
