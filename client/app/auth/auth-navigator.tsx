import { Tab, TabNavigator } from "../common/tab-navigator";
import { LoginScreen } from "./login-screen";
import { registerRoutes } from "./register-routes";
import { forgotPinRoutes } from "./forgot-pin-routes";

export function AuthNavigator() {
  return (
    <TabNavigator>
      <Tab.Screen name="Login" getComponent={() => LoginScreen} />
      {registerRoutes}
      {forgotPinRoutes}
    </TabNavigator>
  );
}
