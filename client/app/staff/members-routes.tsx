import { Tab } from "../common/tab-navigator";
import { MemberDetailScreen } from "./member-detail-screen";
import { MembersScreen } from "./members-screen";

export type MembersRouteParams = { Members: undefined; MemberDetail: { card: string } };

export const membersRoutes = (
  <>
    <Tab.Screen name="Members" getComponent={() => MembersScreen} />
    <Tab.Screen name="MemberDetail" getComponent={() => MemberDetailScreen} />
  </>
);
