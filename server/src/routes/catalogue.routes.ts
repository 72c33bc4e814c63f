import type { Job, Route } from "./route";

export const catalogueRoutes: Route[] = [];

export const catalogueJobs: Job[] = [];
