import { fillField, pressButton } from "./forms";

export async function submitLogin(cardNumber: string, pin: string): Promise<void> {
  await fillField("Card number", cardNumber);
  await fillField("PIN", pin);
  await pressButton("Sign in");
}
