import { FirebaseError } from "firebase/app";
import { FunctionsError } from "firebase/functions";
import { mapFirebaseError } from "./firebase-errors";

it("takes a refusal's code and message from its details", () => {
  const details = { code: "SIGN_IN_FAILED", message: "Wrong card number or PIN." };

  const error = mapFirebaseError(new FunctionsError("permission-denied", "Refused [403]", details));

  expect(error).toMatchObject(details);
});

it("keeps the message of a refusal code that this build does not know", () => {
  const details = { code: "NEW_RULE", message: "The library is closed." };

  const error = mapFirebaseError(
    new FunctionsError("failed-precondition", "Refused [400]", details)
  );

  expect(error.message).toBe("The library is closed.");
});

it.each([
  ["functions/internal", "OFFLINE"],
  ["auth/network-request-failed", "OFFLINE"],
  ["functions/deadline-exceeded", "TIMEOUT"],
  ["permission-denied", "FORBIDDEN"],
  ["functions/not-found", "INTERNAL"],
])("maps %s without details to %s", (firebaseCode, expected) => {
  expect(mapFirebaseError(new FirebaseError(firebaseCode, "SDK message")).code).toBe(expected);
});
