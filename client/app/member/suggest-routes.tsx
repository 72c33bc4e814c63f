export type SuggestRouteParams = { Suggest: undefined };

export const suggestRoutes = null;
