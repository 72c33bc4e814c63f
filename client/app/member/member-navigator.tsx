import { SettingsScreen } from "../common/settings-screen";
import { Tab, TabNavigator } from "../common/tab-navigator";
import { BookDetailScreen } from "./book-detail-screen";
import { CardScreen } from "./card-screen";
import { LoansScreen } from "./loans-screen";
import { SearchScreen } from "./search-screen";
import { SuggestScreen } from "./suggest-screen";

export function MemberNavigator() {
  return (
    <TabNavigator>
      <Tab.Screen name="Card" getComponent={() => CardScreen} />
      <Tab.Screen name="Loans" getComponent={() => LoansScreen} />
      <Tab.Screen name="Search" getComponent={() => SearchScreen} />
      <Tab.Screen name="BookDetail" getComponent={() => BookDetailScreen} />
      <Tab.Screen name="Suggest" getComponent={() => SuggestScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </TabNavigator>
  );
}
