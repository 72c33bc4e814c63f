import { STAFF_ROLES } from "@lamplight/contracts";
import { addFacultyMember } from "../controllers/faculty.controller";
import { resetMemberPin, searchMembers } from "../controllers/members.controller";
import { recordPayment } from "../controllers/payment.controller";
import { STANDARD_CAPACITY } from "./capacity";
import { defineRoute } from "./route";

const staffAccess = { roles: STAFF_ROLES, capacity: STANDARD_CAPACITY };

export const memberRoutes = [
  defineRoute("searchMembers", { ...staffAccess, controller: searchMembers }),
  defineRoute("recordPayment", { ...staffAccess, controller: recordPayment }),
  defineRoute("addFacultyMember", { ...staffAccess, controller: addFacultyMember }),
  defineRoute("resetMemberPin", { ...staffAccess, controller: resetMemberPin }),
];
