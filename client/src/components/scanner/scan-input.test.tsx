import { fireEvent, screen } from "@testing-library/react-native";
import { renderScreen } from "../../../../test/screens/support/render-screen";
import { ScanInput } from "./scan-input";

async function renderInput() {
  const onScan = jest.fn();
  await renderScreen("Circulation", () => <ScanInput label="Barcode" onScan={onScan} />);
  return { onScan, input: screen.getByLabelText("Barcode") };
}

describe("ScanInput", () => {
  it("reports each code once when the field is not cleared between them", async () => {
    const { input, onScan } = await renderInput();
    const keys = "S1\nB1\nB2\n";

    for (let length = 1; length <= keys.length; length++) {
      await fireEvent.changeText(input, keys.slice(0, length));
    }

    expect(onScan.mock.calls).toEqual([["S1"], ["B1"], ["B2"]]);
  });

  it("submits typed text with its button", async () => {
    const { input, onScan } = await renderInput();
    await fireEvent.changeText(input, " B0042 ");

    await fireEvent.press(screen.getByRole("button", { name: "Enter" }));

    expect(onScan.mock.calls).toEqual([["B0042"]]);
  });

  it("keeps the soft keyboard closed until staff ask for it", async () => {
    const { input } = await renderInput();
    expect(input).toHaveProp("showSoftInputOnFocus", false);

    await fireEvent.press(screen.getByRole("button", { name: "Type by hand" }));

    expect(input).toHaveProp("showSoftInputOnFocus", true);
  });

  it("closes the soft keyboard after a code, so that its result is visible", async () => {
    const { input } = await renderInput();
    await fireEvent.press(screen.getByRole("button", { name: "Type by hand" }));

    await fireEvent.changeText(input, "B1\n");

    expect(input).toHaveProp("showSoftInputOnFocus", false);
  });
});
