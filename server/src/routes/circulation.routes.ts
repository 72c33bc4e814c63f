import { STAFF_ROLES } from "@lamplight/contracts";
import { issueItem } from "../controllers/issue.controller";
import { renewItem } from "../controllers/renewal.controller";
import { returnItem } from "../controllers/return.controller";
import { checkScan } from "../controllers/scan.controller";
import { STANDARD_CAPACITY } from "./capacity";
import { defineRoute } from "./route";

const deskAccess = { roles: STAFF_ROLES, capacity: STANDARD_CAPACITY };

export const circulationRoutes = [
  defineRoute("checkScan", { ...deskAccess, controller: checkScan }),
  defineRoute("issueItem", { ...deskAccess, controller: issueItem }),
  defineRoute("renewItem", { ...deskAccess, controller: renewItem }),
  defineRoute("returnItem", { ...deskAccess, controller: returnItem }),
];
