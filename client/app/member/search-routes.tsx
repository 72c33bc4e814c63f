export type SearchRouteParams = {
  Search: { author?: string; subject?: string } | undefined;
  BookDetail: { biblioId: number };
};

export const searchRoutes = null;
