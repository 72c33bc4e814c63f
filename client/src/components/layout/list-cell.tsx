import { useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

/**
 * Sends a layout event to the row's current handler, or drops it if the row is gone. FlashList
 * throws when a handler's index is past the end of a list that has shrunk (Shopify/flash-list#2291).
 */
export function ListCell({ onLayout, ...props }: ViewProps) {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
