import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createUniqueCode } from "../support/fixtures";
import { expectAccessible } from "./support/accessibility";
import { writeBarcodeVideo } from "./support/barcode-video";
import { getChromiumLaunchOptions } from "./support/chromium";
import { openDesk } from "./support/desk";
import { expect, test } from "./support/test";

const BARCODE = createUniqueCode("B");
const VIDEO_PATH = path.join(tmpdir(), `lamplight-${BARCODE}.y4m`);
const IN_VIEW_MS = 5_000;
const HAVE_ENOUGH_DATA = 4;

test.beforeAll(() => writeBarcodeVideo(BARCODE, VIDEO_PATH));
test.afterAll(() => rm(VIDEO_PATH));

test.use({
  permissions: ["camera"],
  launchOptions: getChromiumLaunchOptions([
    "--use-fake-device-for-media-stream",
    `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
  ]),
});

test("a barcode in view for five seconds is one entry, and its result stays", async ({
  page,
  backend,
}) => {
  const student = await backend.fixtures.createMember({ role: "student" });
  const book = await backend.fixtures.createItem({ barcode: BARCODE });
  const desk = await openDesk(page, backend);
  await desk.pressButton("Hide camera");
  await desk.scanCodes(student.cardNumber);
  await expect(desk.member).toContainText(student.name);
  let checkCount = 0;
  page.on("request", (request) => {
    if (request.url().endsWith("/checkScan") && request.postData()?.includes(BARCODE)) checkCount++;
  });

  await desk.pressButton("Show camera");
  await desk.confirmButton.click();
  await page.waitForTimeout(IN_VIEW_MS);

  await expect(desk.entries).toHaveText([new RegExp(`${book.title}Issued`)]);
  expect(checkCount).toBe(1);
  await expectAccessible(page);
});

test("the camera stops while another screen is in front", async ({ page, backend }) => {
  const desk = await openDesk(page, backend);
  await expect(page.locator("video")).toHaveCount(1);

  await desk.pressButton("Settings");

  await expect(page.locator("video")).toHaveCount(0);
});

test("staff take the member's card photo at the desk", async ({ page, backend }) => {
  const student = await backend.fixtures.createMember({ role: "student" });
  const desk = await openDesk(page, backend);
  await desk.scanCodes(student.cardNumber);

  await desk.pressButton("Take photo");
  const sheet = page.getByRole("dialog");
  // In a browser, expo-camera reports that it is ready before the first frame arrives.
  await expect(sheet.locator("video")).toHaveJSProperty("readyState", HAVE_ENOUGH_DATA);
  await sheet.getByRole("button", { name: "Take photo" }).click();

  await expect(desk.member.getByRole("img", { name: `Photo of ${student.name}` })).toBeVisible();
  await expect(desk.input).toBeFocused();
});
