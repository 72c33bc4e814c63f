import { expireSearchCache, HARVEST_TIMEOUT_MS, harvestCatalogue } from "../support/catalogue";
import { isRealKoha } from "../support/fixtures";
import { expectAccessible } from "./support/accessibility";
import { getVisibleText, openTab } from "./support/actions";
import { pressButton } from "./support/forms";
import { openSearch } from "./support/search";
import { expect, test } from "./support/test";

const NETWORKS = {
  title: "Computer networks",
  author: "Tanenbaum, Andrew S.",
  subjects: ["Data transmission"],
  callNumber: "004.6 TAN",
};

test('acceptance check 4: "network" with available only and page size 20 shows at most 20 results, all available', async ({
  page,
  backend,
}) => {
  if (isRealKoha) test.setTimeout(HARVEST_TIMEOUT_MS);
  const borrower = await backend.fixtures.createMember({ role: "faculty" });
  for (let index = 0; index < 25; index++)
    await backend.fixtures.createTitle({ title: `Network design ${index}` });
  // This title ranks first, so only the filter can keep it out.
  const item = await backend.fixtures.createItem({ title: "Network" });
  await harvestCatalogue(backend);
  await backend.fixtures.createLoan({ member: borrower, item });
  // The list mounts only the rows near the viewport, which is made tall enough for all of them.
  await page.setViewportSize({ width: 412, height: 5000 });
  const { field, results } = await openSearch(page, backend);
  await field.fill("network");
  await expect(results.filter({ hasText: "0 of 1 available" }).first()).toBeVisible();

  await pressButton(page, "Filters");
  await page.getByRole("switch", { name: "Available only" }).click();
  await page.getByRole("radio", { name: "20" }).click();
  await pressButton(page, "Show results");

  await expect(results).toHaveText(Array(20).fill(/[1-9]\d* of \d+ available/));
  await expect(results.filter({ hasText: /\D0 of \d+ available/ })).toHaveCount(0);
});

test.describe("on a catalogue of the test's own titles", () => {
  test.skip(isRealKoha, "Each test would harvest the whole of a real Koha.");

  test("a result opens the book, whose subject starts a new search", async ({ page, backend }) => {
    await backend.fixtures.createTitle(NETWORKS);
    await backend.fixtures.createTitle({ title: "Modems", subjects: NETWORKS.subjects });
    await harvestCatalogue(backend);
    const { field, results } = await openSearch(page, backend);

    await field.pressSequentially("tanenbaum netw");
    await expect(results).toHaveCount(1);
    await expectAccessible(page);
    await results.click();
    await expect(getVisibleText(page, "004.6 TAN")).toBeVisible();
    await expectAccessible(page);
    await pressButton(page, "Data transmission");

    await expect(field).toHaveValue("");
    await expect(results).toHaveCount(2);
  });

  test("Back keeps the page and the scroll position, with fresh counts", async ({
    page,
    backend,
  }) => {
    const borrower = await backend.fixtures.createMember({ role: "student" });
    const items = [];
    for (let year = 1960; year < 2000; year++)
      items.push(await backend.fixtures.createItem({ title: `Atlas ${year}`, year }));
    await harvestCatalogue(backend);
    const { field, results } = await openSearch(page, backend);
    await field.fill("atlas");
    await pressButton(page, "Next page");
    await expect(results.filter({ hasText: "Atlas 1979" })).toBeInViewport();
    await getVisibleText(page, "Page 2 of 2").scrollIntoViewIfNeeded();
    const row = results.filter({ hasText: "Atlas 1961" });
    await row.click();
    await expect(page.getByRole("heading", { name: "Atlas 1961" })).toBeVisible();
    await backend.fixtures.createLoan({ member: borrower, item: items[1] });
    expireSearchCache(backend);

    await pressButton(page, "Back");

    await expect(row).toContainText("0 of 1 available · Due");
    await expect(row).toBeInViewport();
  });

  test("the page size and recent searches survive a restart", async ({ page, backend }) => {
    await harvestCatalogue(backend);
    const { field } = await openSearch(page, backend);
    await field.fill("optics");
    await field.press("Enter");
    await pressButton(page, "Filters");
    await page.getByRole("radio", { name: "50" }).click();
    await expectAccessible(page);
    await pressButton(page, "Show results");

    await page.reload();
    await openTab(page, "Search");

    await expect(page.getByRole("button", { name: "optics" })).toBeVisible();
    await pressButton(page, "Filters");
    await expect(page.getByRole("radio", { name: "50" })).toBeChecked();
  });

  test("search is disabled offline and works again after reconnecting", async ({
    page,
    context,
    backend,
  }) => {
    await backend.fixtures.createTitle(NETWORKS);
    await harvestCatalogue(backend);
    const { field, results } = await openSearch(page, backend);

    await context.setOffline(true);
    await expect(getVisibleText(page, "Offline")).toBeVisible();
    await expect(field).not.toBeEditable();

    await context.setOffline(false);
    await field.fill("networks");
    await expect(results).toHaveCount(1);
  });
});
