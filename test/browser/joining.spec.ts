import type { Page } from "@playwright/test";
import jpeg from "jpeg-js";
import type { TestBackend } from "../support/backend";
import { buildSubmission, createApplicant, type Submission } from "../support/joining";
import { createJpeg } from "../support/photo";
import { expectAccessible } from "./support/accessibility";
import { getVisibleText, openTab, signIn, submitLogin } from "./support/actions";
import { getChromiumLaunchOptions } from "./support/chromium";
import { fillField, pressButton } from "./support/forms";
import { expect, test } from "./support/test";

test.use({
  launchOptions: getChromiumLaunchOptions(["--use-fake-device-for-media-stream"]),
  permissions: ["camera"],
});

async function openRegister(page: Page) {
  await page.goto("/");
  await pressButton(page, "Register");
}

async function takePhoto(page: Page) {
  await pressButton(page, "Add photo");
  // In a browser, expo-camera reports that it is ready before the first frame arrives.
  await expect(page.locator("video")).toHaveJSProperty("readyState", 4);
  await pressButton(page, "Take photo");
}

async function fillDetails(page: Page, submission: Submission) {
  await page.getByRole("button", { name: "Retake photo" }).waitFor();
  await fillField(page, "Name", submission.name);
  await fillField(page, "Enrolment number", submission.enrolmentNo);
  await fillField(page, "Course", submission.course);
  await page.getByRole("radio", { name: String(submission.year) }).click();
  await fillField(page, "Mobile number", submission.mobile);
  await fillField(page, "E-mail", submission.email);
  await fillField(page, "Choose a PIN", submission.pin);
  await fillField(page, "Repeat the PIN", submission.pin);
}

async function sendApplication(page: Page, submission = buildSubmission()) {
  await openRegister(page);
  await takePhoto(page);
  await fillDetails(page, submission);
  await pressButton(page, "Send application");
  return submission;
}

async function createPendingApplication(page: Page, overrides?: Partial<Submission>) {
  const submission = await sendApplication(page, buildSubmission(overrides));
  await getVisibleText(page, "Pending").waitFor();
  return submission;
}

async function openApplications(page: Page, backend: TestBackend) {
  await signIn(page, await backend.fixtures.createMember({ role: "staff" }));
  await openTab(page, "Applications");
}

async function approveOpenApplication(page: Page) {
  await pressButton(page, "Approve");
  await expect(page.getByRole("radio", { name: "Student" })).toBeChecked();
  await page.getByRole("checkbox", { name: "on the college roll" }).click();
  await pressButton(page, "Create member");
}

test("acceptance check 5: a pending enrolment number is blocked as a duplicate", async ({
  page,
  backend,
}) => {
  const { enrolmentNo } = await createApplicant(backend);
  await sendApplication(page, buildSubmission({ enrolmentNo: enrolmentNo.toLowerCase() }));

  await expect(getVisibleText(page, /already an application.*library desk/)).toBeInViewport();
  expect(await backend.firestore.collection("applications").listDocuments()).toHaveLength(1);
  await expectAccessible(page);
});

test("acceptance check 6: an approved applicant gets a card number and signs in", async ({
  page,
  backend,
  openSecondPhone,
}) => {
  const { name, enrolmentNo, pin } = await createPendingApplication(page, { name: "अनिल शर्मा" });

  const staffPage = await openSecondPhone();
  await openApplications(staffPage, backend);
  await staffPage.getByRole("button", { name }).click();
  await approveOpenApplication(staffPage);
  await expect(getVisibleText(staffPage, "Approved")).toBeVisible();
  await expect(
    getVisibleText(staffPage, new RegExp(`^Card number ${enrolmentNo}\\.`))
  ).toBeVisible();

  await openRegister(page);
  await expect(getVisibleText(page, "Approved")).toBeVisible();
  await pressButton(page, "Go to sign in");
  await submitLogin(page, { role: "student", cardNumber: enrolmentNo, username: "", pin });
  await expect(page.getByRole("img", { name: `Photo of ${name}` })).toBeVisible();
  await expect(getVisibleText(page, name)).toBeVisible();
});

test("Retry after a lost reply keeps the form and adds no second application", async ({
  page,
  backend,
}) => {
  await page.route(
    "**/submitApplication",
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 }
  );
  await sendApplication(page);
  await pressButton(page, "Retry");

  await expect(getVisibleText(page, "Pending")).toBeVisible();
  expect(await backend.firestore.collection("applications").listDocuments()).toHaveLength(1);
});

test("an applicant withdraws after restarting the app", async ({ page, backend }) => {
  await createPendingApplication(page);
  await openRegister(page);
  await pressButton(page, "Withdraw");
  await pressButton(page, "Yes, withdraw");

  await expect(page.getByRole("button", { name: "Add photo" })).toBeVisible();
  expect(await backend.firestore.collection("applications").listDocuments()).toEqual([]);
});

test("a rejected applicant reads the reason and applies again", async ({
  page,
  backend,
  openSecondPhone,
}) => {
  const { name, pin } = await createPendingApplication(page);
  const staffPage = await openSecondPhone();
  await openApplications(staffPage, backend);
  await staffPage.getByRole("button", { name }).click();
  await pressButton(staffPage, "Reject");
  await fillField(staffPage, "Reason", "The photo is too dark.");
  await pressButton(staffPage, "Reject application");
  await getVisibleText(staffPage, "Rejected").waitFor();

  await openRegister(page);
  await expect(getVisibleText(page, "The photo is too dark.")).toBeVisible();
  await pressButton(page, "Apply again");
  await fillField(page, "Choose a PIN", pin);
  await fillField(page, "Repeat the PIN", pin);
  await takePhoto(page);
  await pressButton(page, "Send application");
  await expect(getVisibleText(page, "Pending")).toBeVisible();
});

test("a decision opens the next application and updates the list", async ({ page, backend }) => {
  await createApplicant(backend, { name: "R. Kavitha" });
  await createApplicant(backend, { name: "D'Souza" });
  await openApplications(page, backend);
  await page.getByRole("button", { name: "R. Kavitha" }).click();
  await approveOpenApplication(page);

  await expect(page.getByRole("heading", { name: "D'Souza" })).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, "Back");
  await expect(page.getByRole("button", { name: "B.Sc. Physics" })).toHaveText([/D'Souza/]);
  await expectAccessible(page);
});

test.describe("with the camera denied", () => {
  test.use({ permissions: [] });

  test("a picked 2400 by 1800 photo is stored at 600 pixels", async ({ page, backend }) => {
    await openRegister(page);
    await pressButton(page, "Add photo");
    await expect(getVisibleText(page, "Camera access is off")).toBeVisible();
    const [fileChooser] = await Promise.all([
      page.waitForEvent("filechooser"),
      pressButton(page, "Choose a photo"),
    ]);
    const buffer = Buffer.from(createJpeg({ width: 2400, height: 1800 }), "base64");
    await fileChooser.setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
    await fillDetails(page, buildSubmission());
    await pressButton(page, "Send application");
    await getVisibleText(page, "Pending").waitFor();

    const [photo] = (await backend.firestore.collection("photos").get()).docs;
    const { width, height } = jpeg.decode(photo.get("jpeg"));
    expect([width, height]).toEqual([600, 600]);
  });
});
