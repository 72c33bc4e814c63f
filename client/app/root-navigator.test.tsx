import type { CallableResponse } from "@lamplight/contracts";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { cardCache } from "@/src/services/account";
import { AppError } from "@/src/utils/app-error";
import { pressButton } from "../../test/screens/support/forms";
import { renderNavigator } from "../../test/screens/support/render-screen";
import { submitLogin } from "../../test/screens/support/submit-login";
import { buildMember, LIBRARY } from "../../test/screens/support/test-data";
import { createDeferred } from "../../test/screens/support/test-dependencies";
import { RootNavigator } from "./root-navigator";

const FIRST_MEMBER = buildMember();
const SECOND_MEMBER = buildMember({ memberId: "202", name: "Bala Kumar", cardNumber: "S2002" });

async function signOutFromSettings() {
  await pressButton("Sign out");
  await pressButton("Yes, sign out");
  await screen.findByLabelText("Card number");
}

/** The first member signs out while their card is refreshing, and the second member signs in. */
async function switchMemberDuringRefresh() {
  const firstRefresh = createDeferred<CallableResponse<"getMember">>();
  const { handlers } = await renderNavigator(<RootNavigator />, {
    beforeRender: (userId) => cardCache.write(userId, FIRST_MEMBER),
    handlers: {
      getMember: () => firstRefresh.promise,
      signOut: () => ({}),
      signIn: () => ({
        token: "token",
        user: { userId: SECOND_MEMBER.memberId, role: "student", name: SECOND_MEMBER.name },
        library: LIBRARY,
        member: SECOND_MEMBER,
      }),
    },
  });
  await pressButton("Settings");
  await signOutFromSettings();
  handlers.getMember = () => SECOND_MEMBER;
  await submitLogin(SECOND_MEMBER.cardNumber, "2580");
  await screen.findByText(/^Up to date/);
  return firstRefresh;
}

it("neither shows nor stores a reply for the member who signed out", async () => {
  const firstRefresh = await switchMemberDuringRefresh();

  await act(async () => firstRefresh.resolve(FIRST_MEMBER));

  const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(storedText).toContain(SECOND_MEMBER.name);
  expect(storedText).not.toContain(FIRST_MEMBER.name);
  expect(screen.queryByText(FIRST_MEMBER.name, { includeHiddenElements: true })).toBeNull();
});

it("does not end the new session for a late refusal of the old one", async () => {
  const firstRefresh = await switchMemberDuringRefresh();

  await act(async () =>
    firstRefresh.reject(new AppError({ code: "SESSION_ENDED", message: "Ended." }))
  );

  expect(screen.getByText(SECOND_MEMBER.name)).toBeOnTheScreen();
});

it("keeps the lamp sound switched off after sign-out", async () => {
  const { device } = await renderNavigator(<RootNavigator />, {
    handlers: { signOut: () => ({}) },
  });
  await pressButton("Settings");

  await fireEvent(screen.getByLabelText("Lamp sound"), "valueChange", false);
  await signOutFromSettings();

  expect(device.playLampSound).not.toHaveBeenCalled();
});

it("stays signed in and shows the reason when Delete my app data fails", async () => {
  const failure = new AppError({ code: "INTERNAL", message: "The deletion failed." });
  const { backend } = await renderNavigator(<RootNavigator />, {
    handlers: { deleteMyData: () => Promise.reject(failure) },
  });
  await pressButton("Settings");

  await pressButton(/Delete my app data/);
  await pressButton("Yes, delete my data");

  expect(await screen.findByText(failure.message)).toBeOnTheScreen();
  expect(backend.signOut).not.toHaveBeenCalled();
});

it("leaves nothing to go back to after a return to Login", async () => {
  const { navigation } = await renderNavigator(<RootNavigator />, { role: null });
  await pressButton("Forgot PIN");

  await act(async () => navigation.navigate("Login"));

  expect(navigation.canGoBack()).toBe(false);
});
