import { Tab } from "../common/tab-navigator";
import { CirculationScreen } from "./circulation-screen";

export type CirculationRouteParams = { Circulation: undefined };

export const circulationRoutes = (
  <Tab.Screen name="Circulation" getComponent={() => CirculationScreen} />
);
