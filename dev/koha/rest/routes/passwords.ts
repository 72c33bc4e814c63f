import { z } from "zod";

import type { Category } from "../../database/settings";
import { authenticatePatron, updatePatron } from "../../operations/patrons";
import { buildErrorReply, type Reply } from "../replies";
import { parseBody, type Route, type RouteRequest } from "../route";
import { requirePatron } from "./patrons";

const credentialsSchema = z.strictObject({
  identifier: z.string().optional(),
  userid: z.string().optional(),
  password: z.string(),
});
const newPasswordSchema = z.object({ password: z.string(), password_2: z.string() });

function validatePassword({ database, body }: RouteRequest): Reply {
  const { identifier, userid, password } = parseBody(credentialsSchema, body);
  // An identifier is tried as a userid first, and only then as a card number.
  const candidates = [
    database.patrons.findBy("userid", identifier ?? userid ?? ""),
    identifier ? database.patrons.findBy("cardnumber", identifier) : undefined,
  ].filter((candidate) => candidate !== undefined);

  const patron = authenticatePatron(database, candidates, password);
  if (!patron) return buildErrorReply(400, "Validation failed");
  if (patron.password_expiration_date && patron.password_expiration_date <= database.getToday()) {
    return buildErrorReply(400, "Password expired");
  }
  return {
    status: 201,
    body: { cardnumber: patron.cardnumber, patron_id: patron.patron_id, userid: patron.userid },
  };
}

function findPolicyViolation(category: Category, password: string): string | undefined {
  if (password.length < category.minPasswordLength) {
    return `Password length (${password.length}) is shorter than required (${category.minPasswordLength})`;
  }
  const isStrong = [/\d/, /[a-z]/, /[A-Z]/].every((pattern) => pattern.test(password));
  return category.requiresStrongPassword && !isStrong ? "[Password is too weak]" : undefined;
}

/** Sets any patron's password, a superlibrarian's included, and unlocks the account. */
function setPassword(request: RouteRequest): Reply {
  const { database } = request;
  const { password, password_2 } = parseBody(newPasswordSchema, request.body);
  const patron = requirePatron(request);
  if (password !== password_2) return buildErrorReply(400, "Passwords don't match");
  const violation = findPolicyViolation(database.getCategory(patron.category_id), password);
  if (violation) return buildErrorReply(400, violation);

  updatePatron(database, patron, { password, password_expiration_date: null, login_attempts: 0 });
  return { status: 200, body: "" };
}

export const passwordRoutes: Route[] = [
  {
    method: "post",
    path: "/auth/password/validation",
    permissions: ["borrowers"],
    handle: validatePassword,
  },
  {
    method: "post",
    path: "/patrons/:id/password",
    permissions: ["borrowers"],
    handle: setPassword,
  },
];
