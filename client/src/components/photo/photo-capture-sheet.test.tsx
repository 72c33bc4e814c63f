import { PHOTO_MAX_BASE64_LENGTH } from "@lamplight/contracts";
import { screen, waitFor } from "@testing-library/react-native";
import { PHOTO_BASE64 } from "../../../../test/screens/support/applications";
import { pressButton } from "../../../../test/screens/support/forms";
import { renderNavigator } from "../../../../test/screens/support/render-screen";
import { PhotoCaptureSheet } from "./photo-capture-sheet";

const mockPermission = { isDenied: true, requestPermission: jest.fn(), openSettings: jest.fn() };
const mockLaunchPicker = jest.fn().mockResolvedValue({ assets: [{ uri: "file:///photo.heic" }] });
const mockSaveImage = jest.fn().mockResolvedValue({ base64: PHOTO_BASE64 });
const mockImageContext = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn().mockReturnThis(),
  renderAsync: async () => ({ width: 3000, height: 4000, saveAsync: mockSaveImage }),
};

jest.mock("@/src/hooks/useCameraPermission", () => ({ useCameraPermission: () => mockPermission }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: () => mockLaunchPicker() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: () => mockImageContext },
  SaveFormat: { JPEG: "jpeg" },
}));

const onCapture = jest.fn();

beforeEach(() =>
  renderNavigator(
    <PhotoCaptureSheet initialFacing="front" onCapture={onCapture} onClose={jest.fn()} />
  )
);

it("requests the camera permission once", () => {
  expect(mockPermission.requestPermission).toHaveBeenCalledTimes(1);
});

it("links to the settings when the camera is denied", async () => {
  await pressButton("Open settings");
  expect(mockPermission.openSettings).toHaveBeenCalled();
});

it("downscales the centre square of a picked photo to 600 pixels", async () => {
  await pressButton("Choose a photo");
  await waitFor(() => expect(onCapture).toHaveBeenCalled());
  const expectedCrop = { originX: 0, originY: 500, width: 3000, height: 3000 };
  expect(mockImageContext.crop).toHaveBeenCalledWith(expectedCrop);
  expect(mockImageContext.resize).toHaveBeenCalledWith({ width: 600, height: 600 });
});

it("compresses again when the JPEG is over the size limit", async () => {
  mockSaveImage.mockResolvedValueOnce({ base64: "A".repeat(PHOTO_MAX_BASE64_LENGTH + 4) });
  await pressButton("Choose a photo");
  await waitFor(() => expect(onCapture.mock.calls).toEqual([[PHOTO_BASE64]]));
});

it("says when a photo cannot be processed", async () => {
  mockSaveImage.mockRejectedValueOnce(new Error("Encoding failed."));
  await pressButton("Choose a photo");
  expect(await screen.findByText(/could not be used/)).toBeOnTheScreen();
});

it("captures nothing when the picker is cancelled", async () => {
  mockLaunchPicker.mockResolvedValueOnce({ assets: null });
  await pressButton("Choose a photo");
  await screen.findByRole("button", { name: "Choose a photo", disabled: false });
  expect(onCapture).not.toHaveBeenCalled();
});
