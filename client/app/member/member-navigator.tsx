import { SettingsScreen } from "../common/settings-screen";
import { Tab, TabNavigator } from "../common/tab-navigator";
import { CardScreen } from "./card-screen";
import { LoansScreen } from "./loans-screen";
import { searchRoutes } from "./search-routes";
import { suggestRoutes } from "./suggest-routes";

export function MemberNavigator() {
  return (
    <TabNavigator>
      <Tab.Screen name="Card" getComponent={() => CardScreen} />
      <Tab.Screen name="Loans" getComponent={() => LoansScreen} />
      {searchRoutes}
      {suggestRoutes}
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </TabNavigator>
  );
}
