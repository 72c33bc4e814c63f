export type VisitsRouteParams = { Visits: undefined };

export const visitsRoutes = null;
