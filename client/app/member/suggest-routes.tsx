import { Tab } from "../common/tab-navigator";
import { SuggestScreen } from "./suggest-screen";

export type SuggestRouteParams = { Suggest: undefined };

export const suggestRoutes = <Tab.Screen name="Suggest" getComponent={() => SuggestScreen} />;
