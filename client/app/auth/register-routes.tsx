export type RegisterRouteParams = { Register: undefined };

export const registerRoutes = null;
