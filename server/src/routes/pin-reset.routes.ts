import type { Trigger, Route } from "./route";

export const pinResetRoutes: Route[] = [];

export const pinResetTriggers: Trigger[] = [];
