import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState } from "react-native";
import { cardCache, loansCache, photoCache } from "@/src/services/account";
import { AppError } from "@/src/utils/app-error";
import { renderScreen, setOnline } from "../../../test/screens/support/render-screen";
import {
  buildLoan,
  buildLoansResponse,
  buildMember,
} from "../../../test/screens/support/test-data";
import type { CallableHandlers } from "../../../test/screens/support/test-dependencies";
import { CardScreen } from "./card-screen";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const MEMBER = buildMember({ photoVersion: "v1" });

function renderCachedCard(handlers: CallableHandlers = {}) {
  return renderScreen("Card", CardScreen, {
    handlers,
    beforeRender(userId) {
      cardCache.write(userId, MEMBER);
      photoCache.write(userId, { jpeg: "AAAA", version: "v1" });
    },
  });
}

it("shows the whole cached card before any request is answered", async () => {
  await renderCachedCard();

  for (const text of [
    "Kaveri Valley College",
    "Asha Rao",
    "Student",
    "Valid until 30 Jun 2099",
    "0012345",
    /^Saved at/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText("Photo of Asha Rao")).toBeOnTheScreen();
  expect(screen.getByLabelText("Barcode of card 0012345")).toBeOnTheScreen();
});

it("replaces the cached card with the server's", async () => {
  await renderCachedCard({ getMember: () => ({ ...MEMBER, status: "expired" }) });

  expect(await screen.findByText("Expired")).toBeOnTheScreen();
});

it("shows saved at when the connection is lost", async () => {
  await renderCachedCard({ getMember: () => MEMBER });
  await screen.findByText(/^Up to date/);

  await setOnline(false);

  expect(screen.getByText(/^Saved at/)).toBeOnTheScreen();
});

it("keeps the card and offers Retry when the library system fails", async () => {
  const failure = new AppError({
    code: "LIBRARY_UNAVAILABLE",
    message: "The library system is down.",
  });
  await renderCachedCard({ getMember: () => Promise.reject(failure) });

  expect(await screen.findByText(failure.message)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(screen.getByText("0012345")).toBeOnTheScreen();
});

it("does not download a photo that is already cached", async () => {
  const { getRequests } = await renderCachedCard({ getMember: () => MEMBER });
  await screen.findByText(/^Up to date/);

  expect(getRequests("getMemberPhoto")).toEqual([]);
});

it("caches a photo that was replaced", async () => {
  const photo = { jpeg: "BBBB", version: "v2" };
  await renderCachedCard({
    getMember: () => ({ ...MEMBER, photoVersion: "v2" }),
    getMemberPhoto: () => ({ photo }),
  });

  await waitFor(() => expect(photoCache.read(MEMBER.memberId)?.value).toEqual(photo));
});

it("caches the loans without a visit to their tab", async () => {
  const account = buildLoansResponse([buildLoan()]);
  await renderCachedCard({ getMember: () => MEMBER, getLoans: () => account });

  await waitFor(() => expect(loansCache.read(MEMBER.memberId)?.value).toEqual(account));
});

it("keeps the display awake and bright while it is in front", async () => {
  const { device } = await renderCachedCard();

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(device.raiseBrightness).toHaveBeenCalledTimes(1);
  expect(device.restoreBrightness).not.toHaveBeenCalled();
});

it("restores the display when another tab is opened", async () => {
  const { device } = await renderCachedCard();

  await fireEvent.press(screen.getByRole("tab", { name: "Loans" }));

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  expect(device.restoreBrightness).toHaveBeenCalledTimes(1);
});

it("restores the brightness when the app leaves the foreground", async () => {
  const { device } = await renderCachedCard();

  await act(async () => {
    AppState.currentState = "inactive";
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener("inactive"));
  });

  expect(device.restoreBrightness).toHaveBeenCalledTimes(1);
});
