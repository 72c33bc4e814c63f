import fc from "fast-check";
import { playHaptic } from "@/src/services/device/haptics";
import { AppError, createAppError } from "@/src/utils/app-error";
import { ASHA, buildDeskHandlers, RAVI } from "../../../test/screens/support/desk-data";
import { registerTestDependencies } from "../../../test/screens/support/test-dependencies";
import { createDeskStore } from "./desk-store";

jest.mock("@/src/services/device/haptics");

const LIMIT_REFUSAL = new AppError({ code: "LOAN_LIMIT_REACHED", message: "At the limit." });

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

async function createDesk(...initialCodes: string[]) {
  const { handlers, getRequests } = registerTestDependencies(buildDeskHandlers());
  const { store, actions } = createDeskStore();
  const desk = {
    handlers,
    getRequests,
    actions,
    getState: store.getState,
    listEntries: () =>
      store.getState().entries.map(({ code, outcome }) => `${code} ${outcome.status}`),
    listIssues: () => getRequests("issueItem").map(({ card, barcode }) => `${card} ${barcode}`),
    async scanCodes(...codes: string[]) {
      codes.forEach(actions.addScan);
      await flushPromises();
    },
    async confirmEntries() {
      actions.confirmEntries();
      await flushPromises();
    },
    async retryFirstEntry() {
      store.getState().entries.slice(0, 1).forEach(actions.retryEntry);
      await flushPromises();
    },
    restoreHandlers: () => Object.assign(handlers, buildDeskHandlers()),
  };
  await desk.scanCodes(...initialCodes);
  return desk;
}

describe("a scan", () => {
  it("is checked against the card scanned just before it", async () => {
    const desk = await createDesk("S1", "B1");

    expect(desk.getRequests("checkScan").at(-1)).toEqual({ mode: "issue", code: "B1", card: "S1" });
  });

  it("of a book before any card is refused", async () => {
    expect((await createDesk("B1")).listEntries()).toEqual(["B1 refused"]);
  });

  it("that holds a delimiter is refused with no request", async () => {
    const desk = await createDesk("B1|B2");

    expect(desk.listEntries()).toEqual(["B1|B2 refused"]);
    expect(desk.getRequests("checkScan")).toEqual([]);
  });

  it("of a listed book adds no entry, however it is spelt", async () => {
    expect((await createDesk("S1", "B1", "b1")).listEntries()).toEqual(["B1 ready"]);
  });

  it("that cannot be checked fails the scans behind it", async () => {
    const desk = await createDesk("S1");
    desk.handlers.checkScan = jest.fn().mockRejectedValueOnce(createAppError("TIMEOUT"));

    await desk.scanCodes("S2", "B1");

    expect(desk.listEntries()).toEqual(["S2 checkFailed", "B1 checkFailed"]);
  });

  it("that failed is retried along with the other failed scans, in order", async () => {
    const desk = await createDesk();
    desk.handlers.checkScan = () => Promise.reject(createAppError("TIMEOUT"));
    await desk.scanCodes("S1", "B1", "B2");
    desk.restoreHandlers();

    await desk.retryFirstEntry();

    expect(desk.listEntries()).toEqual(["B1 ready", "B2 ready"]);
  });
});

describe("the next card", () => {
  it("starts the next member at once when every book has been issued", async () => {
    const desk = await createDesk("S1", "B1");
    await desk.confirmEntries();

    await desk.scanCodes("S2");

    expect(desk.getState()).toMatchObject({ member: RAVI, entries: [], prompt: null });
  });

  it("does not clear a refusal without asking", async () => {
    const desk = await createDesk("S1", "B1");
    desk.handlers.issueItem = () => Promise.reject(LIMIT_REFUSAL);
    await desk.confirmEntries();

    await desk.scanCodes("S2");

    expect(desk.getState()).toMatchObject({ member: ASHA, prompt: { kind: "switch" } });
  });

  it("does not give its books to the current member when staff go back", async () => {
    const desk = await createDesk("S1", "B1", "S2", "B2");

    desk.actions.answerSwitch(false);

    expect(desk.listEntries()).toEqual(["B1 ready"]);
  });

  it("never lets a book go to anyone but the member scanned last before it", async () => {
    const stepArbitrary = fc.constantFrom("S1", "S2", "book", "book", "confirm", "accept", "wait");
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 25 });
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const desk = await createDesk();
      const allowedIssues: string[] = [];
      let lastCard = "";
      for (const [index, step] of steps.entries()) {
        if (step === "wait") await flushPromises();
        else if (step === "confirm") desk.actions.confirmEntries();
        else if (step === "accept") desk.actions.answerSwitch(true);
        else if (step === "book") {
          allowedIssues.push(`${lastCard} B${index}`);
          desk.actions.addScan(`B${index}`);
        } else {
          lastCard = step;
          desk.actions.addScan(step);
        }
      }
      await desk.confirmEntries();

      expect(allowedIssues).toEqual(expect.arrayContaining(desk.listIssues()));
    });
    await fc.assert(property, { seed: 20270108 });
  });
});

describe("Confirm", () => {
  it("sends each ready book once when it is pressed twice", async () => {
    const desk = await createDesk("S1", "B1", "unknown", "B2");

    await Promise.all([desk.confirmEntries(), desk.confirmEntries()]);

    expect(desk.listIssues()).toEqual(["S1 B1", "S1 B2"]);
  });

  it("continues after a refusal", async () => {
    const desk = await createDesk("S1", "B1", "B2");
    desk.handlers.issueItem = ({ barcode }) =>
      barcode === "B1" ? Promise.reject(LIMIT_REFUSAL) : { dueDate: "2027-01-22" };

    await desk.confirmEntries();

    expect(desk.listEntries()).toEqual(["B1 refused", "B2 done"]);
  });

  it.each(["TIMEOUT", "OFFLINE"] as const)("queues nothing after %s", async (code) => {
    const desk = await createDesk("S1", "B1", "B2");
    desk.handlers.issueItem = () => Promise.reject(createAppError(code));

    await desk.confirmEntries();

    expect(desk.listEntries()).toEqual(["B1 unconfirmed", "B2 ready"]);
    expect(desk.listIssues()).toEqual(["S1 B1"]);
  });

  it("is retried with the same requestId", async () => {
    const desk = await createDesk("S1", "B1");
    desk.handlers.issueItem = () => Promise.reject(createAppError("TIMEOUT"));
    await desk.confirmEntries();
    desk.restoreHandlers();

    await desk.retryFirstEntry();

    const [firstRequest, secondRequest] = desk.getRequests("issueItem");
    expect(secondRequest).toEqual(firstRequest);
    expect(desk.listEntries()).toEqual(["B1 done"]);
  });

  it("returns the loan that was scanned", async () => {
    const desk = await createDesk();
    desk.actions.startList("return");
    await desk.scanCodes("B1");

    await desk.confirmEntries();

    expect(desk.getRequests("returnItem")).toMatchObject([{ barcode: "B1", loanId: 7 }]);
  });

  it.each([
    ["success", async () => ({ dueDate: "2027-01-22" })],
    ["error", () => Promise.reject(LIMIT_REFUSAL)],
    ["warning", () => Promise.reject(createAppError("TIMEOUT"))],
  ])("plays the %s haptic for that kind of result", async (expectedHaptic, issueItem) => {
    const desk = await createDesk("S1", "B1");
    desk.handlers.issueItem = issueItem;
    jest.mocked(playHaptic).mockClear();

    await desk.confirmEntries();

    expect(jest.mocked(playHaptic).mock.calls).toEqual([[expectedHaptic]]);
  });
});
