import type { Page } from "@playwright/test";
import { seedSampleCollege } from "../../dev/college";
import { seedAppData } from "../../dev/college/app-data";
import { isRealKoha } from "../support/fixtures";
import { expectAccessible } from "./support/accessibility";
import { openTab, signIn } from "./support/actions";
import { getChromiumLaunchOptions } from "./support/chromium";
import { openDesk } from "./support/desk";
import { pressButton } from "./support/forms";
import { expect, test } from "./support/test";

const OVERDUE_STUDENT = { role: "student", cardNumber: "S1002", username: "", pin: "2580" };

test.use({
  viewport: { width: 320, height: 640 },
  launchOptions: getChromiumLaunchOptions(["--use-fake-device-for-media-stream"]),
  permissions: ["camera", "screen-wake-lock"],
});
test.skip(isRealKoha, "The sample college needs the stand-in.");
test.slow();

test.beforeEach(async ({ backend }) => {
  seedSampleCollege(backend.standIn);
  await seedAppData(backend.getServices());
});

// Every browser test fails on a console error. These also fail on a warning.
test.afterEach(async ({ page }) => {
  const messages = await page.consoleMessages();
  const warnings = messages.filter((message) => message.type() === "warning");
  expect(warnings.map((warning) => warning.text())).toEqual([]);
});

/** Waits until the screen or sheet with `heading` has loaded, then checks it. */
async function checkScreen(page: Page, heading: string) {
  await expect(page.getByRole("heading", { name: heading, exact: true })).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  await test.step(heading, () => expectAccessible(page));
}

async function checkTab(page: Page, name: string) {
  await openTab(page, name);
  await checkScreen(page, name);
}

async function checkDestination(page: Page, buttonName: string | RegExp, heading: string) {
  await page.getByRole("button", { name: buttonName, exact: true }).first().click();
  await checkScreen(page, heading);
}

async function checkSheet(page: Page, buttonName: string | RegExp, heading: string) {
  await checkDestination(page, buttonName, heading);
  await pressButton(page, "Close");
}

for (const colorScheme of ["light", "dark"] as const) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test("the signed-out screens are accessible", async ({ page }) => {
      await page.goto("/");
      await checkScreen(page, "Lamplight");
      await checkDestination(page, "Forgot PIN", "Forgot PIN");
      await pressButton(page, "Back");
      await checkDestination(page, "Register", "Register");
      await checkSheet(page, "Add photo", "Card photo");
    });

    test("a member's screens are accessible", async ({ page, backend }) => {
      await backend.runJob("syncCatalogue");
      await signIn(page, OVERDUE_STUDENT);
      await checkScreen(page, "Card");
      await checkTab(page, "Loans");

      await checkTab(page, "Search");
      await checkSheet(page, "Scan ISBN", "Scan ISBN");
      await checkSheet(page, "Filters", "Filters");
      await page.getByRole("searchbox").fill("tanenbaum");
      await checkScreen(page, "Search");
      await checkDestination(page, /^Computer networks/, "Book details");

      await checkTab(page, "Suggest");
      await checkSheet(page, /^Edit /, "Edit suggestion");
      await checkDestination(page, "Settings", "Settings");
      await checkSheet(page, /^Delete my app data/, "Delete your app data?");
    });

    test("Circulation, Visits and Members are accessible", async ({ page, backend }) => {
      const desk = await openDesk(page, backend);
      await desk.scanCodes("S1002", "B00104", "B00101");
      await checkScreen(page, "Circulation");
      await checkDestination(page, /^Confirm/, "Circulation");

      await checkTab(page, "Visits");
      await desk.scanCodes("S1007");
      await checkSheet(page, /^Delete the visit/, "Delete this visit?");
      await checkScreen(page, "Visits");

      await checkTab(page, "Members");
      await checkSheet(page, "Add a faculty member", "Add a faculty member");
      await page.getByRole("searchbox").fill("S1003");
      await checkDestination(page, /S1003/, "Member");
      await checkSheet(page, "Record payment", "Record a payment");
      await checkSheet(page, "Set a new PIN", "Set a new PIN");
      await checkDestination(page, "Back", "Members");
    });

    test("Applications, Suggestions and Reports are accessible", async ({ page, backend }) => {
      await backend.runJob("aggregateCirculation");
      await openDesk(page, backend);
      await checkTab(page, "Applications");
      await checkDestination(page, /Kavitha/, "Application");
      await checkSheet(page, "Approve", "Approve application");
      await checkSheet(page, "Reject", "Reject application");

      await checkTab(page, "Suggestions");
      await checkSheet(page, /Tomb of Sand/, "Suggestion");

      await openTab(page, "Reports");
      await checkDestination(page, "Previous day", "Reports");
      for (const name of ["Book history", "Book circulation", "Visits by day"]) {
        await page.getByRole("radio", { name }).click();
        await checkScreen(page, "Reports");
      }
    });
  });
}
