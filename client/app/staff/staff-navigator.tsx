import { SettingsScreen } from "../common/settings-screen";
import { Tab, TabNavigator } from "../common/tab-navigator";
import { ApplicationDetailScreen } from "./application-detail-screen";
import { ApplicationsScreen } from "./applications-screen";
import { CirculationScreen } from "./circulation-screen";
import { MemberDetailScreen } from "./member-detail-screen";
import { MembersScreen } from "./members-screen";
import { ReportsScreen } from "./reports-screen";
import { SuggestionsScreen } from "./suggestions-screen";
import { VisitsScreen } from "./visits-screen";

export function StaffNavigator() {
  return (
    <TabNavigator>
      <Tab.Screen name="Circulation" getComponent={() => CirculationScreen} />
      <Tab.Screen name="Members" getComponent={() => MembersScreen} />
      <Tab.Screen name="MemberDetail" getComponent={() => MemberDetailScreen} />
      <Tab.Screen name="Visits" getComponent={() => VisitsScreen} />
      <Tab.Screen name="Applications" getComponent={() => ApplicationsScreen} />
      <Tab.Screen name="ApplicationDetail" getComponent={() => ApplicationDetailScreen} />
      <Tab.Screen name="Suggestions" getComponent={() => SuggestionsScreen} />
      <Tab.Screen name="Reports" getComponent={() => ReportsScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </TabNavigator>
  );
}
