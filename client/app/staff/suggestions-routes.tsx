export type SuggestionsRouteParams = { Suggestions: undefined };

export const suggestionsRoutes = null;
