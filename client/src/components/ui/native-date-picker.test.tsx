import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, screen, userEvent } from "@testing-library/react-native";
import { Platform } from "react-native";
import { renderScreen } from "../../../../test/screens/support/render-screen";
import { NativeDatePicker } from "./native-date-picker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

it("returns the picked calendar day, whatever the time of day", async () => {
  const onSelect = jest.fn();
  await renderScreen("Settings", () => (
    <NativeDatePicker title="Date" value="2027-01-15" onSelect={onSelect} onDismiss={jest.fn()} />
  ));
  const pickerProps =
    Platform.OS === "android"
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]
      : jest.mocked(DateTimePicker).mock.lastCall?.[0];
  const pickedDate = new Date(2027, 0, 3, 23, 59);

  await act(async () =>
    pickerProps?.onValueChange?.(
      { nativeEvent: { timestamp: pickedDate.getTime(), utcOffset: 0 } },
      pickedDate
    )
  );
  if (Platform.OS === "ios") await userEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(onSelect.mock.calls).toEqual([["2027-01-03"]]);
});
