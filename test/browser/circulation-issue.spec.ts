import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { TestBackend } from "../support/backend";
import { createUniqueCode, isRealKoha, type ItemFixture } from "../support/fixtures";
import { expectAccessible } from "./support/accessibility";
import { getVisibleText, openTab, signIn } from "./support/actions";
import { openDesk } from "./support/desk";
import { expect, test } from "./support/test";

async function createStudentAndBooks({ fixtures }: TestBackend) {
  const student = await fixtures.createMember({ role: "student" });
  const books = await Promise.all([1, 2, 3].map(() => fixtures.createItem()));
  return { student, books, book: books[0], barcodes: books.map((book) => book.barcode) };
}

async function readDueDate({ fixtures }: TestBackend, book: ItemFixture): Promise<string> {
  const [loan] = await fixtures.listLoans(book);
  return format(parseISO(loan.dueDate), "d MMM yyyy");
}

test("acceptance check 7: an issue shows the due date, and the member's Loans shows the book after refresh", async ({
  page,
  backend,
  openSecondPhone,
}) => {
  const { student, book } = await createStudentAndBooks(backend);
  const studentPage = await openSecondPhone();
  await signIn(studentPage, student);
  await openTab(studentPage, "Loans");
  await expect(getVisibleText(studentPage, "No loans")).toBeVisible();
  const desk = await openDesk(page, backend);

  await desk.scanCodes(student.cardNumber, book.barcode);
  await desk.confirmButton.click();

  await expect(desk.entries).toContainText("Issued");
  const dueDate = await readDueDate(backend, book);
  await expect(desk.entries).toContainText(`Due ${dueDate}`);
  await expect(desk.member).toContainText("1 loan");
  await expectAccessible(page);

  await openTab(studentPage, "Card");
  await openTab(studentPage, "Loans");
  await expect(getVisibleText(studentPage, book.title)).toBeVisible();
  await expect(getVisibleText(studentPage, new RegExp(dueDate)).first()).toBeVisible();
});

test("a scanner types a card and three books with no pause, and one Confirm issues them", async ({
  page,
  backend,
}) => {
  const { student, books, barcodes } = await createStudentAndBooks(backend);
  const desk = await openDesk(page, backend);

  await desk.scanCodes(student.cardNumber, ...barcodes);
  await expect(desk.entries).toContainText(books.map((book) => book.title));
  await expect(desk.input).toHaveValue("");
  await desk.confirmButton.click();

  await expect(getVisibleText(page, "3 issued")).toBeVisible();
  const loans = await Promise.all(books.map((book) => backend.fixtures.getOpenLoan(book)));
  expect(loans.map((loan) => loan?.memberId)).toEqual(Array(3).fill(student.memberId));
});

test("a barcode typed with spaces around it is one entry", async ({ page, backend }) => {
  const { student, book } = await createStudentAndBooks(backend);
  const desk = await openDesk(page, backend);
  await desk.scanCodes(student.cardNumber);

  await desk.input.fill(` ${book.barcode} `);
  await desk.input.press("Enter");

  await expect(desk.entries).toHaveText([new RegExp(`${book.title}Ready to issue${book.barcode}`)]);
});

test("the scanner keeps the focus after Confirm, and the next card starts the next member", async ({
  page,
  backend,
}) => {
  const { student, book } = await createStudentAndBooks(backend);
  const nextStudent = await backend.fixtures.createMember({ role: "student" });
  const desk = await openDesk(page, backend);
  await desk.scanCodes(student.cardNumber, book.barcode);
  await desk.confirmButton.click();

  await desk.scanCodes(nextStudent.cardNumber);

  await expect(desk.member).toContainText(nextStudent.name);
  expect(await backend.fixtures.getOpenLoan(book)).toMatchObject({ memberId: student.memberId });
});

test("the scanner has the focus only while Circulation is in front", async ({ page, backend }) => {
  const desk = await openDesk(page, backend);

  await desk.pressButton("Settings");
  await expect(page.locator("textarea:focus")).toHaveCount(0);
  await desk.pressButton("Back");

  await expect(desk.input).toBeFocused();
});

