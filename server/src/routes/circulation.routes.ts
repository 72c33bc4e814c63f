import type { Route } from "./route";

export const circulationRoutes: Route[] = [];
