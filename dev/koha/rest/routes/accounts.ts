import { z } from "zod";

import type { AccountLineRow } from "../../database/rows";
import { API_CLIENT, type Permission } from "../../database/settings";
import { addCredit, listAccountLines, sumOutstanding } from "../../operations/accounts";
import { ACCOUNT_LINE_COLUMNS, defineColumn } from "../columns";
import { LIST_PARAMETERS, selectPage } from "../list";
import { INTERNAL_ERROR_REPLY, type Reply } from "../replies";
import { parseBody, type Route, type RouteRequest } from "../route";
import { requirePatron } from "./patrons";

const newCreditSchema = z.strictObject({
  amount: z.number().min(0),
  credit_type: z.string().default("PAYMENT"),
  payment_type: z.string().optional(),
  library_id: z.string().optional(),
  description: z.string().optional(),
  note: z.string().default(""),
});

/** Lists only the lines that are still outstanding. */
function getAccount(request: RouteRequest): Reply {
  const lines = listAccountLines(request.database, requirePatron(request).patron_id);
  const debits = lines.filter((line) => line.amount_outstanding > 0);
  const credits = lines.filter((line) => line.amount_outstanding < 0);
  return {
    status: 200,
    body: {
      balance: sumOutstanding(lines),
      outstanding_debits: { lines: debits, total: sumOutstanding(debits) },
      outstanding_credits: { lines: credits, total: sumOutstanding(credits) },
    },
  };
}

function selectLines(request: RouteRequest, typeField: "debit_type" | "credit_type") {
  return selectPage(request, {
    table: request.database.accountLines,
    columns: { ...ACCOUNT_LINE_COLUMNS, type: defineColumn<AccountLineRow>(typeField, "text") },
    scope: { patron_id: requirePatron(request).patron_id, type: { "!=": null } },
  });
}

function listDebits(request: RouteRequest): Reply {
  const { rows, headers } = selectLines(request, "debit_type");
  const body = rows.map(({ debit_type, credit_type, payment_type, ...fields }) => ({
    ...fields,
    type: debit_type,
    payout_type: payment_type,
  }));
  return { status: 200, headers, body };
}

function listCredits(request: RouteRequest): Reply {
  const { rows, headers } = selectLines(request, "credit_type");
  const body = rows.map(({ debit_type, credit_type, checkout_id, item_id, ...fields }) => ({
    ...fields,
    type: credit_type,
  }));
  return { status: 200, headers, body };
}

/** Has no idempotency key: a repeated request pays twice. */
function createCredit(request: RouteRequest): Reply {
  const { note, ...fields } = parseBody(newCreditSchema, request.body);
  const { patron_id } = requirePatron(request);
  if (fields.amount === 0) return INTERNAL_ERROR_REPLY;
  const credit = addCredit(request.database, {
    ...fields,
    patron_id,
    internal_note: note,
    interface: "api",
    user_id: API_CLIENT.patronId,
  });
  return { status: 201, body: credit };
}

const permissions: Permission[] = ["borrowers", "updatecharges"];

export const accountRoutes: Route[] = [
  { method: "get", path: "/patrons/:id/account", permissions, handle: getAccount },
  {
    method: "get",
    path: "/patrons/:id/account/debits",
    permissions,
    parameters: LIST_PARAMETERS,
    handle: listDebits,
  },
  {
    method: "get",
    path: "/patrons/:id/account/credits",
    permissions,
    parameters: LIST_PARAMETERS,
    handle: listCredits,
  },
  { method: "post", path: "/patrons/:id/account/credits", permissions, handle: createCredit },
];
