import type { Page } from "@playwright/test";
import {
  createUniqueCode,
  createUniqueMobile,
  createUniqueWord,
  isRealKoha,
} from "../support/fixtures";
import { createJpeg } from "../support/photo";
import { submitSuggestions } from "../support/suggestions";
import { expectAccessible } from "./support/accessibility";
import { getVisibleText, openTab, signIn } from "./support/actions";
import { fillField, pressButton } from "./support/forms";
import { expect, test } from "./support/test";

async function openMember(page: Page, cardNumber: string, query = cardNumber): Promise<void> {
  await page.getByRole("searchbox", { name: "Name or card number" }).fill(query);
  await page.getByRole("button", { name: cardNumber }).click();
}

async function confirmPayment(page: Page, amount: string): Promise<void> {
  await pressButton(page, "Record payment");
  await fillField(page, "Amount received", amount);
  await pressButton(page, "Continue");
  await pressButton(page, "Confirm payment");
}

test.beforeEach(async ({ page, backend }) => {
  await signIn(page, await backend.fixtures.createMember({ role: "staff" }));
  await openTab(page, "Members");
});

test("staff find a member by name and see their loans and fines", async ({ page, backend }) => {
  const { fixtures } = backend;
  const surname = createUniqueWord();
  const member = await fixtures.createMember({ role: "student", name: `Anil ${surname}` });
  const item = await fixtures.createItem();
  await fixtures.createLoan({ member, item, daysLate: 3 });
  await fixtures.accrueFine(item);

  await openMember(page, member.cardNumber, `${surname}, Anil`);

  await expect(getVisibleText(page, item.title)).toBeVisible();
  await expect(page.getByRole("group", { name: "Fines total: ₹6" })).toBeVisible();
  await expectAccessible(page);
});

test("paying the whole balance leads to No dues", async ({ page, backend }) => {
  const member = await backend.fixtures.createMember({ role: "student" });
  await backend.fixtures.addCharge({ member, amount: 120000 });
  await openMember(page, member.cardNumber);

  await confirmPayment(page, "₹1,200");

  await expect(page.getByRole("group", { name: "Balance in Koha: ₹0" })).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, "Done");
  await expect(getVisibleText(page, "No dues")).toBeVisible();
  expect(await backend.fixtures.getBalance(member)).toBe(0);
});

test("Retry after a lost reply pays once", async ({ page, backend }) => {
  test.skip(isRealKoha, "Fault injection needs the stand-in.");
  const member = await backend.fixtures.createMember({ role: "student" });
  await backend.fixtures.addCharge({ member, amount: 10000 });
  backend.standIn?.faults.add({ match: /^POST .*\/credits$/, effect: "drop-reply", times: 1 });
  await openMember(page, member.cardNumber);

  await confirmPayment(page, "40.50");
  await pressButton(page, "Retry");

  await expect(page.getByRole("group", { name: "Balance in Koha: ₹59.50" })).toBeVisible();
  expect(await backend.fixtures.listPayments(member)).toHaveLength(1);
});

test("a visit recorded on Member detail joins the member's visits", async ({ page, backend }) => {
  const member = await backend.fixtures.createMember({ role: "student" });
  await openMember(page, member.cardNumber);
  await page.getByRole("radio", { name: "Visits" }).click();
  await expect(getVisibleText(page, "No visits")).toBeVisible();

  await pressButton(page, "Record visit");

  await expect(page.getByRole("button", { name: "Delete the visit" })).toBeVisible();
});

test("a new faculty member sets a PIN at the desk and signs in", async ({
  page,
  openSecondPhone,
}) => {
  const faculty = { role: "faculty", cardNumber: createUniqueCode("F"), username: "", pin: "7391" };
  await pressButton(page, "Add a faculty member");
  await fillField(page, "Full name", "R. Kavitha");
  await fillField(page, "Card number", faculty.cardNumber);
  await fillField(page, "Mobile number", createUniqueMobile());
  await expectAccessible(page);
  await pressButton(page, "Add member");

  await pressButton(page, "Set a new PIN");
  await fillField(page, "New PIN", faculty.pin);
  await fillField(page, "Repeat the PIN", faculty.pin);
  await pressButton(page, "Save PIN");
  await expect(getVisibleText(page, "New PIN saved")).toBeVisible();

  const facultyPage = await openSecondPhone();
  await signIn(facultyPage, faculty);
  await expect(getVisibleText(facultyPage, "R. Kavitha")).toBeVisible();
});

test("visits, photo and suggestions follow a replaced card", async ({
  page,
  backend,
  openSecondPhone,
}) => {
  const staff = await backend.createUser({ role: "staff" });
  const student = await backend.createUser({ role: "student" });
  await staff.call("recordVisit", { card: student.cardNumber });
  await staff.call("setMemberPhoto", { card: student.cardNumber, photo: createJpeg() });
  await submitSuggestions(student, 1);

  const cardNumber = createUniqueCode("S");
  await backend.fixtures.updateMember(student, { cardNumber });

  await openMember(page, cardNumber);
  await page.getByRole("radio", { name: "Visits" }).click();
  await expect(getVisibleText(page, /^\d+:\d\d [ap]m, /)).toHaveCount(1);
  await expect(page.getByRole("img", { name: `Photo of ${student.name}` })).toBeVisible();
  const memberPage = await openSecondPhone();
  await signIn(memberPage, { ...student, cardNumber });
  await openTab(memberPage, "Suggest");
  await expect(getVisibleText(memberPage, "Suggestion 1")).toBeVisible();
});
