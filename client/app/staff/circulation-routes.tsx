export type CirculationRouteParams = { Circulation: undefined };

export const circulationRoutes = null;
