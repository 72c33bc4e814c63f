import type { BiblioRow } from "../../database/rows";
import { convertToMarcInJson } from "../../marc";
import { readMarcRecord } from "../../operations/catalogue";
import { BIBLIO_COLUMNS, DELETED_BIBLIO_COLUMNS, MARC_BIBLIO_COLUMNS } from "../columns";
import { LIST_PARAMETERS, selectPage } from "../list";
import { INTERNAL_ERROR_REPLY, type Reply, ReplyError, requireFound } from "../replies";
import { parseId, type Route, type RouteRequest } from "../route";
import { serializeBiblio } from "../serializers";

const FORMATS = [
  { contentType: "application/json", columns: BIBLIO_COLUMNS, serialize: serializeBiblio },
  {
    contentType: "application/marc-in-json",
    columns: MARC_BIBLIO_COLUMNS,
    serialize: (biblio: BiblioRow) => convertToMarcInJson(readMarcRecord(biblio)),
  },
];

/** These routes have no default format: a wildcard `Accept` is a 406. */
function negotiateFormat({ accept }: RouteRequest) {
  const format = FORMATS.find(({ contentType }) => accept.includes(contentType));
  if (format) return { ...format, headers: { "Content-Type": format.contentType } };
  throw new ReplyError({ status: 406, body: FORMATS.map(({ contentType }) => contentType) });
}

export function requireBiblio({ database, pathId }: RouteRequest): BiblioRow {
  return requireFound(database.biblios.findById(parseId(pathId)), "Bibliographic record");
}

function getBiblio(request: RouteRequest): Reply {
  const biblio = requireBiblio(request);
  const { headers, serialize } = negotiateFormat(request);
  return { status: 200, headers, body: serialize(biblio) };
}

/** Unlike the other lists, it sends no X-Total-Count and cannot sort by `me.biblio_id`. */
function listBiblios(request: RouteRequest): Reply {
  if (request.query.get("_order_by")?.includes("me.biblio_id")) return INTERNAL_ERROR_REPLY;
  const { columns, headers, serialize } = negotiateFormat(request);
  const { rows } = selectPage(request, { table: request.database.biblios, columns });
  return { status: 200, headers, body: rows.map(serialize) };
}

function listDeletedBiblios(request: RouteRequest): Reply {
  const { headers, serialize } = negotiateFormat(request);
  const { rows } = selectPage(request, {
    table: request.database.deletedBiblios,
    columns: DELETED_BIBLIO_COLUMNS,
  });
  return { status: 200, headers, body: rows.map(serialize) };
}

export const biblioRoutes: Route[] = [
  {
    method: "get",
    path: "/biblios",
    permissions: ["catalogue"],
    parameters: LIST_PARAMETERS,
    handle: listBiblios,
  },
  { method: "get", path: "/biblios/:id", permissions: ["catalogue"], handle: getBiblio },
  {
    method: "get",
    path: "/deleted/biblios",
    permissions: ["catalogue"],
    parameters: LIST_PARAMETERS,
    handle: listDeletedBiblios,
  },
];
