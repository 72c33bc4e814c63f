import type { CallableResponse, Visit } from "@lamplight/contracts";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { playHaptic } from "@/src/services/device/haptics";
import { AppError, createAppError } from "@/src/utils/app-error";
import { renderScreen, setOnline } from "../../../test/screens/support/render-screen";
import { buildMember } from "../../../test/screens/support/test-data";
import type { CallableHandlers } from "../../../test/screens/support/test-dependencies";
import { buildRecordVisitResponse, buildVisit } from "../../../test/screens/support/visit-data";
import { VisitsScreen } from "./visits-screen";

jest.mock("@/src/services/device/haptics");
jest.mock("@/src/components/scanner/scan-camera", () => ({ ScanCamera: () => null }));

const DELETE_BUTTON = { name: "Delete the visit of Asha Rao at 10:42 am" };

function buildPage(
  visits: Visit[],
  nextCursor: string | null = null
): CallableResponse<"listTodayVisits"> {
  const counts = { student: visits.length, faculty: 0, other: 0, total: visits.length };
  return { date: "2027-01-15", counts, visits, nextCursor };
}

function renderVisits(handlers: CallableHandlers = {}) {
  return renderScreen("Visits", VisitsScreen, {
    role: "staff",
    handlers: { listTodayVisits: () => buildPage([]), ...handlers },
  });
}

async function scanCards(...cards: string[]) {
  const input = screen.getByLabelText("Card number");
  await fireEvent.changeText(input, cards.map((card) => `${card}\n`).join(""));
}

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole("button", { name }));
}

beforeEach(() => jest.useFakeTimers());

describe("today's list", () => {
  it("says when there are no visits", async () => {
    await renderVisits();

    expect(await screen.findByText("No visits today")).toBeVisible();
  });

  it("shows a visit's time in the library's time zone", async () => {
    await renderVisits({ listTodayVisits: () => buildPage([buildVisit()]) });

    expect(await screen.findByText("10:42 am · Student · 0012345")).toBeVisible();
  });

  it("shows the whole day's count, not the page's", async () => {
    const counts = { student: 1200, faculty: 34, other: 0, total: 1234 };
    await renderVisits({ listTodayVisits: () => ({ ...buildPage([buildVisit()]), counts }) });

    expect(await screen.findByLabelText("Visits today: 1,234")).toBeVisible();
  });

  it("shows an unlinked visit with no name or card", async () => {
    await renderVisits({ listTodayVisits: () => buildPage([buildVisit({ visitor: null })]) });

    expect(await screen.findByText("Anonymous visitor")).toBeVisible();
    expect(screen.getByText("10:42 am · Student")).toBeVisible();
  });

  it("loads the next page", async () => {
    const earlierVisit = buildVisit({ visitId: "visit0", at: "2027-01-15T03:30:00.000Z" });
    await renderVisits({
      listTodayVisits: ({ cursor }) =>
        cursor === "1_visit1" ? buildPage([earlierVisit]) : buildPage([buildVisit()], "1_visit1"),
    });

    await pressButton("Show more");

    expect(await screen.findByText(/^9:00 am/)).toBeVisible();
  });

  it("loads on Retry after a failure", async () => {
    const { handlers } = await renderVisits({
      listTodayVisits: () => Promise.reject(createAppError("TIMEOUT")),
    });
    await screen.findByText("The library took too long to answer.");
    handlers.listTodayVisits = () => buildPage([buildVisit()]);

    await pressButton("Retry");

    expect(await screen.findByText("Asha Rao")).toBeVisible();
  });
});

