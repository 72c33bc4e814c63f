import { STAFF_ROLES } from "@lamplight/contracts";
import {
  deleteVisit,
  listMemberVisits,
  listTodayVisits,
  recordVisit,
} from "../controllers/visits.controller";
import { STANDARD_CAPACITY } from "./capacity";
import { defineRoute } from "./route";

const ROUTE_OPTIONS = { roles: STAFF_ROLES, capacity: STANDARD_CAPACITY };

export const visitRoutes = [
  defineRoute("recordVisit", { ...ROUTE_OPTIONS, controller: recordVisit }),
  defineRoute("deleteVisit", { ...ROUTE_OPTIONS, controller: deleteVisit }),
  defineRoute("listTodayVisits", { ...ROUTE_OPTIONS, controller: listTodayVisits }),
  defineRoute("listMemberVisits", { ...ROUTE_OPTIONS, controller: listMemberVisits }),
];
