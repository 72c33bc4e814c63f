import {
  confirmPinReset,
  requestPinReset,
  sendResetCode,
  verifyPinResetCode,
} from "../controllers/pin-reset.controller";
import { RESET_REQUEST_COLLECTION } from "../models/reset-request.model";
import { STANDARD_CAPACITY, THROTTLED_CAPACITY } from "./capacity";
import { definePublicRoute, type Trigger } from "./route";

export const pinResetRoutes = [
  definePublicRoute("requestPinReset", {
    capacity: STANDARD_CAPACITY,
    controller: requestPinReset,
  }),
  definePublicRoute("verifyPinResetCode", {
    capacity: THROTTLED_CAPACITY,
    controller: verifyPinResetCode,
  }),
  definePublicRoute("confirmPinReset", {
    capacity: THROTTLED_CAPACITY,
    controller: confirmPinReset,
  }),
];

export const pinResetTriggers: Trigger[] = [
  {
    name: "sendResetCode",
    collection: RESET_REQUEST_COLLECTION,
    capacity: THROTTLED_CAPACITY,
    run: sendResetCode,
  },
];
