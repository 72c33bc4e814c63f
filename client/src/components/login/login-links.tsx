import { isMemberRole, type AccountRole } from "@lamplight/contracts";
import { useNavigation } from "@react-navigation/native";
import { Keyboard, View } from "react-native";
import { Button } from "../ui/button";
import { Text } from "../ui/text";

function Hint({ children }: { children: string }) {
  return (
    <Text variant="detail" color="inkSoft" className="text-center">
      {children}
    </Text>
  );
}

/** The ways to get a card or a PIN, for the selected role. */
export function LoginLinks({ role }: { role: AccountRole }) {
  const navigation = useNavigation();

  function openScreen(name: "ForgotPin" | "Register") {
    Keyboard.dismiss();
    navigation.navigate(name);
  }

  return (
    // One height for every role, so that the role toggle does not move when it is pressed.
    <View className="-mt-2 min-h-[100px] gap-1">
      {isMemberRole(role) && (
        <>
          <View className="flex-row flex-wrap justify-center gap-x-4">
            <Button variant="text" label="Forgot PIN" onPress={() => openScreen("ForgotPin")} />
            {role === "student" && (
              <Button variant="text" label="Register" onPress={() => openScreen("Register")} />
            )}
          </View>
          <Hint>Have a card but no PIN? Use Forgot PIN.</Hint>
        </>
      )}
      {role === "faculty" && <Hint>No card yet? Ask the library staff for one.</Hint>}
      {role === "staff" && (
        <View className="pt-3">
          <Hint>Forgot your PIN? Your Koha administrator resets it.</Hint>
        </View>
      )}
    </View>
  );
}
