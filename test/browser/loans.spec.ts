import { formatMoney } from "@lamplight/contracts";
import type { Page } from "@playwright/test";
import type { LibraryFixtures, LoanOptions, MemberFixture } from "../support/fixtures";
import { getVisibleText, openTab, signIn } from "./support/actions";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/test";

async function createMemberWithLoan(
  fixtures: LibraryFixtures,
  due: Pick<LoanOptions, "daysLate" | "dueDate">
) {
  const member = await fixtures.createMember({ role: "student" });
  const item = await fixtures.createItem();
  await fixtures.createLoan({ member, item, ...due });
  return { member, item };
}

async function openLoans(page: Page, member: MemberFixture) {
  await signIn(page, member);
  await openTab(page, "Loans");
}

test("acceptance check 2: an overdue loan shows its badge and fine, and the total is the library system's", async ({
  page,
  backend: { fixtures },
}) => {
  const { member, item } = await createMemberWithLoan(fixtures, { daysLate: 3 });
  await fixtures.accrueFine(item);
  const balance = formatMoney(await fixtures.getBalance(member), "INR");

  await openLoans(page, member);

  const row = page.getByRole("button", { name: item.title });
  await expect(row.getByText("Overdue")).toBeVisible();
  await expect(row.getByText(`Fine ${balance}`)).toBeVisible();
  await expect(page.getByLabel(`Fines total: ${balance}`, { exact: true })).toBeVisible();
});

for (const timezoneId of ["Asia/Tokyo", "America/Los_Angeles"]) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("a loan due at 23:59 on 15 January in the library shows 15 January", async ({
      page,
      backend,
    }) => {
      const { member } = await createMemberWithLoan(backend.fixtures, { dueDate: "2027-01-15" });

      await openLoans(page, member);

      await expect(getVisibleText(page, "Due 15 Jan 2027")).toBeVisible();
    });
  });
}

test("₹6 on a current loan and ₹20 on a returned book are two lines that total ₹26", async ({
  page,
  backend: { fixtures },
}) => {
  const { member, item } = await createMemberWithLoan(fixtures, { daysLate: 3 });
  await fixtures.accrueFine(item);
  const returnedItem = await fixtures.createItem();
  await fixtures.createLoan({ member, item: returnedItem, daysLate: 10 });
  await fixtures.returnLoan(returnedItem);

  await openLoans(page, member);

  await expect(page.getByLabel("Fines statement").getByText("₹")).toHaveText(["₹6", "₹20", "₹26"]);
});

test("charges of 0.10 and 0.20 with a payment of 0.30 show No fines", async ({
  page,
  backend: { fixtures },
}) => {
  const member = await fixtures.createMember({ role: "student" });
  await fixtures.addCharge({ member, amount: 10 });
  await fixtures.addCharge({ member, amount: 20 });
  await fixtures.addPayment({ member, amount: 30 });

  await openLoans(page, member);

  await expect(getVisibleText(page, "No fines")).toBeVisible();
});

for (const colorScheme of ["light", "dark"] as const) {
  test(`Loans is accessible in the ${colorScheme} theme`, async ({
    page,
    backend: { fixtures },
  }) => {
    const { member, item } = await createMemberWithLoan(fixtures, { daysLate: 3 });
    await fixtures.accrueFine(item);
    await page.emulateMedia({ colorScheme });
    await openLoans(page, member);
    await expect(getVisibleText(page, "Overdue")).toBeVisible();

    await expectAccessible(page);
  });
}
