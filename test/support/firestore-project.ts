import "./admin-environment";
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { deleteApp, initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { FIRESTORE_RULES_URL } from "../../dev/stack/emulators";
import indexFile from "../../server/firestore.indexes.json" with { type: "json" };

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface IndexReport {
  /** `name` ends in "collectionGroups/<collection>/indexes/_". */
  index: { name: string; fields: IndexField[] };
}

async function callEmulator(method: string, path: string, body?: object) {
  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${path}`;
  const response = await fetch(url, { method, body: body && JSON.stringify(body) });
  if (!response.ok) throw new Error(`${method} ${url} failed: ${await response.text()}`);
  return response.json();
}

function describeIndex(collection: string | undefined, fields: IndexField[]): string {
  const descriptions = fields
    .filter(({ fieldPath }) => fieldPath !== "__name__")
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collection} (${descriptions.join(", ")})`;
}

/** The emulator runs a query without its composite index, but reports the index that it needed. */
async function listUndeclaredIndexes(projectId: string): Promise<string[]> {
  const database = `projects/${projectId}/databases/(default)`;
  const usage = await callEmulator("GET", `${projectId}:indexUsage?database=${database}`);
  const reports: IndexReport[] = usage.reports ?? [];
  const declaredIndexes = indexFile.indexes.map((index) =>
    describeIndex(index.collectionGroup, index.fields)
  );
  return reports
    .map(({ index }) => describeIndex(index.name.split("/").at(-3), index.fields))
    .filter((description) => !declaredIndexes.includes(description));
}

/**
 * An empty database with the production rules, so that test files can run in parallel. `close`
 * fails if a query, from the server or the app, needed an index that a deploy would not create.
 */
export async function createFirestoreProject() {
  const projectId = `demo-test-${randomUUID().slice(0, 8)}`;
  const content = await readFile(FIRESTORE_RULES_URL, "utf8");
  await callEmulator("PUT", `${projectId}:securityRules`, { rules: { files: [{ content }] } });

  const app = initializeApp({ projectId }, projectId);
  return {
    projectId,
    firestore: getFirestore(app),
    async close() {
      const undeclaredIndexes = await listUndeclaredIndexes(projectId);
      await deleteApp(app);
      await callEmulator("DELETE", `${projectId}/databases/(default)/documents`);
      if (undeclaredIndexes.length > 0) {
        throw new Error(`server/firestore.indexes.json lacks: ${undeclaredIndexes.join("; ")}.`);
      }
    },
  };
}
