import type { Route } from "./route";

export const suggestionRoutes: Route[] = [];
