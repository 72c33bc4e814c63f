import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { createAppError } from "@/src/utils/app-error";
import {
  ASHA,
  buildDeskHandlers,
  buildReturnResponse,
  buildScannedItem,
  RAVI,
} from "../../../test/screens/support/desk-data";
import { renderScreen, setOnline } from "../../../test/screens/support/render-screen";
import { CirculationScreen } from "./circulation-screen";

jest.mock("@/src/hooks/useCameraPermission", () => ({
  useCameraPermission: () => ({ isDenied: true, requestPermission: jest.fn() }),
}));
jest.mock("@/src/hooks/usePhotoCapture", () => ({
  usePhotoCapture: (onCapture: (photo: string) => void) => ({
    choosePhoto: () => onCapture("anBlZw=="),
  }),
}));

async function scanCodes(...codes: string[]): Promise<void> {
  const input = screen.getByLabelText(/^(Card number|Book barcode)$/);
  await fireEvent.changeText(input, codes.map((code) => `${code}\n`).join(""));
}

async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

async function selectReturnMode(): Promise<void> {
  await fireEvent.press(screen.getByRole("radio", { name: "Return" }));
}

function renderDesk() {
  const options = { role: "staff", handlers: buildDeskHandlers() } as const;
  return renderScreen("Circulation", CirculationScreen, options);
}

describe("Circulation, issuing", () => {
  it("shows the member's category, loans, fines and block", async () => {
    const { handlers } = await renderDesk();
    const account = {
      status: "blocked",
      loanCount: 2,
      overdueCount: 1,
      finesTotal: 4_000,
    } as const;
    handlers.checkScan = () => ({ member: { ...ASHA, ...account }, item: null });

    await scanCodes("S1");

    const memberCard = within(await screen.findByTestId("desk-member"));
    for (const text of [
      "Asha Rao",
      "Student · S1",
      "Blocked",
      "2 loans",
      "1 overdue",
      "Owes ₹40",
    ]) {
      expect(memberCard.getByText(text)).toBeOnTheScreen();
    }
  });

  it("reads the member again on return from another tab", async () => {
    const { handlers, navigation } = await renderDesk();
    await scanCodes("S1");
    await act(async () => navigation.navigate("Members"));
    handlers.checkScan = () => ({ member: { ...ASHA, finesTotal: 600 }, item: null });

    await act(async () => navigation.navigate("Circulation"));

    expect(await screen.findByText("Owes ₹6")).toBeOnTheScreen();
  });

  it("shows a due date for each book after one Confirm", async () => {
    await renderDesk();
    await scanCodes("S1", "B1", "B2", "B3");

    await pressButton("Confirm issue of 3 books");

    expect(await screen.findAllByText("Due 22 Jan 2027")).toHaveLength(3);
  });

  it("leaves a removed book out of Confirm", async () => {
    const { getRequests } = await renderDesk();
    await scanCodes("S1", "B1", "B2");

    await pressButton("Remove Title B1");
    await pressButton("Confirm issue of 1 book");

    expect(getRequests("issueItem")).toMatchObject([{ barcode: "B2" }]);
  });

  it("offers to switch member when a card is scanned as a book", async () => {
    const { getRequests } = await renderDesk();
    await scanCodes("S1", "S2");

    await pressButton("Switch member");

    expect(screen.getByText(RAVI.name)).toBeOnTheScreen();
    expect(getRequests("issueItem")).toEqual([]);
  });

  it.each([
    ["the Return switch", selectReturnMode],
    ["Next member", () => pressButton("Next member")],
  ])("warns before %s discards unconfirmed books", async (_control, pressControl) => {
    await renderDesk();
    await scanCodes("S1", "B1", "B2");

    await pressControl();

    expect(screen.getByRole("alert")).toHaveTextContent(/2 books are not confirmed/);
    expect(screen.getAllByText("Ready to issue")).toHaveLength(2);
  });

  it("says Not confirmed after a timeout, and offers only Retry", async () => {
    const { handlers } = await renderDesk();
    handlers.issueItem = () => Promise.reject(createAppError("TIMEOUT"));
    await scanCodes("S1", "B1");

    await pressButton(/^Confirm/);

    const entry = within(screen.getByTestId("desk-entry"));
    expect(await entry.findByText("Not confirmed")).toBeOnTheScreen();
    expect(entry.getByRole("button")).toHaveAccessibleName("Retry Title B1");
  });

  it("disables Confirm and the input while offline", async () => {
    await renderDesk();
    await scanCodes("S1", "B1");

    await setOnline(false);

    expect(screen.getByRole("button", { name: /^Confirm/ })).toBeDisabled();
    expect(screen.getByLabelText("Book barcode")).toBeDisabled();
  });

  it("keeps a photo that was not saved for Retry", async () => {
    const { handlers, getRequests } = await renderDesk();
    handlers.setMemberPhoto = () => Promise.reject(createAppError("TIMEOUT"));
    await scanCodes("S1");
    await pressButton("Take photo");
    await pressButton("Choose a photo");

    await pressButton("Retry");

    const expectedRequest = { card: "S1", photo: "anBlZw==" };
    expect(getRequests("setMemberPhoto")).toEqual([expectedRequest, expectedRequest]);
  });
});

describe("Circulation, returning", () => {
  it.each([
    [{ fine: 600 }, "Fine ₹6"],
    [{ fine: 0 }, "No fine"],
    [{ wasLost: true }, "This copy was marked lost."],
    [{ reservedFor: RAVI }, "Do not shelve. Reserved for Ravi Nair (S2)."],
    [{ transferTo: "LAW" }, "Do not shelve. Send it to branch LAW."],
  ])("shows result %# beside the title and the borrower", async (response, expectedText) => {
    const { handlers } = await renderDesk();
    handlers.returnItem = () => buildReturnResponse(response);
    await selectReturnMode();
    await scanCodes("B1");

    await pressButton("Confirm return of 1 book");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByTestId("desk-entry")).toHaveTextContent(/Title B1.*Asha Rao \(S1\)/);
  });

  it("says that a copy which is not on loan is still marked lost", async () => {
    const { handlers } = await renderDesk();
    const refusal = { code: "ITEM_NOT_ON_LOAN", message: "Item not on loan" } as const;
    const item = buildScannedItem("B1", { isLost: true, refusal });
    handlers.checkScan = () => ({ member: null, item });
    await selectReturnMode();

    await scanCodes("B1");

    expect(await screen.findByText(/Item not on loan\sIt is marked lost/)).toBeOnTheScreen();
  });

  it("offers to start issuing when a card is scanned", async () => {
    await renderDesk();
    await selectReturnMode();
    await scanCodes("S1");

    await pressButton("Switch to Issue");

    expect(screen.getByRole("radio", { name: "Issue" })).toBeChecked();
    expect(screen.getByText(ASHA.name)).toBeOnTheScreen();
  });
});
