import { Tab } from "../common/tab-navigator";
import { VisitsScreen } from "./visits-screen";

export type VisitsRouteParams = { Visits: undefined };

export const visitsRoutes = <Tab.Screen name="Visits" getComponent={() => VisitsScreen} />;
