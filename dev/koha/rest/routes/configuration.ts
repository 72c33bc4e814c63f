import { LIBRARY } from "../../database/settings";
import { Table } from "../../database/table";
import { defineColumns } from "../columns";
import type { Scalar } from "../filter-parser";
import { LIST_PARAMETERS, selectPage } from "../list";
import { type Reply, requireFound } from "../replies";
import type { Route, RouteRequest } from "../route";
import { LIBRARY_BODY } from "../serializers";

type Entry = Record<string, Scalar>;

/** Serves a short list from the settings with the filters and paging of any other list. */
function listEntries(request: RouteRequest, entries: Entry[]): Reply {
  const table = new Table<Entry>("index");
  entries.forEach((entry, index) => table.insert({ ...entry, index }));
  const fields = entries.flatMap(Object.keys);
  const columns = defineColumns<Entry>(Object.fromEntries(fields.map((field) => [field, "text"])));
  const { rows, headers } = selectPage(request, { table, columns });
  return { status: 200, headers, body: rows.map(({ index, ...entry }) => entry) };
}

function listItemTypes(request: RouteRequest): Reply {
  const entries = Object.entries(request.database.settings.itemTypes).map(([code, itemType]) => ({
    item_type_id: code,
    description: itemType.description,
    not_for_loan_status: itemType.isNotForLoan,
    hide_in_opac: false,
    parent_type: null,
  }));
  return listEntries(request, entries);
}

function listLocations(request: RouteRequest): Reply {
  const entries = Object.entries(request.database.settings.locations).map(([code, name]) => ({
    category_name: "LOC",
    value: code,
    description: name,
    opac_description: null,
  }));
  return listEntries(request, entries);
}

function listCategories(request: RouteRequest): Reply {
  const entries = Object.entries(request.database.settings.categories).map(([code, { name }]) => ({
    patron_category_id: code,
    name,
  }));
  return listEntries(request, entries);
}

function getLibrary({ pathId }: RouteRequest): Reply {
  const library = pathId === LIBRARY.id ? LIBRARY_BODY : undefined;
  return { status: 200, body: requireFound(library, "Library") };
}

const LIST_ROUTE: Omit<Route, "path" | "handle"> = {
  method: "get",
  permissions: ["catalogue"],
  parameters: LIST_PARAMETERS,
};

export const configurationRoutes: Route[] = [
  { ...LIST_ROUTE, path: "/item_types", handle: listItemTypes },
  {
    ...LIST_ROUTE,
    path: "/authorised_value_categories/LOC/authorised_values",
    handle: listLocations,
  },
  {
    ...LIST_ROUTE,
    path: "/patron_categories",
    permissions: ["parameters"],
    handle: listCategories,
  },
  { ...LIST_ROUTE, path: "/libraries", handle: (request) => listEntries(request, [LIBRARY_BODY]) },
  { method: "get", path: "/libraries/:id", permissions: ["catalogue"], handle: getLibrary },
];
