import { Tab } from "../common/tab-navigator";
import { ReportsScreen } from "./reports-screen";

export type ReportsRouteParams = { Reports: undefined };

export const reportsRoutes = <Tab.Screen name="Reports" getComponent={() => ReportsScreen} />;
