import { View } from "react-native";
import { IconButton } from "./icon-button";
import { Text } from "./text";

interface PagerProps {
  /** Counted from 1. */
  page: number;
  pageCount: number;
  onChange(page: number): void;
  disabled?: boolean;
}

export function Pager({ page, pageCount, onChange, disabled = false }: PagerProps) {
  if (pageCount <= 1) return null;
  return (
    <View className="flex-row items-center justify-center gap-4 py-3">
      <IconButton
        variant="outlined"
        icon="chevron-back"
        label="Previous page"
        disabled={disabled || page <= 1}
        onPress={() => onChange(page - 1)}
      />
      <Text variant="label" tabular className="shrink text-center">
        Page {page} of {pageCount}
      </Text>
      <IconButton
        variant="outlined"
        icon="chevron-forward"
        label="Next page"
        disabled={disabled || page >= pageCount}
        onPress={() => onChange(page + 1)}
      />
    </View>
  );
}
