import { isMemberRole } from "@lamplight/contracts";
import Constants from "expo-constants";
import { View } from "react-native";
import { Screen } from "@/src/components/layout/screen";
import { DeleteDataRow } from "@/src/components/settings/delete-data-row";
import { SignOutButton } from "@/src/components/settings/sign-out-button";
import { Avatar } from "@/src/components/ui/avatar";
import { Card } from "@/src/components/ui/card";
import { SwitchRow } from "@/src/components/ui/switch-row";
import { Text } from "@/src/components/ui/text";
import { CATEGORY_LABELS } from "@/src/constants/category-labels";
import { useCachedCard } from "@/src/hooks/useCachedCard";
import { useSession } from "@/src/hooks/useSession";
import { useSoundPreference } from "@/src/hooks/useSoundPreference";

export function SettingsScreen() {
  const { user, library } = useSession();
  const { member, photoUri } = useCachedCard();
  const [isSoundOn, setIsSoundOn] = useSoundPreference();
  const name = member?.name ?? user.name;

  return (
    <Screen title="Settings">
      <Card className="flex-row items-center gap-4">
        <Avatar name={name} photoUri={photoUri} size={56} />
        <View className="flex-1">
          <Text variant="heading">{name}</Text>
          <Text variant="detail" color="inkSoft" tabular>
            {CATEGORY_LABELS[user.role]}
            {member && ` · ${member.cardNumber}`}
          </Text>
          <Text variant="detail" color="inkSoft">
            {library.collegeName}
          </Text>
        </View>
      </Card>
      <Card padded={false}>
        <SwitchRow
          icon="volume-medium-outline"
          label="Lamp sound"
          description="Plays on the sign-in screen, unless your phone is on silent."
          value={isSoundOn}
          onChange={setIsSoundOn}
        />
      </Card>
      {isMemberRole(user.role) && (
        <Card padded={false}>
          <DeleteDataRow />
        </Card>
      )}
      <SignOutButton />
      <Text variant="caption" color="inkSoft" className="mt-auto text-center">
        Lamplight {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
