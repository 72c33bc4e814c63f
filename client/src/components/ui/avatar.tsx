import { Image } from "expo-image";
import { View } from "react-native";
import { getInitials } from "@/src/utils/text";
import { Text } from "./text";

interface AvatarProps {
  name: string;
  /** Initials are shown without it. */
  photoUri?: string;
  size?: number;
}

export function Avatar({ name, photoUri, size = 48 }: AvatarProps) {
  const dimensions = { width: size, height: size };
  return (
    <View
      style={dimensions}
      className="items-center justify-center overflow-hidden rounded-full bg-brandWash"
    >
      {photoUri ? (
        // expo-image's default disk cache would keep the photo after sign-out.
        <Image
          accessible
          accessibilityLabel={`Photo of ${name}`}
          source={{ uri: photoUri }}
          cachePolicy="none"
          contentFit="cover"
          style={dimensions}
        />
      ) : (
        <Text
          aria-hidden
          weight="semibold"
          color="brand"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.6 }}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}
