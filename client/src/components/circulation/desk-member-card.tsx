import type { DeskMember } from "@lamplight/contracts";
import { Pressable, View } from "react-native";
import { CATEGORY_LABELS } from "@/src/constants/category-labels";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useMemberPhoto } from "@/src/hooks/useMemberPhoto";
import { formatCount } from "@/src/utils/text";
import { MemberStatusBadge } from "../member/member-status-badge";
import { Avatar } from "../ui/avatar";
import { Badge } from "../ui/badge";
import { Card } from "../ui/card";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

interface DeskMemberCardProps {
  member: DeskMember;
  disabled: boolean;
  onChangePhoto(): void;
}

export function DeskMemberCard({ member, disabled, onChangePhoto }: DeskMemberCardProps) {
  const { formatMoney } = useFormatters();
  const photoUri = useMemberPhoto(member);
  useAnnouncement(`${member.name}, ${member.status}`);

  return (
    <Card testID="desk-member" padded={false} className="flex-row items-center gap-3 px-3 py-2">
      <Pressable
        role="button"
        aria-label={member.photoVersion ? "Replace photo" : "Take photo"}
        disabled={disabled}
        onPress={onChangePhoto}
        className="active:opacity-70"
      >
        <Avatar name={member.name} photoUri={photoUri} size={64} />
        <View className="absolute -bottom-1 -right-1 h-7 w-7 items-center justify-center rounded-full border-2 border-surface bg-brand">
          <Icon name="camera" size={14} color="onBrand" />
        </View>
      </Pressable>
      <View accessible className="flex-1">
        <Text variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {member.name}
        </Text>
        <Text variant="detail" color="inkSoft" tabular maxFontSizeMultiplier={1.4}>
          {CATEGORY_LABELS[member.category]} · {member.cardNumber}
        </Text>
        <View className="mt-1 flex-row flex-wrap gap-1">
          {member.status !== "active" && <MemberStatusBadge member={member} />}
          <Badge tone="neutral" label={formatCount(member.loanCount, "loan")} />
          {member.overdueCount > 0 && (
            <Badge tone="danger" label={`${member.overdueCount} overdue`} />
          )}
          {member.finesTotal > 0 ? (
            <Badge tone="warning" label={`Owes ${formatMoney(member.finesTotal)}`} />
          ) : (
            <Badge tone="neutral" label="No fines" />
          )}
        </View>
      </View>
    </Card>
  );
}
