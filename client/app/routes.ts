import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";

/** The parameters of every route. */
export type RouteParams = {
  /** `cardNumber` restarts the form with that number filled in. */
  Login: { cardNumber: string } | undefined;
  Register: undefined;
  ForgotPin: undefined;

  Card: undefined;
  Loans: undefined;
  /** A parameter starts a new search with that filter alone. */
  Search: { author?: string; subject?: string } | undefined;
  BookDetail: { biblioId: number };
  Suggest: undefined;

  Circulation: undefined;
  Members: undefined;
  MemberDetail: { card: string };
  Visits: undefined;
  Applications: undefined;
  ApplicationDetail: { applicationId: string };
  Suggestions: undefined;
  Reports: undefined;

  Settings: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = BottomTabScreenProps<RouteParams, Name>;

declare global {
  // React Navigation reads the types of useNavigation() from this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
