import { MEMBER_ROLES, STAFF_ROLES } from "@lamplight/contracts";
import { lookupIdentifier } from "../controllers/lookup.controller";
import { createSuggestion, setSuggestionStatus } from "../controllers/suggestions.controller";
import { STANDARD_CAPACITY, THROTTLED_CAPACITY } from "./capacity";
import { defineRoute } from "./route";

export const suggestionRoutes = [
  defineRoute("lookupIdentifier", {
    roles: MEMBER_ROLES,
    // Crossref allows an identified caller three concurrent requests.
    capacity: { maxInstances: 1, concurrency: 3 },
    controller: lookupIdentifier,
  }),
  defineRoute("createSuggestion", {
    roles: MEMBER_ROLES,
    capacity: THROTTLED_CAPACITY,
    controller: createSuggestion,
  }),
  defineRoute("setSuggestionStatus", {
    roles: STAFF_ROLES,
    capacity: STANDARD_CAPACITY,
    controller: setSuggestionStatus,
  }),
];
