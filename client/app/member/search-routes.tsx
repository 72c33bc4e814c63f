import { Tab } from "../common/tab-navigator";
import { BookDetailScreen } from "./book-detail-screen";
import { SearchScreen } from "./search-screen";

export type SearchRouteParams = {
  /** A parameter starts a new search with that filter alone. */
  Search: { author?: string; subject?: string } | undefined;
  BookDetail: { biblioId: number };
};

export const searchRoutes = (
  <>
    <Tab.Screen name="Search" getComponent={() => SearchScreen} />
    <Tab.Screen name="BookDetail" getComponent={() => BookDetailScreen} />
  </>
);
