import { STAFF_ROLES } from "@lamplight/contracts";
import {
  approveApplication,
  getApplication,
  listApplications,
  rejectApplication,
} from "../controllers/applications.controller";
import {
  getMyApplication,
  submitApplication,
  withdrawApplication,
} from "../controllers/registration.controller";
import { STANDARD_CAPACITY } from "./capacity";
import { definePublicRoute, defineRoute } from "./route";

const APPLICANT_ACCESS = { roles: ["applicant"], capacity: STANDARD_CAPACITY } as const;
const STAFF_ACCESS = { roles: STAFF_ROLES, capacity: STANDARD_CAPACITY };

export const applicationRoutes = [
  definePublicRoute("submitApplication", {
    capacity: STANDARD_CAPACITY,
    controller: submitApplication,
  }),
  defineRoute("getMyApplication", { ...APPLICANT_ACCESS, controller: getMyApplication }),
  defineRoute("withdrawApplication", { ...APPLICANT_ACCESS, controller: withdrawApplication }),
  defineRoute("listApplications", { ...STAFF_ACCESS, controller: listApplications }),
  defineRoute("getApplication", { ...STAFF_ACCESS, controller: getApplication }),
  defineRoute("approveApplication", { ...STAFF_ACCESS, controller: approveApplication }),
  defineRoute("rejectApplication", { ...STAFF_ACCESS, controller: rejectApplication }),
];
