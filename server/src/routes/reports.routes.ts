import { STAFF_ROLES } from "@lamplight/contracts";
import { aggregateCirculation } from "../controllers/circulation-aggregation.controller";
import {
  getBookCirculation,
  getBookHistory,
  getDailyCirculation,
  getVisitsByDay,
} from "../controllers/reports.controller";
import { STANDARD_CAPACITY } from "./capacity";
import { defineRoute, type Job } from "./route";

const ROUTE_OPTIONS = { roles: STAFF_ROLES, capacity: STANDARD_CAPACITY };

export const reportRoutes = [
  defineRoute("getDailyCirculation", { ...ROUTE_OPTIONS, controller: getDailyCirculation }),
  defineRoute("getBookHistory", { ...ROUTE_OPTIONS, controller: getBookHistory }),
  defineRoute("getBookCirculation", {
    roles: STAFF_ROLES,
    // Each request holds up to a year of daily aggregates in memory.
    capacity: { ...STANDARD_CAPACITY, concurrency: 2, memory: "512MiB" },
    controller: getBookCirculation,
  }),
  defineRoute("getVisitsByDay", { ...ROUTE_OPTIONS, controller: getVisitsByDay }),
];

export const reportJobs: Job[] = [
  {
    name: "aggregateCirculation",
    // The timeout is shorter than the interval, so two runs never overlap.
    options: { schedule: "every 15 minutes", timeoutSeconds: 540, maxInstances: 1 },
    run: aggregateCirculation,
  },
];
