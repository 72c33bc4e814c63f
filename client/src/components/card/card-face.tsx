import type { Member } from "@lamplight/contracts";
import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";
import { CATEGORY_LABELS } from "@/src/constants/category-labels";
import { useColors } from "@/src/hooks/useColors";
import { useLibraryProfile } from "@/src/hooks/useSession";
import { formatDate } from "@/src/utils/dates";
import { LampGlow } from "../brand/lamp-glow";
import { LampMark } from "../brand/lamp-mark";
import { Avatar } from "../ui/avatar";
import { Text } from "../ui/text";

const BANK_CARD_ASPECT_RATIO = 1.586;
const PHOTO_WIDTH_FRACTION = 0.27;
const MAX_LARGE_NAME_LENGTH = 20;

interface CardFaceProps {
  member: Member;
  photoUri: string | undefined;
  width: number;
}

export function CardFace({ member, photoUri, width }: CardFaceProps) {
  const colors = useColors();
  const { collegeName } = useLibraryProfile();

  return (
    <LinearGradient
      colors={[colors.night, colors.nightDeep]}
      start={{ x: 1, y: 0 }}
      end={{ x: 0, y: 1 }}
    >
      <View
        style={{ minHeight: Math.round(width / BANK_CARD_ASPECT_RATIO) }}
        className="justify-between gap-4 overflow-hidden px-5 pb-5 pt-4"
      >
        <View className="absolute right-3 top-3 items-center justify-center">
          <View className="absolute">
            <LampGlow size={380} />
          </View>
          <LampMark size={56} />
        </View>

        <View className="pr-14">
          <Text
            variant="caption"
            weight="semibold"
            color="lamp"

            className="uppercase tracking-[2px]"
          >
            Library card
          </Text>
          <Text weight="semibold" color="onNight">
            {collegeName}
          </Text>
        </View>

        <View className="flex-row items-center gap-4">
          <View className="rounded-full border-2 border-lamp p-[3px]">
            <Avatar
              name={member.name}
              photoUri={photoUri}
              size={Math.round(width * PHOTO_WIDTH_FRACTION)}
            />
          </View>
          <View className="flex-1 gap-1.5">
            <Text
              variant={member.name.length > MAX_LARGE_NAME_LENGTH ? "body" : "title"}
              weight="semibold"
              color="onNight"
            >
              {member.name}
            </Text>
            <View className="self-start rounded-full bg-lamp px-3 py-0.5">
              <Text variant="label" weight="semibold" color="onLamp">
                {CATEGORY_LABELS[member.category]}
              </Text>
            </View>
            <Text
              variant="caption"
              color="onNightSoft"

              className="mt-0.5"
            >
              {member.expiry ? `Valid until ${formatDate(member.expiry)}` : "No expiry date"}
            </Text>
          </View>
        </View>
      </View>
    </LinearGradient>
  );
}
