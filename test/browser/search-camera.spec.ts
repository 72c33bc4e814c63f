import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { harvestCatalogue } from "../support/catalogue";
import { createUniqueCode, isRealKoha } from "../support/fixtures";
import { writeBarcodeVideo } from "./support/barcode-video";
import { getChromiumLaunchOptions } from "./support/chromium";
import { pressButton } from "./support/forms";
import { openSearch } from "./support/search";
import { expect, test } from "./support/test";

const ISBN_13 = "9780201616224";
const VIDEO_PATH = path.join(tmpdir(), `${createUniqueCode("lamplight-isbn-")}.y4m`);

test.skip(isRealKoha, "The test would harvest the whole of a real Koha.");
test.beforeAll(() => writeBarcodeVideo(ISBN_13, VIDEO_PATH, "EAN13"));
test.afterAll(() => rm(VIDEO_PATH));

test.use({
  permissions: ["camera"],
  launchOptions: getChromiumLaunchOptions([
    "--use-fake-device-for-media-stream",
    `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
  ]),
});

test("scanning a cover's barcode finds the book that is catalogued by its ISBN-10", async ({
  page,
  backend,
}) => {
  await backend.fixtures.createTitle({ title: "The pragmatic programmer", isbn: "020161622X" });
  await harvestCatalogue(backend);
  const { field, results } = await openSearch(page, backend);

  await pressButton(page, "Scan ISBN");

  await expect(field).toHaveValue(ISBN_13);
  await expect(results).toHaveText([/The pragmatic programmer/]);
  await expect(page.locator("video")).toHaveCount(0);
});
