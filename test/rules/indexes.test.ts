import { expect, it } from "vitest";
import indexFile from "../../server/firestore.indexes.json" with { type: "json" };
import { createFirestoreProject } from "../support/firestore-project";

it("fails a test database whose query needed an undeclared composite index", async () => {
  const project = await createFirestoreProject();
  await project.firestore
    .collection("visits")
    .where("category", "==", "student")
    .orderBy("at")
    .get();
  await expect(project.close()).rejects.toThrow("visits (category ASCENDING, at ASCENDING)");
});

it.each([
  "addressFailures",
  "applications",
  "lockouts",
  "locks",
  "operations",
  "rateLimits",
  "resetCodes",
  "resetRequests",
  "sessions",
])("gives %s a TTL policy on expiresAt", (collectionGroup) => {
  expect(indexFile.fieldOverrides).toContainEqual(
    expect.objectContaining({ collectionGroup, fieldPath: "expiresAt", ttl: true })
  );
});
