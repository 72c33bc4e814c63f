import { screen } from "@testing-library/react-native";
import { AppError, createAppError } from "@/src/utils/app-error";
import { fillField, pressButton } from "../../../test/screens/support/forms";
import { renderScreen, setOnline } from "../../../test/screens/support/render-screen";
import { buildMember } from "../../../test/screens/support/test-data";
import type { CallableHandlers } from "../../../test/screens/support/test-dependencies";
import { MembersScreen } from "./members-screen";

const SEARCH_LABEL = "Name or card number";

function renderMembers(handlers: CallableHandlers = {}) {
  return renderScreen("Members", MembersScreen, { role: "staff", handlers });
}

describe("the search", () => {
  it("opens the selected member", async () => {
    const { navigation } = await renderMembers({
      searchMembers: () => ({ total: 1, members: [buildMember({ cardNumber: "S100" })] }),
    });
    await fillField(SEARCH_LABEL, "rao");

    await pressButton(/Asha Rao/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: "MemberDetail",
      params: { card: "S100" },
    });
  });

  it("appends the next page on Show more", async () => {
    await renderMembers({
      searchMembers: ({ page }) => ({
        total: 21,
        members: [buildMember({ memberId: `${page}`, name: `Member ${page}` })],
      }),
    });
    await fillField(SEARCH_LABEL, "member");

    await pressButton("Show more");

    expect(await screen.findByText("Member 2")).toBeOnTheScreen();
    expect(screen.getByText("Member 1")).toBeOnTheScreen();
    expect(screen.queryByText("Show more")).not.toBeOnTheScreen();
  });

  it("says when nobody matches", async () => {
    await renderMembers({ searchMembers: () => ({ total: 0, members: [] }) });

    await fillField(SEARCH_LABEL, "%");

    expect(await screen.findByText("No members found")).toBeOnTheScreen();
  });

  it("shows a failure with Retry", async () => {
    const error = createAppError("TIMEOUT");
    await renderMembers({ searchMembers: () => Promise.reject(error) });

    await fillField(SEARCH_LABEL, "rao");

    expect(await screen.findByText(error.message)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();
  });

  it("is disabled while offline", async () => {
    await renderMembers();

    await setOnline(false);

    expect(screen.getByLabelText(SEARCH_LABEL)).toBeDisabled();
  });
});

describe("adding a faculty member", () => {
  async function submitFacultyWithError(error: AppError) {
    const view = await renderMembers({ addFacultyMember: () => Promise.reject(error) });
    await pressButton("Add a faculty member");
    await fillField("Full name", "R. Kavitha");
    await fillField("Card number", "F100");
    await fillField("Mobile number", "+91 90000 00001");
    await pressButton("Add member");
    await screen.findByText(error.message);
    return view;
  }

  it("shows a taken card number as that field's error", async () => {
    const message = "Another member already has the number F100.";
    await submitFacultyWithError(new AppError({ code: "CARD_TAKEN", message, field: "card" }));

    expect(screen.getByHintText(message)).toHaveDisplayValue("F100");
  });

  it("retries with the same requestId", async () => {
    const { getRequests } = await submitFacultyWithError(createAppError("TIMEOUT"));

    await pressButton("Retry");

    const [firstRequest, secondRequest] = getRequests("addFacultyMember");
    expect(secondRequest).toEqual(firstRequest);
  });

  it("uses a new requestId after an edit", async () => {
    const { getRequests } = await submitFacultyWithError(createAppError("TIMEOUT"));

    await fillField("Card number", "F200");
    await pressButton("Retry");

    const requestIds = getRequests("addFacultyMember").map((request) => request.requestId);
    expect(new Set(requestIds).size).toBe(2);
  });
});
