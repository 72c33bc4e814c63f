import { accountRoutes } from "./account.routes";
import { applicationRoutes } from "./applications.routes";
import { catalogueJobs, catalogueRoutes } from "./catalogue.routes";
import { circulationRoutes } from "./circulation.routes";
import { memberRoutes } from "./members.routes";
import { pinResetRoutes, pinResetTriggers } from "./pin-reset.routes";
import { reportJobs, reportRoutes } from "./reports.routes";
import { sessionRoutes } from "./session.routes";
import { suggestionRoutes } from "./suggestions.routes";
import { visitRoutes } from "./visits.routes";

export const routes = [
  ...sessionRoutes,
  ...accountRoutes,
  ...catalogueRoutes,
  ...circulationRoutes,
  ...applicationRoutes,
  ...pinResetRoutes,
  ...memberRoutes,
  ...visitRoutes,
  ...suggestionRoutes,
  ...reportRoutes,
];

export const jobs = [...catalogueJobs, ...reportJobs];

export const triggers = pinResetTriggers;
