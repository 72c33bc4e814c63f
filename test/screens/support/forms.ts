import { fireEvent, screen } from "@testing-library/react-native";

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pressButton(label: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole("button", { name: label }));
}
