import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { ForgotPinRouteParams } from "./auth/forgot-pin-routes";
import type { RegisterRouteParams } from "./auth/register-routes";
import type { SearchRouteParams } from "./member/search-routes";
import type { SuggestRouteParams } from "./member/suggest-routes";
import type { ApplicationsRouteParams } from "./staff/applications-routes";
import type { CirculationRouteParams } from "./staff/circulation-routes";
import type { MembersRouteParams } from "./staff/members-routes";
import type { ReportsRouteParams } from "./staff/reports-routes";
import type { SuggestionsRouteParams } from "./staff/suggestions-routes";
import type { VisitsRouteParams } from "./staff/visits-routes";

/** The parameters of every route. */
export type RouteParams = Record<"Login" | "Card" | "Loans" | "Settings", undefined> &
  RegisterRouteParams &
  ForgotPinRouteParams &
  SearchRouteParams &
  SuggestRouteParams &
  CirculationRouteParams &
  MembersRouteParams &
  VisitsRouteParams &
  ApplicationsRouteParams &
  SuggestionsRouteParams &
  ReportsRouteParams;

export type ScreenProps<Name extends keyof RouteParams> = BottomTabScreenProps<RouteParams, Name>;

declare global {
  // React Navigation reads the types of useNavigation() from this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
