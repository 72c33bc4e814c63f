import type { Member } from "@lamplight/contracts";
import { View } from "react-native";
import { CATEGORY_LABELS } from "@/src/constants/category-labels";
import { useFormatters } from "@/src/hooks/useFormatters";
import { MemberStatusBadge } from "../member/member-status-badge";
import { Avatar } from "../ui/avatar";
import { Badge } from "../ui/badge";
import { Card } from "../ui/card";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

export function MemberRow({ member, onPress }: { member: Member; onPress(): void }) {
  const { formatMoney } = useFormatters();
  // An account is read by card number, so a record without one cannot be opened.
  const hasCard = member.cardNumber !== "";

  return (
    <Card onPress={hasCard ? onPress : undefined} className="flex-row items-center gap-3">
      <Avatar name={member.name} />
      <View className="flex-1">
        <Text weight="semibold">{member.name}</Text>
        <Text variant="detail" color="inkSoft" tabular>
          {hasCard ? member.cardNumber : "No card in Koha"} · {CATEGORY_LABELS[member.category]}
        </Text>
        <View className="mt-1.5 flex-row flex-wrap gap-1.5">
          <MemberStatusBadge member={member} />
          {member.finesTotal > 0 && (
            <Badge tone="warning" label={`Owes ${formatMoney(member.finesTotal)}`} />
          )}
        </View>
      </View>
      {hasCard && <Icon name="chevron-forward" size={18} color="inkSoft" />}
    </Card>
  );
}
