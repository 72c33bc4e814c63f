import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

export function OfflineBanner({ message = "Waiting for a connection" }: { message?: string }) {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isVisible = isFocused && !isOnline;
  useAnnouncement(isVisible ? `Offline. ${message}` : undefined);
  if (!isVisible) return null;

  return (
    <View
      accessible
      role="alert"
      className="mx-4 mb-2 flex-row items-center gap-2 rounded-xl bg-lampWash px-3 py-2"
    >
      <Icon name="cloud-offline" size={18} color="lampInk" />
      <View className="flex-1 flex-row flex-wrap gap-x-2">
        <Text variant="label" weight="semibold" color="lampInk">
          Offline
        </Text>
        <Text variant="detail" className="shrink">
          {message}
        </Text>
      </View>
    </View>
  );
}
