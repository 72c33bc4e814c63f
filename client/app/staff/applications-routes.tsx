import { Tab } from "../common/tab-navigator";
import { ApplicationDetailScreen } from "./application-detail-screen";
import { ApplicationsScreen } from "./applications-screen";

export type ApplicationsRouteParams = {
  Applications: undefined;
  ApplicationDetail: { applicationId: string };
};

export const applicationsRoutes = (
  <>
    <Tab.Screen name="Applications" getComponent={() => ApplicationsScreen} />
    <Tab.Screen name="ApplicationDetail" getComponent={() => ApplicationDetailScreen} />
  </>
);
