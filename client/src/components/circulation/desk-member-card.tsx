import type { DeskMember } from "@lamplight/contracts";
import { Pressable, View } from "react-native";
import { CATEGORY_LABELS } from "@/src/constants/category-labels";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useFormatters } from "@/src/hooks/useFormatters";
import { useMemberPhoto } from "@/src/hooks/useMemberPhoto";
import { formatCount } from "@/src/utils/text";
import { MemberStatusBadge } from "../member/member-status-badge";
import { Avatar } from "../ui/avatar";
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
  const hasFines = member.finesTotal > 0;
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
        <Avatar name={member.name} photoUri={photoUri} size={56} />
        <View className="absolute -bottom-1 -right-1 h-6 w-6 items-center justify-center rounded-full border-2 border-surface bg-brand">
          <Icon name="camera" size={12} color="onBrand" />
        </View>
      </Pressable>
      <View accessible className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="heading" numberOfLines={1} className="shrink">
            {member.name}
          </Text>
          {member.status !== "active" && <MemberStatusBadge member={member} />}
          <Text variant="detail" color="inkSoft" tabular className="shrink">
            {CATEGORY_LABELS[member.category]} · {member.cardNumber}
          </Text>
        </View>
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="label">{formatCount(member.loanCount, "loan")}</Text>
          {member.overdueCount > 0 && (
            <Text variant="label" color="bad">
              {member.overdueCount} overdue
            </Text>
          )}
          <Text variant="label" color={hasFines ? "lampInk" : "good"}>
            {hasFines ? `Owes ${formatMoney(member.finesTotal)}` : "No fines"}
          </Text>
        </View>
      </View>
    </Card>
  );
}
