import { RefreshControl, type RefreshControlProps } from "react-native";
import { useColors } from "@/src/hooks/useColors";

/** Forwards all props, because on Android a ScrollView passes itself in as `children`. */
export function ThemedRefreshControl(props: RefreshControlProps) {
  const colors = useColors();
  return (
    <RefreshControl
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
