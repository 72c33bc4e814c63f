import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import lampSound from "@/assets/lamp.wav";

export async function playLampSound(): Promise<void> {
  // expo-audio ignores the silent switch by default, so the mode must be set before playback.
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: "mixWithOthers" });

  const player = createAudioPlayer(lampSound);
  player.addListener("playbackStatusUpdate", (status) => {
    if (status.didJustFinish) player.remove();
  });
  player.play();
}
