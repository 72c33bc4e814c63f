import { Linking } from "react-native";
import { NativeDatePicker } from "@/src/components/ui/native-date-picker";
import type { Device } from "../dependencies";
import { raiseBrightness, restoreBrightness } from "./brightness";
import { playLampSound } from "./lamp-sound";

export const nativeDevice: Device = {
  DatePicker: NativeDatePicker,
  openSettings: () => Linking.openSettings(),
  playLampSound,
  raiseBrightness,
  restoreBrightness,
};
