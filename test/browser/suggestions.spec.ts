import type { Page } from "@playwright/test";
import { submitSuggestions } from "../support/suggestions";
import { expectAccessible } from "./support/accessibility";
import { getVisibleText, openTab, signIn } from "./support/actions";
import { fillField, pressButton } from "./support/forms";
import { expect, test } from "./support/test";

async function sendSuggestion(page: Page, title: string): Promise<void> {
  await fillField(page, "Title", title);
  await fillField(page, "Author", "Premchand");
  await pressButton(page, "Send suggestion");
}

test("acceptance check 10: a sixth pending suggestion is refused with a limit message", async ({
  page,
  backend,
}) => {
  await signIn(page, await backend.fixtures.createMember({ role: "student" }));
  await openTab(page, "Suggest");
  for (let count = 1; count <= 5; count++) {
    await sendSuggestion(page, `Volume ${count}`);
    await expect(getVisibleText(page, `${count} of 5 pending`)).toBeVisible();
  }

  await sendSuggestion(page, "Volume 6");

  await expect(page.getByRole("alert")).toContainText("limit of 5 pending suggestions");
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Volume 6");
  expect((await backend.firestore.collection("suggestions").get()).size).toBe(5);
  await expectAccessible(page);
});

test("a pasted DOI link fills in the title and author", async ({ page, backend }) => {
  await signIn(page, await backend.fixtures.createMember({ role: "faculty" }));
  await openTab(page, "Suggest");

  await fillField(page, "ISBN or DOI (optional)", "https://doi.org/10.3892/ijo_00000353");
  await pressButton(page, "Look up");

  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue(/^Human bladder cancer/);
  await expect(page.getByRole("textbox", { name: "Author" })).toHaveValue("Stravopodis");
});

test("a member edits a pending suggestion", async ({ page, backend }) => {
  await signIn(page, await backend.fixtures.createMember({ role: "student" }));
  await openTab(page, "Suggest");
  await sendSuggestion(page, "Godan");

  await pressButton(page, "Edit Godan");
  await page.getByRole("dialog").getByRole("textbox", { name: "Title" }).fill("गोदान");
  await pressButton(page, "Save changes");

  await expect(page.getByRole("button", { name: "Edit गोदान" })).toBeVisible();
});

test("a member deletes a pending suggestion", async ({ page, backend }) => {
  await signIn(page, await backend.fixtures.createMember({ role: "student" }));
  await openTab(page, "Suggest");
  await sendSuggestion(page, "Godan");

  await pressButton(page, "Delete Godan");
  await pressButton(page, "Yes, delete");

  await expect(getVisibleText(page, "No suggestions yet")).toBeVisible();
  await expect(getVisibleText(page, "0 of 5 pending")).toBeVisible();
});

test("an edit of a suggestion that was just accepted names the cause", async ({
  page,
  backend,
}) => {
  const student = await backend.createUser({ role: "student" });
  const staff = await backend.createUser({ role: "staff" });
  const [id] = await submitSuggestions(student, 1);
  await signIn(page, student);
  await openTab(page, "Suggest");
  await pressButton(page, "Edit Suggestion 1");

  await staff.call("setSuggestionStatus", { id, status: "accepted" });
  await pressButton(page, "Save changes");

  await expect(page.getByRole("alert")).toContainText("has marked this suggestion accepted");
});

test("a member sees the state and note that staff set", async ({
  page,
  backend,
  openSecondPhone,
}) => {
  const student = await backend.createUser({ role: "student" });
  await submitSuggestions(student, 1);
  await signIn(page, await backend.fixtures.createMember({ role: "staff" }));
  await openTab(page, "Suggestions");

  for (const [state, action, note] of [
    ["Pending", "Accept", "Good choice"],
    ["Accepted", "Mark as ordered", "Due in March"],
    ["Ordered", "Mark as available", "On the new books shelf"],
  ]) {
    await page.getByRole("radio", { name: state }).click();
    await page.getByRole("button", { name: "Suggestion 1" }).click();
    await fillField(page, "Note to the member (optional)", note);
    await expectAccessible(page);
    await pressButton(page, action);
    await expect(getVisibleText(page, `No ${state.toLowerCase()} suggestions`)).toBeVisible();
  }

  const memberPage = await openSecondPhone();
  await signIn(memberPage, student);
  await openTab(memberPage, "Suggest");
  await expect(getVisibleText(memberPage, "Available")).toBeVisible();
  await expect(getVisibleText(memberPage, "On the new books shelf")).toBeVisible();
});

test("the second page continues after suggestions with equal timestamps", async ({
  page,
  backend,
}) => {
  const student = await backend.createUser({ role: "student" });
  const [id] = await submitSuggestions(student, 1);
  const original = await backend.firestore.doc(`suggestions/${id}`).get();
  for (let number = 2; number <= 21; number++) {
    await backend.firestore
      .doc(`suggestions/${id}-${String(number).padStart(2, "0")}`)
      .set({ ...original.data(), title: `Suggestion ${number}` });
  }
  // A tall viewport makes the virtualised list mount every row.
  await page.setViewportSize({ width: 390, height: 4000 });
  await signIn(page, await backend.fixtures.createMember({ role: "staff" }));
  await openTab(page, "Suggestions");
  const titles = getVisibleText(page, /^Suggestion \d+$/);
  await expect(titles).toHaveCount(20);

  await pressButton(page, "Show more");

  await expect(getVisibleText(page, "Suggestion 21")).toBeVisible();
  await expect(titles).toHaveCount(21);
});
