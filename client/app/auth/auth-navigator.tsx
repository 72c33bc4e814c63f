import { Tab, TabNavigator } from "../common/tab-navigator";
import { ForgotPinScreen } from "./forgot-pin-screen";
import { LoginScreen } from "./login-screen";
import { RegisterScreen } from "./register-screen";

export function AuthNavigator() {
  return (
    <TabNavigator backBehavior="firstRoute">
      <Tab.Screen name="Login" getComponent={() => LoginScreen} />
      <Tab.Screen name="Register" getComponent={() => RegisterScreen} />
      <Tab.Screen name="ForgotPin" getComponent={() => ForgotPinScreen} />
    </TabNavigator>
  );
}
