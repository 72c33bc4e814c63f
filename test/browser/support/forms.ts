import type { Page } from "@playwright/test";

export function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByRole("textbox", { name: label, exact: true }).fill(text);
}

export function pressButton(page: Page, label: string): Promise<void> {
  return page.getByRole("button", { name: label, exact: true }).click();
}
