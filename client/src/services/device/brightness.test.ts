import { raiseBrightness, restoreBrightness } from "./brightness";

const mockDisplay = { systemLevel: 0.3, level: 0.3 };

jest.mock("expo-brightness", () => ({
  getBrightnessAsync: async () => mockDisplay.level,
  setBrightnessAsync: async (level: number) => (mockDisplay.level = level),
  restoreSystemBrightnessAsync: async () => (mockDisplay.level = mockDisplay.systemLevel),
}));

afterEach(restoreBrightness);

it("raises the display to full brightness", async () => {
  await raiseBrightness();

  expect(mockDisplay.level).toBe(1);
});

it("ends at the original level after overlapping raises and restores", async () => {
  await Promise.all([
    raiseBrightness(),
    restoreBrightness(),
    raiseBrightness(),
    restoreBrightness(),
  ]);

  expect(mockDisplay.level).toBe(0.3);
});