test("unconfirmed books never go to the next member", async ({ page, backend }) => {
  const { student, books } = await createStudentAndBooks(backend);
  const nextStudent = await backend.fixtures.createMember({ role: "student" });
  const desk = await openDesk(page, backend);

  await desk.scanCodes(student.cardNumber, books[0].barcode);
  await desk.scanCodes(nextStudent.cardNumber, books[1].barcode);
  await expect(getVisibleText(page, "1 book is not confirmed")).toBeVisible();
  await expectAccessible(page);
  await desk.pressButton("Discard list");
  await desk.confirmButton.click();

  await expect(getVisibleText(page, "1 issued")).toBeVisible();
  expect(await backend.fixtures.listLoans(books[0])).toEqual([]);
  expect(await backend.fixtures.listLoans(books[1])).toMatchObject([
    { memberId: nextStudent.memberId },
  ]);
});

test("staff are asked about a code that is both a card and a barcode", async ({
  page,
  backend,
}) => {
  const code = isRealKoha ? createUniqueCode("1042") : "1042";
  const student = await backend.fixtures.createMember({ role: "student", cardNumber: code });
  const book = await backend.fixtures.createItem({ barcode: code });
  const desk = await openDesk(page, backend);

  await desk.scanCodes(code, code);
  await desk.pressButton("Card");
  await desk.pressButton("Book");

  await expect(desk.member).toContainText(student.name);
  await expect(desk.entries).toContainText(book.title);
});

test("with two of three loans out, one of three books is issued and two are refused", async ({
  page,
  backend,
}) => {
  const { student, barcodes } = await createStudentAndBooks(backend);
  const { items } = await backend.fixtures.createTitle({ copies: 2 });
  for (const item of items) await backend.fixtures.createLoan({ member: student, item });
  const desk = await openDesk(page, backend);

  await desk.scanCodes(student.cardNumber, ...barcodes);
  await desk.confirmButton.click();

  await expect(desk.entries).toHaveText([/Issued/, /Refused.*3 of 3/, /Refused.*3 of 3/]);
  await expect(getVisibleText(page, "1 issued, 2 refused")).toBeVisible();
  await expectAccessible(page);
});

test("a book on loan to this member is renewed only by Renew", async ({ page, backend }) => {
  const { student, books, book } = await createStudentAndBooks(backend);
  await backend.fixtures.createLoan({ member: student, item: book });
  const desk = await openDesk(page, backend);
  await desk.scanCodes(student.cardNumber, books[1].barcode, book.barcode);
  await desk.confirmButton.click();
  await expect(desk.entries).toHaveText([/Issued/, /Already on loan to this member/]);
  expect(await backend.fixtures.getOpenLoan(book)).toMatchObject({ renewalCount: 0 });

  await desk.pressButton(`Renew ${book.title}`);

  await expect(desk.entries.last()).toContainText("Renewed");
  await expect(desk.entries.last()).toContainText(`Due ${await readDueDate(backend, book)}`);
});

test("a dropped reply is Not confirmed, and Retry finds the loan", async ({ page, backend }) => {
  test.skip(isRealKoha, "Only the stand-in can drop a reply.");
  const { student, book } = await createStudentAndBooks(backend);
  backend.standIn?.faults.add({ match: "POST /checkouts", effect: "drop-reply", times: 1 });
  const desk = await openDesk(page, backend);
  await desk.scanCodes(student.cardNumber, book.barcode);
  await desk.confirmButton.click();
  await expect(desk.entries).toContainText("Not confirmed");

  await desk.pressButton(`Retry ${book.title}`);

  await expect(desk.entries).toContainText(`Due ${await readDueDate(backend, book)}`);
  expect(await backend.fixtures.listLoans(book)).toMatchObject([{ renewalCount: 0 }]);
});

test("offline, the desk is disabled and nothing is queued", async ({ page, context, backend }) => {
  const { student, book } = await createStudentAndBooks(backend);
  const desk = await openDesk(page, backend);
  await desk.scanCodes(student.cardNumber, book.barcode);
  await expect(desk.confirmButton).toBeEnabled();

  await context.setOffline(true);
  await expect(getVisibleText(page, "Offline")).toBeVisible();
  await expect(desk.confirmButton).toBeDisabled();
  await expect(desk.input).not.toBeEditable();
  await context.setOffline(false);

  await expect(desk.input).toBeFocused();
  expect(await backend.fixtures.listLoans(book)).toEqual([]);
});
