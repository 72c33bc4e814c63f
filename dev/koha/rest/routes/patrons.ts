import { z } from "zod";

import type { KohaDatabase } from "../../database/database";
import type { PatronRow } from "../../database/rows";
import { ENROLMENT_ATTRIBUTE, LIBRARY } from "../../database/settings";
import { getBalance } from "../../operations/accounts";
import { addPatron, deletePatron } from "../../operations/patrons";
import { getPatronColumns } from "../columns";
import { LIST_PARAMETERS, selectPage } from "../list";
import { buildErrorReply, type Reply, requireFound } from "../replies";
import { parseBody, parseId, type Route, type RouteRequest } from "../route";
import { serializeAttributes, serializePatron } from "../serializers";

const optionalText = z.string().nullish();
const newPatronSchema = z.strictObject({
  surname: z.string(),
  library_id: z.string(),
  category_id: z.string(),
  firstname: optionalText,
  middle_name: optionalText,
  cardnumber: optionalText,
  userid: z.string().optional(),
  email: optionalText,
  mobile: optionalText,
  phone: optionalText,
  sms_number: optionalText,
  staff_notes: optionalText,
  expiry_date: z.iso.date().optional(),
  extended_attributes: z.array(z.object({ type: z.string(), value: z.string() })).default([]),
});

export function requirePatron({ database, pathId }: RouteRequest): PatronRow {
  return requireFound(database.patrons.findById(parseId(pathId)), "Patron");
}

function findCreationError(
  database: KohaDatabase,
  fields: z.infer<typeof newPatronSchema>
): Reply | undefined {
  const { patrons, settings } = database;
  if (!settings.categories[fields.category_id]) {
    return buildErrorReply(400, "Given category_id does not exist");
  }
  if (fields.library_id !== LIBRARY.id) {
    return buildErrorReply(400, "Given library_id does not exist");
  }
  if (fields.userid && patrons.findBy("userid", fields.userid)) {
    return buildErrorReply(400, `Problem with ${fields.userid}`);
  }
  if (fields.cardnumber && patrons.findBy("cardnumber", fields.cardnumber)) {
    return buildErrorReply(409, "Duplicate ID", { conflict: "cardnumber" });
  }
  for (const { type, value } of fields.extended_attributes) {
    if (type !== ENROLMENT_ATTRIBUTE) {
      const message = `Tried to use an invalid attribute type. type=${type}`;
      return buildErrorReply(400, message, { error_code: "invalid_attribute_type" });
    }
    if (patrons.findBy("enrolment_number", value)) {
      const message = `Your action breaks a unique constraint on the attribute. type=${type} value=${value}`;
      return buildErrorReply(400, message, { error_code: "attribute_not_unique" });
    }
  }
  return undefined;
}

function createPatron(request: RouteRequest): Reply {
  const { database } = request;
  const newPatron = parseBody(newPatronSchema, request.body);
  const errorReply = findCreationError(database, newPatron);
  if (errorReply) return errorReply;

  const { extended_attributes, ...fields } = newPatron;
  const patron = addPatron(database, {
    ...fields,
    enrolment_number: extended_attributes[0]?.value ?? null,
  });
  // Koha 24.05 leaves out the optional fields that it was not sent, and gives the dates that it
  // has just computed as date-times without an offset.
  const timeSuffix = patron.updated_on.slice(10, 19);
  return {
    status: 201,
    body: {
      ...fields,
      patron_id: patron.patron_id,
      cardnumber: patron.cardnumber,
      userid: patron.userid,
      restricted: false,
      patron_card_lost: false,
      incorrect_address: false,
      staff_notes: patron.staff_notes,
      date_enrolled: patron.date_enrolled + timeSuffix,
      expiry_date: fields.expiry_date ?? patron.expiry_date + timeSuffix,
      updated_on: null,
    },
  };
}

function removePatron(request: RouteRequest): Reply {
  const { database } = request;
  const patron = requirePatron(request);
  if (database.checkouts.findBy("patron_id", patron.patron_id)) {
    return buildErrorReply(409, "Pending checkouts prevent deletion", {
      error_code: "has_checkouts",
    });
  }
  if (getBalance(database, patron.patron_id) > 0) {
    return buildErrorReply(409, "Pending debts prevent deletion", { error_code: "has_debt" });
  }
  deletePatron(database, patron);
  return { status: 204 };
}

export const patronRoutes: Route[] = [
  {
    method: "get",
    path: "/patrons",
    permissions: ["borrowers"],
    parameters: [...LIST_PARAMETERS, "patron_id", "cardnumber", "userid", "surname", "category_id"],
    embeds: [
      "extended_attributes",
      "checkouts+count",
      "overdues+count",
      "account_balance",
      "library",
    ],
    handle(request) {
      const { rows, headers } = selectPage(request, {
        table: request.database.patrons,
        columns: getPatronColumns(request),
      });
      return { status: 200, headers, body: rows.map((row) => serializePatron(request, row)) };
    },
  },
  {
    method: "get",
    path: "/patrons/:id",
    permissions: ["borrowers"],
    embeds: ["+strings", "extended_attributes"],
    handle: (request) => ({ status: 200, body: serializePatron(request, requirePatron(request)) }),
  },
  {
    method: "get",
    path: "/patrons/:id/extended_attributes",
    permissions: ["borrowers"],
    handle: (request) => ({ status: 200, body: serializeAttributes(requirePatron(request)) }),
  },
  {
    method: "post",
    path: "/patrons",
    permissions: ["borrowers"],
    handle: createPatron,
  },
  { method: "delete", path: "/patrons/:id", permissions: ["borrowers"], handle: removePatron },
];
