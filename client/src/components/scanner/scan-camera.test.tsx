import { act, fireEvent, screen } from "@testing-library/react-native";
import { PermissionStatus, useCameraPermissions } from "expo-camera";
import { renderScreen } from "../../../../test/screens/support/render-screen";
import { ScanCamera } from "./scan-camera";

jest.mock("expo-camera", () => {
  const { View } = jest.requireActual("react-native");
  return {
    PermissionStatus: jest.requireActual("expo-camera").PermissionStatus,
    CameraView: (props: object) => <View testID="camera" {...props} />,
    useCameraPermissions: jest.fn(),
  };
});

async function renderCamera(status = PermissionStatus.GRANTED) {
  const onScan = jest.fn();
  const granted = status === PermissionStatus.GRANTED;
  const permission = { status, granted, canAskAgain: true, expires: "never" } as const;
  const requestPermission = jest.fn(async () => permission);
  jest
    .mocked(useCameraPermissions)
    .mockReturnValue([permission, requestPermission, async () => permission]);
  const rendered = await renderScreen("Circulation", () => <ScanCamera onScan={onScan} />);
  return { ...rendered, onScan, requestPermission };
}

describe("ScanCamera", () => {
  it("reports a repeated code once, and then the next code", async () => {
    const { onScan } = await renderCamera();

    for (const data of ["B1", "B1", "B2"]) {
      await fireEvent(screen.getByTestId("camera"), "barcodeScanned", { type: "code128", data });
    }

    expect(onScan.mock.calls).toEqual([["B1"], ["B2"]]);
  });

  it("turns the torch on", async () => {
    await renderCamera();

    await fireEvent.press(screen.getByRole("button", { name: "Turn torch on" }));

    expect(screen.getByTestId("camera")).toHaveProp("enableTorch", true);
  });

  it("releases the camera while another screen is in front", async () => {
    const { navigation } = await renderCamera();

    await act(async () => navigation.navigate("Members"));

    expect(screen.queryByTestId("camera", { includeHiddenElements: true })).toBeNull();
  });

  it("points to typed entry when the camera does not start", async () => {
    await renderCamera();

    await fireEvent(screen.getByTestId("camera"), "mountError");

    expect(screen.getByText(/Type the number instead/)).toBeOnTheScreen();
  });

  it("asks for the permission when staff choose to", async () => {
    const { requestPermission } = await renderCamera(PermissionStatus.UNDETERMINED);

    await fireEvent.press(screen.getByRole("button", { name: "Allow camera" }));

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it("links to the settings when the permission is denied", async () => {
    const { device } = await renderCamera(PermissionStatus.DENIED);

    await fireEvent.press(screen.getByRole("button", { name: "Open settings" }));

    expect(device.openSettings).toHaveBeenCalledTimes(1);
  });
});
