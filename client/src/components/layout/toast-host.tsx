import { useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SHADOWS } from "@/src/constants/tokens";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { hideToast, useToastStore, type Toast } from "@/src/stores/toast-store";
import { FadeIn } from "../ui/fade-in";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

const TOAST_DURATION_MS = 4000;

function ToastView({ toast }: { toast: Toast }) {
  const insets = useSafeAreaInsets();

  useAnnouncement(toast.message);

  useEffect(() => {
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <FadeIn
      offsetY={-24}
      style={{
        position: "absolute",
        top: insets.top + 8,
        left: 12,
        right: 12,
        pointerEvents: "none",
      }}
    >
      <View
        role="status"
        style={SHADOWS.raised}
        className="flex-row items-center gap-3 rounded-2xl bg-good p-4"
      >
        <Icon name="checkmark-circle" size={24} color="onBrand" />
        <Text weight="medium" color="onBrand" className="flex-1">
          {toast.message}
        </Text>
      </View>
    </FadeIn>
  );
}

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  return toast && <ToastView key={toast.id} toast={toast} />;
}
