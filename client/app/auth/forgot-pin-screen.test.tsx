import { act, screen } from "@testing-library/react-native";
import { AppError, createAppError } from "@/src/utils/app-error";
import { fillField, pressButton } from "../../../test/screens/support/forms";
import { renderScreen } from "../../../test/screens/support/render-screen";
import type { CallableHandlers } from "../../../test/screens/support/test-dependencies";
import { ForgotPinScreen } from "./forgot-pin-screen";

const CONFIRMATION = { mobile: "9000000001", code: "048213", newPin: "2580" };
const INVALID_CODE = new AppError({
  code: "RESET_CODE_INVALID",
  message: "That code is wrong.",
  field: "code",
});

async function requestCode(handlers: CallableHandlers = {}) {
  const rendered = await renderScreen("ForgotPin", ForgotPinScreen, {
    role: null,
    handlers: {
      requestPinReset: () => ({ message: "If registered, a code was sent" }),
      verifyPinResetCode: () => ({ isCardRequired: false }),
      confirmPinReset: () => ({ cardNumber: "S1001" }),
      ...handlers,
    },
  });
  await fillField("Mobile number", "09000000001");
  await pressButton("Send code");
  return rendered;
}

async function enterCode() {
  await fillField("6-digit code", "048 213");
  await pressButton("Continue");
}

async function enterCodeAndPin(pin = "2580") {
  await enterCode();
  await fillField("New PIN", pin);
  await fillField("Repeat the PIN", pin);
  await pressButton("Save PIN");
}

it("returns to Login once the PIN is saved", async () => {
  const { navigation } = await requestCode();
  await enterCodeAndPin();
  await screen.findByText("New PIN saved for card S1001");
  expect(navigation.getCurrentRoute()?.name).toBe("Login");
});

it("refuses a wrong code before it asks for the PIN", async () => {
  await requestCode({ verifyPinResetCode: () => Promise.reject(INVALID_CODE) });
  await enterCode();
  expect(await screen.findByText(INVALID_CODE.message)).toBeOnTheScreen();
  expect(screen.queryByLabelText("New PIN")).toBeNull();
});

it("offers a new code only after a minute", async () => {
  jest.useFakeTimers();
  await requestCode();
  await screen.findByText(/^Send a new code in/);
  await act(async () => jest.advanceTimersByTime(61_000));
  expect(screen.getByRole("button", { name: "Send a new code" })).toBeOnTheScreen();
});

it("refuses a straight run as the new PIN", async () => {
  await requestCode();
  await enterCodeAndPin("1234");
  expect(await screen.findByText(/do not count up or down/)).toBeOnTheScreen();
});

it("retries the last step with the same code", async () => {
  const { getRequests } = await requestCode({
    confirmPinReset: () => Promise.reject(createAppError("TIMEOUT")),
  });
  await enterCodeAndPin();
  await pressButton("Retry");
  await screen.findByRole("button", { name: "Retry" });
  expect(getRequests("confirmPinReset")).toEqual([CONFIRMATION, CONFIRMATION]);
});

it("returns to the code step when the code expires at the last step", async () => {
  await requestCode({ confirmPinReset: () => Promise.reject(INVALID_CODE) });
  await enterCodeAndPin();
  await pressButton("Get a new code");
  expect(await screen.findByLabelText("6-digit code")).toHaveDisplayValue("");
});
