import { setAudioModeAsync } from "expo-audio";
import { playLampSound } from "./lamp-sound";

const mockPlay = jest.fn();

jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: () => ({ play: mockPlay, addListener: jest.fn() }),
}));

it("plays once, in the audio mode that obeys the silent switch", async () => {
  await playLampSound();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: false })
  );
  expect(mockPlay).toHaveBeenCalledTimes(1);
});

it("does not play if the audio mode could not be set", async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error("Audio session is unavailable."));

  await expect(playLampSound()).rejects.toThrow();

  expect(mockPlay).not.toHaveBeenCalled();
});
