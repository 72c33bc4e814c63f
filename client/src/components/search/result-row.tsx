import type { SearchResult } from "@lamplight/contracts";
import { View } from "react-native";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { AvailabilityBadge } from "../book/availability-badge";
import { Card } from "../ui/card";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

interface ResultRowProps {
  result: SearchResult;
  onPress(): void;
}

export function ResultRow({ result, onPress }: ResultRowProps) {
  const isOnline = useIsOnline();
  const publication = [result.year, result.edition].filter(Boolean).join(" · ");
  const details = [result.originalTitle, result.author].filter(Boolean);

  return (
    <Card
      testID="search-result"
      disabled={!isOnline}
      onPress={onPress}
      className="flex-row items-center gap-2"
    >
      <View className="flex-1 gap-2">
        <View>
          <Text weight="semibold" numberOfLines={2}>
            {result.title}
          </Text>
          {details.map((detail, index) => (
            <Text key={index} variant="detail" color="inkSoft" numberOfLines={1}>
              {detail}
            </Text>
          ))}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
          {/* Offline, the count cannot be kept current. */}
          {isOnline && <AvailabilityBadge availability={result} />}
          {publication ? (
            <Text variant="detail" color="inkSoft" numberOfLines={1} className="shrink">
              {publication}
            </Text>
          ) : null}
        </View>
      </View>
      {isOnline && <Icon name="chevron-forward" size={18} color="inkSoft" />}
    </Card>
  );
}
