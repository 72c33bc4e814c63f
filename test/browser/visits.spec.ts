import type { Page } from "@playwright/test";
import { expectAccessible } from "./support/accessibility";
import { getVisibleText, openTab, signIn } from "./support/actions";
import { expect, test } from "./support/test";

function getCardInput(page: Page) {
  return page.getByRole("textbox", { name: "Card number", exact: true });
}

function getTodayCount(page: Page, count: number) {
  return page.getByRole("group", { name: `Visits today: ${count}`, exact: true });
}

async function scanCard(page: Page, card: string): Promise<void> {
  await getCardInput(page).fill(card);
  await getCardInput(page).press("Enter");
}

test.beforeEach(async ({ page, backend }) => {
  await signIn(page, await backend.fixtures.createMember({ role: "staff" }));
  await openTab(page, "Visits");
  await expect(getVisibleText(page, "No visits today")).toBeVisible();
});

test("acceptance check 9: scanning a card twice within a minute records one visit and shows a duplicate notice", async ({
  page,
  backend,
}) => {
  const member = await backend.fixtures.createMember({ role: "student" });
  await scanCard(page, member.cardNumber);
  await expect(getVisibleText(page, "Visit logged")).toBeVisible();

  await scanCard(page, member.cardNumber);

  await expect(getVisibleText(page, "Duplicate scan ignored")).toBeVisible();
  await expect(getTodayCount(page, 1)).toBeVisible();
  await expect(getVisibleText(page, member.name)).toHaveCount(1);
  expect((await backend.firestore.collection("visits").get()).size).toBe(1);
  await expectAccessible(page);
});

test("a keyboard scanner's burst of 10 cards logs 10 visits", async ({ page, backend }) => {
  const members = await Promise.all(
    Array.from({ length: 10 }, () => backend.fixtures.createMember({ role: "student" }))
  );
  await expect(getCardInput(page)).toBeFocused();

  await page.keyboard.type(members.map(({ cardNumber }) => `${cardNumber}\n`).join(""));

  await expect(getTodayCount(page, 10)).toBeVisible();
});

test("a visit logged by mistake can be deleted", async ({ page, backend }) => {
  const member = await backend.fixtures.createMember({ role: "faculty" });
  await scanCard(page, member.cardNumber);

  await page.getByRole("button", { name: `Delete the visit of ${member.name}` }).click();
  await page.getByRole("button", { name: "Delete visit", exact: true }).click();

  await expect(getVisibleText(page, "No visits today")).toBeVisible();
  await expect(getTodayCount(page, 0)).toBeVisible();
  await expect(getCardInput(page)).toBeFocused();
});
