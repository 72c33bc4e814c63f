import { useColorScheme } from "react-native";
import { PALETTES, type Palette } from "@/src/constants/tokens";

/** The current palette, for props that take a colour value and not a class name. */
export function useColors(): Palette {
  return useColorScheme() === "dark" ? PALETTES.dark : PALETTES.light;
}
