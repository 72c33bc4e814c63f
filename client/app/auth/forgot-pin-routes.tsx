import { Tab } from "../common/tab-navigator";
import { ForgotPinScreen } from "./forgot-pin-screen";

export type ForgotPinRouteParams = { ForgotPin: undefined };

export const forgotPinRoutes = <Tab.Screen name="ForgotPin" getComponent={() => ForgotPinScreen} />;
