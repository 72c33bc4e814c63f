import type { Page } from "@playwright/test";
import { toSignInRequest } from "../../support/backend";

type Credentials = Parameters<typeof toSignInRequest>[0];

const ROLE_LABELS = { student: "Student", faculty: "Faculty", staff: "Staff", admin: "Staff" };

/** Fills in and submits the Login form that is on screen. */
export async function submitLogin(page: Page, credentials: Credentials): Promise<void> {
  const { role, identifier, pin } = toSignInRequest(credentials);
  await page.getByRole("radio", { name: ROLE_LABELS[role] }).click();
  await page.getByRole("textbox", { name: /^(Card number|Username)$/ }).fill(identifier);
  await page.getByRole("textbox", { name: "PIN", exact: true }).fill(pin);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
}

/** Opens the app, signs in through Login and waits for the role's first screen. */
export async function signIn(page: Page, credentials: Credentials): Promise<void> {
  await page.goto("/");
  await submitLogin(page, credentials);
  await page.getByRole("radiogroup", { name: "Sign in as" }).waitFor({ state: "detached" });
}

export async function signOut(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Settings", exact: true }).click();
  await page.getByRole("button", { name: "Sign out", exact: true }).click();
  await page.getByRole("button", { name: "Yes, sign out" }).click();
  await page.getByRole("radiogroup", { name: "Sign in as" }).waitFor();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name, exact: true }).click();
}

/** Inactive tabs stay mounted, and `page.getByText` would match their hidden text too. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
