import { Tab } from "../common/tab-navigator";
import { SuggestionsScreen } from "./suggestions-screen";

export type SuggestionsRouteParams = { Suggestions: undefined };

export const suggestionsRoutes = (
  <Tab.Screen name="Suggestions" getComponent={() => SuggestionsScreen} />
);
