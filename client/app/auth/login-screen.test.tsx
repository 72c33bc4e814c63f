import { act, fireEvent, screen } from "@testing-library/react-native";
import { soundPreference } from "@/src/services/preferences";
import { AppError } from "@/src/utils/app-error";
import { renderScreen, type RenderOptions } from "../../../test/screens/support/render-screen";
import { submitLogin } from "../../../test/screens/support/submit-login";
import { LoginScreen } from "./login-screen";

function renderLogin(options?: RenderOptions) {
  return renderScreen("Login", LoginScreen, { role: null, ...options });
}

it("plays the lamp sound once, and not again on return from Register", async () => {
  const { device, navigation } = await renderLogin();

  await fireEvent.press(screen.getByRole("button", { name: "Register" }));
  await act(async () => navigation.goBack());

  expect(device.playLampSound).toHaveBeenCalledTimes(1);
});

it("plays no sound when the setting is off", async () => {
  const { device } = await renderLogin({ beforeRender: () => soundPreference.write(false) });

  expect(device.playLampSound).not.toHaveBeenCalled();
});

it("asks staff for a username", async () => {
  await renderLogin();

  await fireEvent.press(screen.getByRole("radio", { name: "Staff" }));

  expect(screen.getByLabelText("Username")).toBeOnTheScreen();
});

it("tells faculty to ask staff instead of offering Register", async () => {
  await renderLogin();

  await fireEvent.press(screen.getByRole("radio", { name: "Faculty" }));

  expect(screen.getByText(/Ask the library staff/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Register" })).not.toBeOnTheScreen();
});

it("trims the card number and keeps its leading zeros", async () => {
  const { getRequests } = await renderLogin();

  await submitLogin(" 0012345 ", "2580");

  expect(getRequests("signIn")).toEqual([{ role: "student", identifier: "0012345", pin: "2580" }]);
});

it("refuses a three-digit PIN without a request", async () => {
  const { getRequests } = await renderLogin();

  await submitLogin("0012345", "258");

  expect(await screen.findByText("A PIN has 4 to 6 digits.")).toBeOnTheScreen();
  expect(getRequests("signIn")).toEqual([]);
});

it("fills in the card number that another screen passes", async () => {
  const { navigation } = await renderLogin();

  await act(async () => navigation.navigate("Login", { cardNumber: "S2002" }));

  expect(screen.getByLabelText("Card number")).toHaveDisplayValue("S2002");
});

it("clears the failed attempt after a PIN reset", async () => {
  const refusal = new AppError({ code: "SIGN_IN_FAILED", message: "Wrong PIN." });
  const { navigation } = await renderLogin({ handlers: { signIn: () => Promise.reject(refusal) } });
  await submitLogin("S1001", "2580");
  await screen.findByText("Wrong PIN.");

  await act(async () => navigation.navigate("Login", { cardNumber: "S1001" }));

  expect(screen.queryByText("Wrong PIN.")).toBeNull();
  expect(screen.getByLabelText("PIN")).toHaveDisplayValue("");
});

it("counts down the time left on a lock", async () => {
  jest.useFakeTimers({ now: new Date("2027-01-15T10:00:00Z") });
  const lock = new AppError({
    code: "SIGN_IN_LOCKED",
    message: "Locked.",
    retryAt: "2027-01-15T10:15:00Z",
  });
  await renderLogin({ handlers: { signIn: () => Promise.reject(lock) } });
  await submitLogin("0012345", "2580");

  await act(() => jest.advanceTimersByTimeAsync(61_000));

  expect(screen.getByText(/Try again in 13:59/)).toBeOnTheScreen();
});

it("shows a spinner during a slow call, and Retry at 15 s", async () => {
  jest.useFakeTimers();
  await renderLogin();
  await submitLogin("0012345", "2580");

  await act(() => jest.advanceTimersByTimeAsync(14_999));
  expect(screen.getByRole("button", { name: "Sign in" })).toBeBusy();

  await act(() => jest.advanceTimersByTimeAsync(1));
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
});
