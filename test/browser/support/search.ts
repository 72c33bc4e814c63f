import type { Page } from "@playwright/test";
import type { TestBackend } from "../../support/backend";
import { openTab, signIn } from "./actions";

/** Signs in as a new student and opens the Search tab. */
export async function openSearch(page: Page, backend: TestBackend) {
  await signIn(page, await backend.fixtures.createMember({ role: "student" }));
  await openTab(page, "Search");
  return {
    field: page.getByRole("searchbox", { name: "Search the catalogue" }),
    results: page.getByTestId("search-result"),
  };
}
