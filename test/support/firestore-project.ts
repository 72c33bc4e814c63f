import "./admin-environment";
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { FIRESTORE_RULES_URL } from "../../dev/stack/emulators";

async function callEmulator(method: string, path: string, body?: object): Promise<void> {
  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${path}`;
  const response = await fetch(url, { method, body: body && JSON.stringify(body) });
  if (!response.ok) throw new Error(`${method} ${url} failed: ${await response.text()}`);
}

/** An empty database with the production rules, so that test files can run in parallel. */
export async function createFirestoreProject() {
  const projectId = `demo-test-${randomUUID().slice(0, 8)}`;
  const content = await readFile(FIRESTORE_RULES_URL, "utf8");
  await callEmulator("PUT", `${projectId}:securityRules`, { rules: { files: [{ content }] } });

  const app = initializeApp({ projectId }, projectId);
  return {
    projectId,
    firestore: getFirestore(app),
    async close() {
      await deleteApp(app);
      await callEmulator("DELETE", `${projectId}/databases/(default)/documents`);
    },
  };
}
