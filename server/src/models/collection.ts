import type { CollectionReference, DocumentData } from "firebase-admin/firestore";
import type { Services } from "../services";

/** A collection typed by its model, which is the only code that writes whole documents to it. */
export function getCollection<Document extends DocumentData>(
  { firestore }: Pick<Services, "firestore">,
  path: string
) {
  return firestore.collection(path) as CollectionReference<Document, Document>;
}
