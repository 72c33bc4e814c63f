import { render, screen } from "@testing-library/react-native";
import { ListCell } from "./list-cell";

async function renderCell() {
  const onLayout = jest.fn();
  await render(<ListCell testID="cell" onLayout={onLayout} />);
  return { onLayout, sendLayoutEvent: screen.getByTestId("cell").props.onLayout };
}

it("drops a layout event that arrives after its row was removed", async () => {
  const { onLayout, sendLayoutEvent } = await renderCell();

  await screen.unmount();
  sendLayoutEvent();

  expect(onLayout).not.toHaveBeenCalled();
});

it("sends a late layout event to the handler for the row's new index", async () => {
  const { onLayout, sendLayoutEvent } = await renderCell();
  const onLayoutAtNewIndex = jest.fn();

  await screen.rerender(<ListCell testID="cell" onLayout={onLayoutAtNewIndex} />);
  sendLayoutEvent();

  expect(onLayout).not.toHaveBeenCalled();
  expect(onLayoutAtNewIndex).toHaveBeenCalledTimes(1);
});
