import { screen } from "@testing-library/react-native";
import { pressButton } from "../../../../test/screens/support/forms";
import { renderScreen } from "../../../../test/screens/support/render-screen";
import { Button } from "./button";
import { FormSheet } from "./form-sheet";

async function closeDirtySheet() {
  const onClose = jest.fn();
  const footer = <Button label="Save" onPress={jest.fn()} />;
  await renderScreen("Settings", () => (
    <FormSheet title="Form" isDirty busy={false} onClose={onClose} footer={footer}>
      {null}
    </FormSheet>
  ));
  await pressButton("Close");
  return onClose;
}

it("asks about unsaved text without opening a second modal", async () => {
  await closeDirtySheet();

  expect(screen.getByText("Discard what you typed?")).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: "Close" })).toHaveLength(1);
});

it("closes on Discard", async () => {
  const onClose = await closeDirtySheet();

  await pressButton("Discard");

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("returns to the form on Keep editing", async () => {
  const onClose = await closeDirtySheet();

  await pressButton("Keep editing");

  expect(screen.getByRole("button", { name: "Save" })).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
