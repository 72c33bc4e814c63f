import { ACCOUNT_ROLES, MEMBER_ROLES, STAFF_ROLES } from "@lamplight/contracts";
import { getLoans, getMember } from "../controllers/account.controller";
import { deleteMyData } from "../controllers/personal-data.controller";
import { getMemberPhoto, setMemberPhoto } from "../controllers/photo.controller";
import { STANDARD_CAPACITY, THROTTLED_CAPACITY } from "./capacity";
import { defineRoute } from "./route";

export const accountRoutes = [
  defineRoute("getMember", {
    roles: ACCOUNT_ROLES,
    capacity: THROTTLED_CAPACITY,
    controller: getMember,
  }),
  defineRoute("getLoans", {
    roles: ACCOUNT_ROLES,
    capacity: THROTTLED_CAPACITY,
    controller: getLoans,
  }),
  defineRoute("getMemberPhoto", {
    roles: ACCOUNT_ROLES,
    capacity: STANDARD_CAPACITY,
    controller: getMemberPhoto,
  }),
  defineRoute("setMemberPhoto", {
    roles: STAFF_ROLES,
    capacity: STANDARD_CAPACITY,
    controller: setMemberPhoto,
  }),
  defineRoute("deleteMyData", {
    roles: MEMBER_ROLES,
    capacity: STANDARD_CAPACITY,
    controller: deleteMyData,
  }),
];
