import type { Page } from "@playwright/test";
import type { TestBackend } from "../support/backend";
import { expectAccessible } from "./support/accessibility";
import { getVisibleText } from "./support/actions";
import { openDesk } from "./support/desk";
import { expect, test } from "./support/test";

async function openReturnDesk(page: Page, backend: TestBackend, daysLate?: number) {
  const borrower = await backend.createUser({ role: "student" });
  const book = await backend.fixtures.createItem();
  await backend.fixtures.createLoan({ member: borrower, item: book, daysLate });
  const desk = await openDesk(page, backend);
  await desk.selectMode("Return");
  return { desk, borrower, book };
}

test("acceptance check 8: a return three days late shows Koha's fine, and the copy becomes available", async ({
  page,
  backend,
}) => {
  const { desk, borrower, book } = await openReturnDesk(page, backend, 3);

  await desk.scanCodes(book.barcode);
  await desk.confirmButton.click();

  await expect(getVisibleText(page, "Fine ₹6")).toBeVisible();
  await expect(desk.entries).toContainText(book.title);
  await expect(desk.entries).toContainText(borrower.name);
  await expectAccessible(page);
  expect(await backend.fixtures.getBalance(borrower)).toBe(600);
  const { items } = await borrower.call("getBiblio", { biblioId: Number(book.biblioId) });
  expect(items).toMatchObject([{ barcode: book.barcode, status: "available" }]);
});

test("a reserved book says not to shelve it, and for whom", async ({ page, backend }) => {
  const { desk, book } = await openReturnDesk(page, backend);
  const holder = await backend.fixtures.createMember({ role: "student" });
  await backend.fixtures.placeHold({ member: holder, title: book });

  await desk.scanCodes(book.barcode);
  await desk.confirmButton.click();

  await expect(desk.entries).toContainText(
    `Do not shelve. Reserved for ${holder.name} (${holder.cardNumber}).`
  );
});

test("a book that is not on loan says so before Confirm", async ({ page, backend }) => {
  const { desk, book } = await openReturnDesk(page, backend);
  await backend.fixtures.returnLoan(book);

  await desk.scanCodes(book.barcode);

  await expect(getVisibleText(page, "Item not on loan")).toBeVisible();
  await expect(desk.confirmButton).toBeHidden();
});

test("the latest of many scans is in view", async ({ page, backend }) => {
  const { desk, book } = await openReturnDesk(page, backend);
  const { items } = await backend.fixtures.createTitle({ copies: 15 });

  await desk.scanCodes(...items.map((item) => item.barcode), book.barcode);

  await expect(desk.entries.filter({ hasText: book.title })).toBeInViewport({ ratio: 1 });
});
