import { waitFor } from "@testing-library/react-native";
import { buildMember, buildSession } from "../../../test/screens/support/test-data";
import {
  registerTestDependencies,
  type CallableHandlers,
} from "../../../test/screens/support/test-dependencies";
import { getSessionUser } from "../stores/session-store";
import { AppError, createAppError } from "../utils/app-error";
import { runFirestore } from "./firestore";
import { startSession } from "./session";

async function runDeniedRead(handlers: CallableHandlers) {
  const { backend, getRequests } = registerTestDependencies(handlers);
  backend.runFirestore.mockRejectedValue(createAppError("FORBIDDEN"));
  startSession(buildSession());
  await expect(runFirestore(jest.fn())).rejects.toMatchObject({ code: "FORBIDDEN" });
  await waitFor(() => expect(getRequests("getMember")).toHaveLength(1));
}

it("signs out when a read is denied because the session has ended", async () => {
  await runDeniedRead({
    getMember: () => Promise.reject(new AppError({ code: "SESSION_ENDED", message: "Ended." })),
  });

  await waitFor(() => expect(getSessionUser()).toBeUndefined());
});

it("stays signed in when a read is denied for another reason", async () => {
  await runDeniedRead({ getMember: () => buildMember() });

  expect(getSessionUser()).toBeDefined();
});
