import type { Job, Route } from "./route";

export const reportRoutes: Route[] = [];

export const reportJobs: Job[] = [];
