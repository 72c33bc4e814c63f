import { SettingsScreen } from "../common/settings-screen";
import { Tab, TabNavigator } from "../common/tab-navigator";
import { searchRoutes } from "./search-routes";
import { suggestRoutes } from "./suggest-routes";

export function MemberNavigator() {
  return (
    <TabNavigator>
      {searchRoutes}
      {suggestRoutes}
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </TabNavigator>
  );
}