describe("scanning", () => {
  it("confirms the visit and reloads the count", async () => {
    const { handlers } = await renderVisits({ recordVisit: () => buildRecordVisitResponse() });
    await screen.findByText("No visits today");
    handlers.listTodayVisits = () => buildPage([buildVisit()]);

    await scanCards("0012345");

    expect(await screen.findByLabelText("Visits today: 1")).toBeVisible();
    expect(screen.getByText("Visit logged")).toBeVisible();
    expect(playHaptic).toHaveBeenCalledWith("success");
  });

  it("warns of a duplicate, with the time of the first scan", async () => {
    await renderVisits({ recordVisit: () => buildRecordVisitResponse({ duplicate: true }) });

    await scanCards("0012345");

    expect(await screen.findByText("Asha Rao was already logged at 10:42 am.")).toBeVisible();
    expect(playHaptic).toHaveBeenCalledWith("warning");
  });

  it.each([
    ["this card has expired", buildMember({ status: "expired" })],
    ["this member is blocked", buildMember({ status: "blocked", blockReason: "restricted" })],
    ["this card is reported lost", buildMember({ status: "blocked", blockReason: "cardLost" })],
  ])("warns that %s", async (warning, member) => {
    await renderVisits({ recordVisit: () => buildRecordVisitResponse({ member }) });

    await scanCards("0012345");

    expect(await screen.findByText(`Visit logged, but ${warning}`)).toBeVisible();
  });

  it("sends every scan while earlier ones are pending", async () => {
    const { getRequests } = await renderVisits();

    await scanCards("S1", "S2", "S3");

    expect(getRequests("recordVisit")).toEqual([{ card: "S1" }, { card: "S2" }, { card: "S3" }]);
  });

  it("keeps a refusal on screen after a later scan succeeds", async () => {
    const refusal = new AppError({
      code: "MEMBER_NOT_FOUND",
      message: "No member has the card X9.",
    });
    await renderVisits({
      recordVisit: ({ card }) =>
        card === "X9" ? Promise.reject(refusal) : buildRecordVisitResponse(),
    });

    await scanCards("X9");
    await scanCards("0012345");

    expect(await screen.findByText("Visit logged")).toBeVisible();
    expect(screen.getByText("No member has the card X9.")).toBeVisible();
  });

  it("retries a scan that timed out", async () => {
    const { handlers } = await renderVisits({
      recordVisit: () => Promise.reject(createAppError("TIMEOUT")),
    });
    await scanCards("0012345");
    await screen.findByText("0012345 may not be logged");
    handlers.recordVisit = () => buildRecordVisitResponse();

    await pressButton("Retry 0012345");

    expect(await screen.findByText("Visit logged")).toBeVisible();
    expect(screen.queryByText("0012345 may not be logged")).toBeNull();
  });

  it("is disabled offline", async () => {
    await renderVisits();
    await screen.findByText("No visits today");

    await setOnline(false);

    expect(screen.getByLabelText("Card number")).toBeDisabled();
  });
});

describe("deleting", () => {
  const listDeletableVisit = () => buildPage([buildVisit({ deletableForMs: 600_000 })]);

  it("deletes a visit after confirmation", async () => {
    const { handlers, getRequests } = await renderVisits({
      listTodayVisits: listDeletableVisit,
      deleteVisit: () => ({}),
    });
    await pressButton(DELETE_BUTTON.name);
    handlers.listTodayVisits = () => buildPage([]);

    await pressButton("Delete visit");

    expect(await screen.findByText("No visits today")).toBeVisible();
    expect(getRequests("deleteVisit")).toEqual([{ visitId: "visit1" }]);
  });

  it("shows the server's refusal", async () => {
    const refusal = new AppError({ code: "VISIT_DELETE_WINDOW_CLOSED", message: "Too late." });
    await renderVisits({
      listTodayVisits: listDeletableVisit,
      deleteVisit: () => Promise.reject(refusal),
    });
    await pressButton(DELETE_BUTTON.name);

    await pressButton("Delete visit");

    expect(await screen.findByText("Too late.")).toBeOnTheScreen();
  });

  it("offers no Delete for a visit that the user may not delete", async () => {
    await renderVisits({ listTodayVisits: () => buildPage([buildVisit({ deletableForMs: 0 })]) });
    await screen.findByText("Asha Rao");

    expect(screen.queryByRole("button", DELETE_BUTTON)).toBeNull();
  });

  it("offers Delete until the window closes, even when the phone's clock is wrong", async () => {
    jest.setSystemTime(new Date("2031-01-01"));
    await renderVisits({ listTodayVisits: listDeletableVisit });
    await screen.findByRole("button", DELETE_BUTTON);

    await act(() => jest.advanceTimersByTime(601_000));

    expect(screen.queryByRole("button", DELETE_BUTTON)).toBeNull();
  });
});
