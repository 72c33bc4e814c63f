import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { ScreenProps } from "@/app/routes";
import { OfflineBanner } from "@/src/components/layout/offline-banner";
import { LoginHero } from "@/src/components/login/login-hero";
import { LoginLinks } from "@/src/components/login/login-links";
import { SignInError } from "@/src/components/login/sign-in-error";
import { Button } from "@/src/components/ui/button";
import { FormField } from "@/src/components/ui/form-field";
import { FormPinField } from "@/src/components/ui/form-pin-field";
import { Notice } from "@/src/components/ui/notice";
import { SegmentedToggle } from "@/src/components/ui/segmented-toggle";
import { useSignInForm } from "@/src/hooks/useSignInForm";
import { useSessionStore } from "@/src/stores/session-store";

const ROLE_OPTIONS = [
  { value: "student", label: "Student" },
  { value: "faculty", label: "Faculty" },
  { value: "staff", label: "Staff" },
] as const;

export function LoginScreen({ route }: ScreenProps<"Login">) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasSessionExpired = useSessionStore((state) => state.hasExpired);
  const { control, role, selectRole, focusPin, submit, isPending, error } = useSignInForm(
    route.params
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {isFocused && <StatusBar style="light" />}
      <View style={{ height: insets.top }} className="bg-night" />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
      >
        <LoginHero />
        <View className="w-full max-w-md self-center pb-4 pt-4">
          <OfflineBanner message="Connect to sign in" />
          <View className="gap-4 px-6 pt-2">
            {hasSessionExpired && !error && (
              <Notice message="Your session has ended. Sign in again." />
            )}
            <SegmentedToggle
              label="Sign in as"
              options={ROLE_OPTIONS}
              value={role}
              onChange={selectRole}
            />
            <FormField
              control={control}
              name="identifier"
              label={role === "staff" ? "Username" : "Card number"}
              autoCapitalize="none"
              autoComplete="username"
              autoCorrect={false}
              onNext={focusPin}
            />
            <FormPinField
              control={control}
              name="pin"
              label="PIN"
              placeholder="4 to 6 digits"
              autoComplete="current-password"
              enterKeyHint="done"
              onSubmitEditing={() => submit()}
            />
            {error && <SignInError error={error} onRetry={submit} />}
            <Button label="Sign in" busy={isPending} onPress={submit} />
            <LoginLinks role={role} />
          </View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
