import { buildApplication, PHOTO_BASE64 } from "../../../test/screens/support/applications";
import { buildSession } from "../../../test/screens/support/test-data";
import { registerTestDependencies } from "../../../test/screens/support/test-dependencies";
import { submitApplication } from "./applications";
import { startSession } from "./session";

it("keeps the Firebase user of a member who signs in during a submission", async () => {
  const application = buildApplication();
  const { backend } = registerTestDependencies({
    submitApplication() {
      startSession(buildSession());
      return { token: "token", application };
    },
  });
  const submission = { ...application, photo: PHOTO_BASE64, pin: "2580", requestId: "request1" };
  await expect(submitApplication(submission)).rejects.toMatchObject({ code: "FORBIDDEN" });
  expect(backend.signIn).not.toHaveBeenCalled();
});
