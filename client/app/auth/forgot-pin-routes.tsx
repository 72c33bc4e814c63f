export type ForgotPinRouteParams = { ForgotPin: undefined };

export const forgotPinRoutes = null;
