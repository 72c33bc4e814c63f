import type { Page } from "@playwright/test";
import type { TestBackend } from "../support/backend";
import { findResetCode } from "../support/joining";
import { expectAccessible } from "./support/accessibility";
import { getVisibleText, submitLogin } from "./support/actions";
import { fillField, pressButton } from "./support/forms";
import { expect, test } from "./support/test";

const NEW_PIN = "582047";

async function enterResetCode(page: Page, backend: TestBackend, mobile: string) {
  await page.goto("/");
  await pressButton(page, "Forgot PIN");
  await fillField(page, "Mobile number", `+91 ${mobile}`);
  await pressButton(page, "Send code");
  await expect(getVisibleText(page, "If registered, a code was sent")).toBeVisible();
  await expect.poll(() => findResetCode(backend, mobile)).toBeDefined();
  await fillField(page, "6-digit code", findResetCode(backend, mobile) ?? "");
  await pressButton(page, "Continue");
}

async function saveNewPin(page: Page) {
  await fillField(page, "New PIN", NEW_PIN);
  await fillField(page, "Repeat the PIN", NEW_PIN);
  await pressButton(page, "Save PIN");
}

test("acceptance check 11: after Forgot PIN, only the new PIN signs in", async ({
  page,
  backend,
}) => {
  const student = await backend.fixtures.createMember({ role: "student" });
  await enterResetCode(page, backend, student.mobile);
  await saveNewPin(page);

  await submitLogin(page, student);
  await expect(getVisibleText(page, "Wrong card number or PIN.")).toBeVisible();
  await submitLogin(page, { ...student, pin: NEW_PIN });
  await expect(getVisibleText(page, student.name)).toBeVisible();
});

test("members who share a mobile give the card number after the code", async ({
  page,
  backend,
}) => {
  const { mobile } = await backend.fixtures.createMember({ role: "student" });
  const sibling = await backend.fixtures.createMember({ role: "student", mobile });
  await enterResetCode(page, backend, mobile);
  await fillField(page, "Your card number", sibling.cardNumber);
  await expectAccessible(page);
  await saveNewPin(page);

  await submitLogin(page, { ...sibling, pin: NEW_PIN });
  await expect(getVisibleText(page, sibling.name)).toBeVisible();
});
