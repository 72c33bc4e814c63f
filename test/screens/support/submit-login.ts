import { fireEvent, screen } from "@testing-library/react-native";

export async function submitLogin(cardNumber: string, pin: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText("Card number"), cardNumber);
  await fireEvent.changeText(screen.getByLabelText("PIN"), pin);
  await fireEvent.press(screen.getByRole("button", { name: "Sign in" }));
}
