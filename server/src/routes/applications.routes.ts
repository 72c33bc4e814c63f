import type { Route } from "./route";

export const applicationRoutes: Route[] = [];
