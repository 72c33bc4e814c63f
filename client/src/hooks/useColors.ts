import { useSyncExternalStore } from "react";
import { Appearance } from "react-native";
import { PALETTES, type Palette } from "@/src/constants/tokens";

function subscribeToColorScheme(onChange: () => void) {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

function getPalette(): Palette {
  return Appearance.getColorScheme() === "dark" ? PALETTES.dark : PALETTES.light;
}

/** The current palette, for props that take a colour value and not a class name. */
export function useColors(): Palette {
  // react-native-web's useColorScheme resubscribes on every render, and can miss a change.
  return useSyncExternalStore(subscribeToColorScheme, getPalette);
}
