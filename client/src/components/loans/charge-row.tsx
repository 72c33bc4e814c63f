import { View } from "react-native";
import { useFormatters } from "@/src/hooks/useFormatters";
import { Text } from "../ui/text";

interface ChargeRowProps {
  description: string;
  detail: string;
  /** In minor units. Negative is credit. */
  amount: number;
}

export function ChargeRow({ description, detail, amount }: ChargeRowProps) {
  const { formatMoney } = useFormatters();
  return (
    <View accessible className="flex-row flex-wrap justify-end gap-x-3">
      <View className="w-40 grow">
        <Text variant="label" numberOfLines={2}>
          {description}
        </Text>
        <Text variant="caption" weight="regular" color="inkSoft">
          {detail}
        </Text>
      </View>
      <Text variant="label" weight="semibold" color={amount < 0 ? "good" : "ink"} tabular>
        {formatMoney(amount)}
      </Text>
    </View>
  );
}
