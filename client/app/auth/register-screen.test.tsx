import type { Application } from "@lamplight/contracts";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { PhotoCaptureSheet } from "@/src/components/photo/photo-capture-sheet";
import { AppError, createAppError } from "@/src/utils/app-error";
import { buildApplication, PHOTO_BASE64 } from "../../../test/screens/support/applications";
import { fillField, pressButton } from "../../../test/screens/support/forms";
import { renderScreen } from "../../../test/screens/support/render-screen";
import type { CallableHandlers } from "../../../test/screens/support/test-dependencies";
import { RegisterScreen } from "./register-screen";

jest.mock("@/src/components/photo/photo-capture-sheet", () => ({
  PhotoCaptureSheet: jest.fn(() => null),
}));

const SESSION_ENDED = new AppError({ code: "SESSION_ENDED", message: "Session ended." });

async function renderFilledForm(handlers: CallableHandlers = {}) {
  const rendered = await renderScreen("Register", RegisterScreen, { role: null, handlers });
  await fillField("Name", " Meera  Nair ");
  await fillField("Enrolment number", "ab1234");
  await fillField("Course", "B.Sc. Physics");
  await fireEvent.press(screen.getByRole("radio", { name: "2" }));
  await fillField("Mobile number", "+91 90000 00001");
  await fillField("E-mail", "Meera@example.edu");
  await fillField("Choose a PIN", "2580");
  await fillField("Repeat the PIN", "2580");
  return rendered;
}

async function addPhotoAndSend() {
  await pressButton("Add photo");
  await act(async () => jest.mocked(PhotoCaptureSheet).mock.lastCall?.[0].onCapture(PHOTO_BASE64));
  await pressButton("Send application");
}

function renderStatus(overrides: Partial<Application>, handlers: CallableHandlers = {}) {
  return renderScreen("Register", RegisterScreen, {
    role: null,
    authUser: { userId: "applicant-1", role: "applicant" },
    handlers: { getMyApplication: () => buildApplication(overrides), ...handlers },
  });
}

describe("the form", () => {
  it("sends the normalised details", async () => {
    const { getRequests } = await renderFilledForm({
      submitApplication: () => ({ token: "token", application: buildApplication() }),
    });
    await addPhotoAndSend();
    await screen.findByText("Pending");
    expect(getRequests("submitApplication")).toEqual([
      {
        requestId: expect.stringMatching(/^.{32,}$/),
        photo: PHOTO_BASE64,
        name: "Meera Nair",
        enrolmentNo: "AB1234",
        course: "B.Sc. Physics",
        year: 2,
        mobile: "9000000001",
        email: "meera@example.edu",
        pin: "2580",
      },
    ]);
  });

  it("requires a photo", async () => {
    const { getRequests } = await renderFilledForm();
    await pressButton("Send application");
    expect(await screen.findByText("Add a photo.")).toBeOnTheScreen();
    expect(getRequests("submitApplication")).toEqual([]);
  });

  it("requires the two PINs to match", async () => {
    await renderFilledForm();
    await fillField("Repeat the PIN", "2581");
    await addPhotoAndSend();
    expect(await screen.findByText("The two PINs are not the same.")).toBeOnTheScreen();
  });

  it("retries a failed submission with the same details and requestId", async () => {
    const { getRequests } = await renderFilledForm({
      submitApplication: () => Promise.reject(createAppError("TIMEOUT")),
    });
    await addPhotoAndSend();
    await pressButton("Retry");
    await screen.findByRole("button", { name: "Retry" });
    const [firstRequest, secondRequest] = getRequests("submitApplication");
    expect(secondRequest).toEqual(firstRequest);
  });

  it("tells faculty to ask staff", async () => {
    await renderScreen("Register", RegisterScreen, { role: null });
    expect(await screen.findByText(/Faculty, please ask the library staff/)).toBeOnTheScreen();
  });
});

describe("the status", () => {
  it("shows the card number once approved", async () => {
    await renderStatus({ status: "approved", cardNumber: "CARD77" });
    expect(await screen.findByText("CARD77")).toBeOnTheScreen();
  });

  it("fills the form with a rejected application's details on Apply again", async () => {
    await renderStatus({ status: "rejected", rejectReason: "The photo is too dark." });
    await pressButton("Apply again");
    expect(await screen.findByLabelText("Enrolment number")).toHaveDisplayValue("AB1234");
  });

  it("shows why a withdrawal was refused", async () => {
    const refusal = new AppError({ code: "APPROVAL_STARTED", message: "Approval has started." });
    await renderStatus({}, { withdrawApplication: () => Promise.reject(refusal) });
    await pressButton("Withdraw");
    await pressButton("Yes, withdraw");
    expect(await screen.findByText(refusal.message)).toBeOnTheScreen();
  });

  it("completes a withdrawal whose first reply was lost", async () => {
    await renderStatus({}, { withdrawApplication: () => Promise.reject(SESSION_ENDED) });
    await pressButton("Withdraw");
    await pressButton("Yes, withdraw");
    expect(await screen.findByText("Application withdrawn")).toBeOnTheScreen();
  });

  it("is replaced by the form when the applicant's session has ended", async () => {
    await renderStatus({}, { getMyApplication: () => Promise.reject(SESSION_ENDED) });
    expect(await screen.findByRole("button", { name: "Send application" })).toBeOnTheScreen();
  });

  it("loads on Retry after a failure", async () => {
    const getMyApplication = jest
      .fn(async () => buildApplication())
      .mockRejectedValueOnce(createAppError("TIMEOUT"));
    await renderStatus({}, { getMyApplication });
    await pressButton("Retry");
    expect(await screen.findByText("Pending")).toBeOnTheScreen();
  });
});
