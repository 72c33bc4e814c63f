import { join } from "node:path";
import { expect, test } from "@playwright/test";
import { execa } from "execa";
import { DEV_PORTS } from "../../dev/project";
import { startProcess, type RunningProcess } from "../../dev/stack/child-process";
import { findBusyPort } from "../../dev/stack/prerequisites";
import { isRealKoha } from "../support/fixtures";
import { getVisibleText, openTab, signIn } from "./support/actions";
import { decodeScreenshot } from "./support/barcode-decoder";

const START_TIMEOUT_MS = 600_000;
const REPOSITORY_DIRECTORY = join(import.meta.dirname, "../..");

const STUDENT = { role: "student", cardNumber: "S1001", username: "", pin: "2580" };
const STAFF = { role: "staff", cardNumber: "", username: "desk", pin: "3690" };
const BOOK = { barcode: "B00301", title: "The C programming language" };

const outputLines: string[] = [];
let devProcess: RunningProcess | undefined;

test.describe.configure({ mode: "serial", timeout: 180_000 });
test.use({ baseURL: `http://localhost:${DEV_PORTS.app}` });

test.skip(isRealKoha, "These tests use the sample college.");

test.beforeAll(async () => {
  test.skip((await findBusyPort()) !== undefined, "A port of `npm run dev` is already in use.");
  test.setTimeout(START_TIMEOUT_MS);
  devProcess = startProcess("tsx", ["dev/start.ts"], {
    directory: REPOSITORY_DIRECTORY,
    environment: {},
    readyPattern: /Lamplight is ready/,
    onLine: (line) => outputLines.push(line),
  });
  await devProcess.ready;
});

test.afterAll(() => devProcess?.stop());

test("the core job runs on the sample college, through the Functions emulator", async ({
  page,
  browser,
}) => {
  await signIn(page, STUDENT);
  await expect.poll(() => decodeScreenshot(page)).toMatchObject([{ text: STUDENT.cardNumber }]);
  await openTab(page, "Search");
  await page.getByRole("searchbox").fill(BOOK.title);
  const result = page.getByRole("button", { name: /of \d+ available/ }).first();
  await expect(result).toContainText(BOOK.title);
  const availableCount = Number(/(\d+) of \d+ available/.exec(await result.innerText())?.[1]);

  const deskPage = await browser.newPage();
  await signIn(deskPage, STAFF);
  await expect(deskPage.getByRole("textbox", { name: "Card number" })).toBeFocused();
  await deskPage.keyboard.type(`${STUDENT.cardNumber}\n${BOOK.barcode}\n`);
  await deskPage.getByRole("button", { name: /^Confirm/ }).click();
  await expect(deskPage.getByTestId("desk-entry")).toContainText("Issued");

  await openTab(page, "Loans");
  await expect(getVisibleText(page, BOOK.title)).toBeVisible();
  await openTab(page, "Search");
  await expect(result).toContainText(`${availableCount - 1} of`);

  await deskPage.getByRole("radio", { name: "Return" }).click();
  await deskPage.keyboard.type(`${BOOK.barcode}\n`);
  await deskPage.getByRole("button", { name: /^Confirm/ }).click();
  await expect(deskPage.getByTestId("desk-entry")).toContainText("Returned");
  await deskPage.close();
});

test("the Firestore trigger prints a reset code in the terminal", async ({ request }) => {
  const url = `http://127.0.0.1:${DEV_PORTS.functions}/demo-lamplight/asia-south1/requestPinReset`;
  await request.post(url, { data: { data: { mobile: "9000010001" } } });
  await expect.poll(() => outputLines.join("\n")).toMatch(/SMS to 9000010001: \d{6} /);
});

test("a second start names the busy port in one line", async () => {
  const { stderr } = await execa("tsx", ["dev/start.ts"], {
    cwd: REPOSITORY_DIRECTORY,
    preferLocal: true,
    reject: false,
  });
  expect(stderr).toBe("Port 8081 (app) is in use. Stop the program that holds it.");
});

test("stopping frees every port", async () => {
  await devProcess?.stop();
  expect(await findBusyPort()).toBeUndefined();
});
