import { randomUUID } from "node:crypto";
import type { Services } from "../services";
import { getCollection } from "./collection";

interface PhotoDocument {
  jpeg: Buffer;
  version: string;
}

/** A photo is keyed by its owner's Firebase uid: a member id, or an applicant's own id. */
export function getPhotoReference(services: Services, ownerId: string) {
  return getCollection<PhotoDocument>(services, "photos").doc(ownerId);
}

export async function findPhoto(
  services: Services,
  ownerId: string
): Promise<PhotoDocument | null> {
  return (await getPhotoReference(services, ownerId).get()).data() ?? null;
}

/** Reads the version without transferring the picture. */
export async function findPhotoVersion(
  services: Services,
  ownerId: string
): Promise<string | null> {
  const reference = getPhotoReference(services, ownerId);
  const [snapshot] = await services.firestore.getAll(reference, { fieldMask: ["version"] });
  return snapshot?.data()?.version ?? null;
}

/** Returns the new version. */
export async function savePhoto(
  services: Services,
  ownerId: string,
  jpeg: Buffer
): Promise<string> {
  const version = randomUUID();
  await getPhotoReference(services, ownerId).set({ jpeg, version });
  return version;
}

export async function deletePhoto(services: Services, ownerId: string): Promise<void> {
  await getPhotoReference(services, ownerId).delete();
}
