import { expect, type Page } from "@playwright/test";
import type { TestBackend } from "../../support/backend";
import { signIn } from "./actions";
import { pressButton } from "./forms";

/** Signs in as a new staff user, whose first screen is Circulation. */
export async function openDesk(page: Page, { fixtures }: TestBackend) {
  await signIn(page, await fixtures.createMember({ role: "staff" }));
  const input = page.getByRole("textbox", { name: /^(Card number|Book barcode)$/ });
  const confirmButton = page.getByRole("button", { name: /^Confirm/ });
  await expect(input).toBeFocused();

  return {
    input,
    confirmButton,
    member: page.getByTestId("desk-member"),
    entries: page.getByTestId("desk-entry"),
    /** Types like a keyboard scanner: into whatever has the focus, with no pause. */
    scanCodes: (...codes: string[]) =>
      page.keyboard.type(codes.map((code) => `${code}\n`).join("")),
    selectMode: (name: "Issue" | "Return") => page.getByRole("radio", { name }).click(),
    pressButton: (label: string) => pressButton(page, label),
  };
}
