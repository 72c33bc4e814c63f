import { randomUUID } from "node:crypto";
import { getToday } from "@lamplight/server/domain/calendar";
import type { Page } from "@playwright/test";
import { subDays } from "date-fns/subDays";
import { isRealKoha } from "../support/fixtures";
import { expectAccessible } from "./support/accessibility";
import { getVisibleText, openTab, signIn } from "./support/actions";
import { expect, test } from "./support/test";

function getTotal(page: Page, label: string, count: number) {
  return page.getByRole("group", {
    name: `${label}: ${count.toLocaleString("en-IN")}`,
    exact: true,
  });
}

async function openReport(page: Page, name: string): Promise<void> {
  await openTab(page, "Reports");
  await page.getByRole("radio", { name }).click();
}

test.beforeEach(async ({ page, backend }) => {
  await signIn(page, await backend.fixtures.createMember({ role: "staff" }));
});

test("acceptance check 12: today's circulation shows 2 issues and 1 return", async ({
  page,
  backend,
}) => {
  const staff = await backend.createUser({ role: "staff" });
  const { cardNumber: card } = await backend.fixtures.createMember({ role: "student" });
  const { items } = await backend.fixtures.createTitle({ copies: 2 });
  // The stand-in starts empty, but a real Koha already has loans today.
  const before = isRealKoha
    ? await staff.call("getDailyCirculation", { date: getToday(backend.getServices()) })
    : { issues: 0, returns: 0 };
  for (const { barcode } of items) {
    await staff.call("issueItem", { card, barcode, requestId: randomUUID() });
  }
  await staff.call("returnItem", { barcode: items[0].barcode, requestId: randomUUID() });

  await openTab(page, "Reports");

  await expect(getTotal(page, "Issues", before.issues + 2)).toBeVisible();
  await expect(getTotal(page, "Returns", before.returns + 1)).toBeVisible();
  await expect(page.getByRole("img", { name: "issues and returns by hour" })).toBeVisible();
  await expectAccessible(page);
});

test("the date picker shows an earlier day's circulation by hour", async ({ page, backend }) => {
  test.skip(isRealKoha, "Expects a day with no other loans.");
  const member = await backend.fixtures.createMember({ role: "student" });
  const item = await backend.fixtures.createItem();
  await backend.fixtures.createLoan({ member, item, issuedAt: "2026-01-14T19:00:00Z" });
  await openReport(page, "Daily circulation");

  await page.getByRole("button", { name: /^Date:/ }).click();
  await page.getByLabel("Choose a date").fill("2026-01-15");
  await page.getByRole("button", { name: "Done" }).click();

  await expect(getTotal(page, "Issues", 1)).toBeVisible();
  await expect(getVisibleText(page, "12 am to 1 am")).toBeVisible();
});

test("book history names the borrower of a scanned copy", async ({ page, backend }) => {
  const member = await backend.fixtures.createMember({ role: "student" });
  const item = await backend.fixtures.createItem();
  await backend.fixtures.createLoan({ member, item });
  await openReport(page, "Book history");

  await page.getByRole("textbox", { name: "Book barcode" }).fill(item.barcode);
  await page.keyboard.press("Enter");

  await expect(page.getByRole("heading", { name: item.title })).toBeVisible();
  await expect(getVisibleText(page, member.name)).toBeVisible();
  await expectAccessible(page);
});

test("book circulation adds today's issues to the aggregated days", async ({ page, backend }) => {
  test.skip(isRealKoha, "Expects a library with no other loans.");
  const member = await backend.fixtures.createMember({ role: "student" });
  const { title, items } = await backend.fixtures.createTitle({ copies: 2 });
  await backend.fixtures.createLoan({ member, item: items[0], issuedAt: subDays(new Date(), 3) });
  await backend.runJob("aggregateCirculation");
  await backend.fixtures.createLoan({ member, item: items[1] });

  await openReport(page, "Book circulation");

  await expect(getVisibleText(page, title)).toBeVisible();
  await expect(getTotal(page, "Issues", 2)).toBeVisible();
  await expectAccessible(page);
});

test("visits by day splits students from faculty", async ({ page, backend }) => {
  const staff = await backend.createUser({ role: "staff" });
  for (const role of ["student", "student", "faculty"] as const) {
    const { cardNumber } = await backend.fixtures.createMember({ role });
    await staff.call("recordVisit", { card: cardNumber });
  }

  await openReport(page, "Visits by day");

  await expect(getVisibleText(page, "2 students · 1 faculty")).toBeVisible();
  await expect(getTotal(page, "Visits", 3)).toBeVisible();
  await expectAccessible(page);
});
