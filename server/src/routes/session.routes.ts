import { ROLES } from "@lamplight/contracts";
import { signIn, signOut } from "../controllers/session.controller";
import { STANDARD_CAPACITY, THROTTLED_CAPACITY } from "./capacity";
import { definePublicRoute, defineRoute } from "./route";

export const sessionRoutes = [
  definePublicRoute("signIn", { capacity: THROTTLED_CAPACITY, controller: signIn }),
  defineRoute("signOut", { roles: ROLES, capacity: STANDARD_CAPACITY, controller: signOut }),
];
