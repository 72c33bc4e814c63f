import { fireEvent, screen } from "@testing-library/react-native";
import { AppError } from "@/src/utils/app-error";
import { buildApplication, PHOTO_BASE64 } from "../../../test/screens/support/applications";
import { pressButton } from "../../../test/screens/support/forms";
import { renderScreen, setOnline } from "../../../test/screens/support/render-screen";
import type { CallableHandlers } from "../../../test/screens/support/test-dependencies";
import { ApplicationDetailScreen } from "./application-detail-screen";

const APPROVAL = {
  ...buildApplication({ status: "approved", cardNumber: "AB1234", category: "faculty" }),
  isSmsSent: true,
  nextId: null,
};

function renderDetail(handlers: CallableHandlers = {}) {
  const application = { ...buildApplication(), photo: PHOTO_BASE64, isApprovalStarted: false };
  return renderScreen("ApplicationDetail", ApplicationDetailScreen, {
    role: "staff",
    params: { applicationId: application.id },
    handlers: { getApplication: () => application, ...handlers },
  });
}

async function approveAsFaculty() {
  await pressButton("Approve");
  await fireEvent.press(screen.getByRole("radio", { name: "Faculty" }));
  await fireEvent.press(screen.getByRole("checkbox"));
  await pressButton("Create member");
}

it("cannot approve until the college roll is confirmed", async () => {
  await renderDetail();
  await pressButton("Approve");
  expect(screen.getByRole("button", { name: "Create member" })).toBeDisabled();
});

it("approves with the chosen category", async () => {
  const { getRequests } = await renderDetail({ approveApplication: () => APPROVAL });
  await approveAsFaculty();
  await screen.findByText("Meera Nair: approved as faculty");
  expect(getRequests("approveApplication")).toEqual([
    { id: "application1", category: "faculty", isOnRoll: true },
  ]);
});

it("finishes a refused approval on Retry", async () => {
  const refusal = new AppError({ code: "PIN_POLICY", message: "Change minPasswordLength." });
  const approveApplication = jest.fn(async () => APPROVAL).mockRejectedValueOnce(refusal);
  await renderDetail({ approveApplication });
  await approveAsFaculty();
  await screen.findByText(refusal.message);
  await pressButton("Retry");
  expect(await screen.findByText("Approved")).toBeOnTheScreen();
});

it("says when the card number could not be sent by SMS", async () => {
  await renderDetail({ approveApplication: () => ({ ...APPROVAL, isSmsSent: false }) });
  await approveAsFaculty();
  expect(await screen.findByText(/SMS to 9000000001 could not be sent/)).toBeOnTheScreen();
});

it("requires a reason to reject", async () => {
  await renderDetail();
  await pressButton("Reject");
  await pressButton("Reject application");
  expect(await screen.findByText("Enter the reason.")).toBeOnTheScreen();
});

it.each(["Approve", "Reject"])("disables %s while offline", async (name) => {
  await renderDetail();
  await screen.findByText("Pending");
  await setOnline(false);
  expect(screen.getByRole("button", { name })).toBeDisabled();
});

it("offers no decision on a withdrawn application", async () => {
  const refusal = new AppError({ code: "APPLICATION_NOT_FOUND", message: "It was withdrawn." });
  await renderDetail({ getApplication: () => Promise.reject(refusal) });
  await screen.findByText(refusal.message);
  expect(screen.queryByRole("button", { name: "Approve" })).toBeNull();
});
