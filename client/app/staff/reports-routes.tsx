export type ReportsRouteParams = { Reports: undefined };

export const reportsRoutes = null;
