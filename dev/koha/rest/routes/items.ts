import { ITEM_COLUMNS, joinEmbeddedBiblio } from "../columns";
import { LIST_PARAMETERS, selectPage } from "../list";
import { type Reply, requireFound } from "../replies";
import { parseId, type Route, type RouteRequest } from "../route";
import { serializeItem } from "../serializers";
import { requireBiblio } from "./biblios";

function listItems(request: RouteRequest, scope?: object): Reply {
  const { rows, headers } = selectPage(request, {
    table: request.database.items,
    columns: joinEmbeddedBiblio(request, ITEM_COLUMNS),
    scope,
  });
  return { status: 200, headers, body: rows.map((item) => serializeItem(request, item)) };
}

function getItem(request: RouteRequest): Reply {
  const item = requireFound(request.database.items.findById(parseId(request.pathId)), "Item");
  return { status: 200, body: serializeItem(request, item) };
}

export const itemRoutes: Route[] = [
  {
    method: "get",
    path: "/items",
    permissions: ["catalogue"],
    parameters: [...LIST_PARAMETERS, "external_id"],
    embeds: ["+strings", "biblio"],
    handle: listItems,
  },
  {
    method: "get",
    path: "/items/:id",
    permissions: ["catalogue"],
    embeds: ["+strings"],
    handle: getItem,
  },
  {
    method: "get",
    path: "/biblios/:id/items",
    permissions: ["catalogue"],
    parameters: LIST_PARAMETERS,
    embeds: [
      "+strings",
      "home_library",
      "holding_library",
      "checkout",
      "checkout.patron",
      "first_hold",
      "first_hold.patron",
    ],
    handle: (request) => listItems(request, { biblio_id: requireBiblio(request).biblio_id }),
  },
];
