import { isMemberRole, type CallableResponse } from "@lamplight/contracts";
import { View } from "react-native";
import { CATEGORY_LABELS } from "@/src/constants/category-labels";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useMemberPhoto } from "@/src/hooks/useMemberPhoto";
import { formatDate } from "@/src/utils/dates";
import { MemberStatusBadge } from "../member/member-status-badge";
import { Avatar } from "../ui/avatar";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Divider } from "../ui/divider";
import { Fact } from "../ui/fact";
import { Text } from "../ui/text";

interface MemberProfileProps {
  member: CallableResponse<"getMember">;
  onSetPin(): void;
}

export function MemberProfile({ member, onSetPin }: MemberProfileProps) {
  const isOnline = useIsOnline();
  const photoUri = useMemberPhoto(member);

  return (
    <Card padded={false}>
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-4">
          <Avatar name={member.name} photoUri={photoUri} size={72} />
          <View className="flex-1">
            <Text variant="heading">{member.name}</Text>
            <Text variant="detail" color="inkSoft" tabular selectable className="mb-1.5">
              {member.cardNumber} · {CATEGORY_LABELS[member.category]}
            </Text>
            <MemberStatusBadge member={member} />
          </View>
        </View>
        <View className="flex-row flex-wrap gap-x-4 gap-y-2">
          <Fact
            label="Valid until"
            value={member.expiry ? formatDate(member.expiry) : "No expiry"}
            className="grow"
          />
          <Fact label="Mobile" value={member.mobile ?? "None"} className="grow" />
        </View>
      </View>
      {isMemberRole(member.category === "other" ? null : member.category) && (
        <>
          <Divider />
          <Button
            variant="text"
            icon="key-outline"
            label="Set a new PIN"
            disabled={!isOnline}
            onPress={onSetPin}
          />
        </>
      )}
    </Card>
  );
}
