import { SettingsScreen } from "../common/settings-screen";
import { Tab, TabNavigator } from "../common/tab-navigator";
import { circulationRoutes } from "./circulation-routes";
import { membersRoutes } from "./members-routes";
import { visitsRoutes } from "./visits-routes";
import { applicationsRoutes } from "./applications-routes";
import { suggestionsRoutes } from "./suggestions-routes";
import { reportsRoutes } from "./reports-routes";

export function StaffNavigator() {
  return (
    <TabNavigator>
      {circulationRoutes}
      {membersRoutes}
      {visitsRoutes}
      {applicationsRoutes}
      {suggestionsRoutes}
      {reportsRoutes}
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </TabNavigator>
  );
}
