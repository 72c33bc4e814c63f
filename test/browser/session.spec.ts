import type { Page } from "@playwright/test";
import { getVisibleText, openTab, signIn, signOut, submitLogin } from "./support/actions";
import { expectAccessible } from "./support/accessibility";
import { getChromiumLaunchOptions } from "./support/chromium";
import { expect, test } from "./support/test";

// A phone plays audio without a user gesture.
test.use({
  launchOptions: getChromiumLaunchOptions(["--autoplay-policy=no-user-gesture-required"]),
});

/** Records each start and each end of audio playback. */
async function recordPlayback(page: Page): Promise<string[]> {
  const events: string[] = [];
  await page.exposeFunction("recordPlaybackEvent", (event: string) => events.push(event));
  await page.addInitScript(`
    const play = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      recordPlaybackEvent("play " + this.src);
      this.addEventListener("ended", () => recordPlaybackEvent("ended"));
      return play.call(this);
    };
  `);
  return events;
}

function getStoredKeys(page: Page): Promise<string[]> {
  return page.evaluate(() => Object.keys(localStorage));
}

test("acceptance check 1: a fresh install plays the lamp sound once and offers three roles", async ({
  page,
}) => {
  const playbackEvents = await recordPlayback(page);

  await page.goto("/");

  await expect(page.getByRole("radio")).toHaveText(["Student", "Faculty", "Staff"]);
  await expect
    .poll(() => playbackEvents)
    .toEqual([expect.stringMatching(/^play .*lamp.*wav$/), "ended"]);
});

test("a student's card and PIN with the Staff toggle get the ordinary failure", async ({
  page,
  backend,
}) => {
  const student = await backend.fixtures.createMember({ role: "student" });
  await page.goto("/");

  await submitLogin(page, { ...student, role: "staff", username: student.cardNumber });

  await expect(getVisibleText(page, "Wrong username or PIN.")).toBeVisible();
});

test("after five wrong PINs, Login shows the time left on the lock", async ({ page, backend }) => {
  const member = await backend.fixtures.createMember({ role: "student" });
  await page.goto("/");

  for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
    await submitLogin(page, { ...member, pin: "9051" });
    await expect(page.getByRole("alert")).toBeVisible();
  }
  await submitLogin(page, member);

  await expect(page.getByText(/Try again in 14:\d\d/)).toBeVisible();
});

test("a session that the server ended leads to Login and leaves nothing stored", async ({
  page,
  backend,
}) => {
  await signIn(page, await backend.fixtures.createMember({ role: "student" }));
  await openTab(page, "Loans");
  await expect(getVisibleText(page, /^Up to date/)).toBeVisible();
  await backend.firestore.recursiveDelete(backend.firestore.collection("sessions"));

  await page.reload();

  await expect(getVisibleText(page, "Your session has ended. Sign in again.")).toBeVisible();
  await expect.poll(() => getStoredKeys(page)).toEqual([]);
});

test("a staff session that is over 12 hours old leads to Login at launch", async ({
  page,
  backend,
}) => {
  await signIn(page, await backend.fixtures.createMember({ role: "staff" }));
  backend.clock.advance({ hours: 12, minutes: 1 });

  await page.reload();

  await expect(getVisibleText(page, "Your session has ended. Sign in again.")).toBeVisible();
});

test("sign-out ends the session on the server", async ({ page, backend }) => {
  await signIn(page, await backend.fixtures.createMember({ role: "faculty" }));

  await signOut(page);

  expect((await backend.firestore.collection("sessions").get()).size).toBe(0);
});

test("sign-out while offline leaves nothing stored", async ({ page, context, backend }) => {
  await signIn(page, await backend.fixtures.createMember({ role: "student" }));
  await context.setOffline(true);

  await signOut(page);

  await expect.poll(() => getStoredKeys(page)).toEqual([]);
});

test("Delete my app data signs the member out on every phone", async ({ page, backend }) => {
  const member = await backend.createUser({ role: "student" });
  await signIn(page, member);
  await page.getByRole("button", { name: "Settings" }).click();

  await page.getByRole("button", { name: "Delete my app data" }).click();
  await page.getByRole("button", { name: "Yes, delete my data" }).click();

  await expect(getVisibleText(page, "Your app data was deleted.")).toBeVisible();
  expect((await backend.firestore.collection("sessions").get()).size).toBe(0);
});

test("Back from Settings returns to the tab that opened it", async ({ page, backend }) => {
  await signIn(page, await backend.fixtures.createMember({ role: "student" }));
  await openTab(page, "Loans");
  await page.getByRole("button", { name: "Settings" }).click();

  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("heading", { name: "Loans" })).toBeVisible();
});

for (const colorScheme of ["light", "dark"] as const) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test("Login is accessible", async ({ page }) => {
      await page.goto("/");
      await page.getByRole("button", { name: "Sign in" }).click();
      await expect(page.getByRole("alert")).toHaveCount(2);

      await expectAccessible(page);
    });

    test("Settings is accessible", async ({ page, backend }) => {
      await signIn(page, await backend.fixtures.createMember({ role: "student" }));
      await page.getByRole("button", { name: "Settings" }).click();

      await expectAccessible(page);
    });
  });
}
