import type { Page, Route } from "@playwright/test";
import { addWeeks } from "date-fns/addWeeks";
import type { TestBackend } from "../support/backend";
import { createJpeg } from "../support/photo";
import { getVisibleText, openTab, signIn } from "./support/actions";
import { expectAccessible } from "./support/accessibility";
import { decodeScreenshot } from "./support/barcode-decoder";
import { expect, test } from "./support/test";

const SAVED_AT = /^Saved at \d{1,2}:\d\d [ap]m, \d{1,2} \w{3} \d{4}$/;
const UP_TO_DATE = /^Up to date/;

async function openCardOnline(page: Page, backend: TestBackend) {
  const member = await backend.fixtures.createMember({ role: "student" });
  const staff = await backend.createUser({ role: "staff" });
  await staff.call("setMemberPhoto", { card: member.cardNumber, photo: createJpeg() });
  await signIn(page, member);
  await expect(page.getByAltText(`Photo of ${member.name}`)).toBeVisible();
  return member;
}

async function expectSavedCard(page: Page, member: { name: string; cardNumber: string }) {
  await expect(getVisibleText(page, SAVED_AT)).toBeVisible();
  await expect(page.getByAltText(`Photo of ${member.name}`)).toBeVisible();
  await expect.poll(() => decodeScreenshot(page)).toMatchObject([{ text: member.cardNumber }]);
}

/** Intercepts every request except those for the app's own files. */
async function routeBackendRequests(page: Page, handleRoute: (route: Route) => unknown) {
  const appOrigin = new URL(page.url()).origin;
  await page.route((url) => url.origin !== appOrigin, handleRoute);
}

async function relaunchOneWeekLater(page: Page) {
  await page.clock.setSystemTime(addWeeks(new Date(), 1));
  await page.reload();
}

test("acceptance check 3: reopened in airplane mode, the card shows its saved at time", async ({
  page,
  context,
  backend,
  baseURL,
}) => {
  const member = await openCardOnline(page, backend);
  // An installed app needs no network for its own files.
  await page.route(`${baseURL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() })
  );

  await context.setOffline(true);
  await page.reload();

  await expectSavedCard(page, member);
  await expect(getVisibleText(page, "Offline")).toBeVisible();
});

test("a week later, with every request hanging, launch shows the saved card", async ({
  page,
  backend,
}) => {
  const member = await openCardOnline(page, backend);
  await routeBackendRequests(page, () => undefined);

  await relaunchOneWeekLater(page);

  await expectSavedCard(page, member);
});

test("a week later, with every request refused, launch shows the saved card", async ({
  page,
  backend,
}) => {
  const member = await openCardOnline(page, backend);
  await routeBackendRequests(page, (route) => route.abort("connectionrefused"));

  await relaunchOneWeekLater(page);

  await expect(getVisibleText(page, "Offline")).toBeVisible();
  await expectSavedCard(page, member);
});

test("a token refresh that fails on the network does not sign the member out", async ({
  page,
  backend,
}) => {
  const member = await openCardOnline(page, backend);
  await page.route(/securetoken/, (route) => route.abort("connectionrefused"));

  await relaunchOneWeekLater(page);

  await expect(getVisibleText(page, "Offline")).toBeVisible();
  await expectSavedCard(page, member);
});

test("the Offline banner follows the connection both ways", async ({ page, context, backend }) => {
  await openCardOnline(page, backend);

  await context.setOffline(true);
  await expect(getVisibleText(page, "Offline")).toBeVisible();

  await context.setOffline(false);
  await expect(getVisibleText(page, "Offline")).toBeHidden();
});

test("the card refreshes by itself when an unreachable server is back", async ({
  page,
  backend,
}) => {
  await openCardOnline(page, backend);
  await routeBackendRequests(page, (route) => route.abort("connectionrefused"));
  await page.reload();
  await expect(getVisibleText(page, "Offline")).toBeVisible();

  await page.unrouteAll();

  await expect(getVisibleText(page, UP_TO_DATE)).toBeVisible();
  await expect(getVisibleText(page, "Offline")).toBeHidden();
});

test("a tap enlarges the barcode, and it still scans", async ({ page, backend }) => {
  const member = await openCardOnline(page, backend);
  const barcodes = page.getByRole("img", { name: "Barcode of card" });
  const cardBox = await barcodes.boundingBox();

  await page.getByRole("button", { name: "Enlarge barcode" }).click();

  await expect
    .poll(async () => (await barcodes.last().boundingBox())?.width)
    .toBeGreaterThan(Number(cardBox?.width));
  expect(await decodeScreenshot(page)).toMatchObject([{ text: member.cardNumber }]);
});

test("a block made in the library system shows on return to the Card tab", async ({
  page,
  backend,
}) => {
  const member = await openCardOnline(page, backend);
  await openTab(page, "Loans");
  await backend.fixtures.updateMember(member, { isRestricted: true });

  await openTab(page, "Card");

  await expect(getVisibleText(page, "Blocked")).toBeVisible();
});

for (const colorScheme of ["light", "dark"] as const) {
  test(`Card is accessible in the ${colorScheme} theme`, async ({ page, backend }) => {
    await page.emulateMedia({ colorScheme });
    await openCardOnline(page, backend);

    await expectAccessible(page);
  });
}
