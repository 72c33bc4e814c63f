import { Tab } from "../common/tab-navigator";
import { RegisterScreen } from "./register-screen";

export type RegisterRouteParams = { Register: undefined };

export const registerRoutes = <Tab.Screen name="Register" getComponent={() => RegisterScreen} />;
