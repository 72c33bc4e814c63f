import { ACCOUNT_ROLES } from "@lamplight/contracts";
import { SYNC_INTERVAL_MINUTES, SYNC_TIMEOUT_SECONDS, syncCatalogue } from "../catalogue/sync";
import { getBiblio, searchCatalogue } from "../controllers/catalogue.controller";
import { THROTTLED_CAPACITY } from "./capacity";
import { defineRoute, type Capacity, type Job } from "./route";

/** An instance holds the whole index, and its searches share their library-system requests. */
const SEARCH_CAPACITY: Capacity = { maxInstances: 2, concurrency: 80, memory: "1GiB" };

export const catalogueRoutes = [
  defineRoute("searchCatalogue", {
    roles: ACCOUNT_ROLES,
    capacity: SEARCH_CAPACITY,
    controller: searchCatalogue,
  }),
  defineRoute("getBiblio", {
    roles: ACCOUNT_ROLES,
    capacity: THROTTLED_CAPACITY,
    controller: getBiblio,
  }),
];

export const catalogueJobs: Job[] = [
  {
    name: "syncCatalogue",
    options: {
      schedule: `every ${SYNC_INTERVAL_MINUTES} minutes`,
      timeoutSeconds: SYNC_TIMEOUT_SECONDS,
      memory: "1GiB",
      maxInstances: 1,
    },
    run: syncCatalogue,
  },
];
