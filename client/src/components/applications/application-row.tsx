import { countDaysBetween, type ApplicationSummary } from "@lamplight/contracts";
import { View } from "react-native";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useToday } from "@/src/hooks/useToday";
import { formatCount } from "@/src/utils/text";
import { Avatar } from "../ui/avatar";
import { Card } from "../ui/card";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

interface ApplicationRowProps {
  application: ApplicationSummary;
  onPress(): void;
}

export function ApplicationRow({ application, onPress }: ApplicationRowProps) {
  const { name, enrolmentNo, course, year, createdAt } = application;
  const { toLibraryDate } = useFormatters();
  const today = useToday();
  const waitingDayCount = countDaysBetween(toLibraryDate(createdAt), today);
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3">
      <Avatar name={name} />
      <View className="flex-1">
        <Text weight="semibold">{name}</Text>
        <Text variant="detail" color="inkSoft" numberOfLines={2}>
          {course}, year {year}
        </Text>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="label" tabular>
            {enrolmentNo}
          </Text>
          <Text variant="caption" color={waitingDayCount > 0 ? "lampInk" : "inkSoft"}>
            {waitingDayCount > 0 ? `Waiting ${formatCount(waitingDayCount, "day")}` : "Today"}
          </Text>
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="inkSoft" />
    </Card>
  );
}
