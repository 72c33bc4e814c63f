import { decryptText } from "../crypto/encryption";
import type { Services } from "../services";
import { getCollection } from "./collection";

/** An applicant's chosen PIN, kept until the library system has a record to set it on. */
interface PendingPinDocument {
  encryptedPin: Buffer;
}

export function getPendingPinReference(services: Services, applicationId: string) {
  return getCollection<PendingPinDocument>(services, "pendingPins").doc(applicationId);
}

/** Returns null once the PIN is deleted, or if SERVER_SECRET has changed since it was saved. */
export async function findPendingPin(
  services: Services,
  applicationId: string
): Promise<string | null> {
  const document = (await getPendingPinReference(services, applicationId).get()).data();
  if (!document) return null;

  const pin = decryptText(services.settings, document.encryptedPin);
  if (!pin)
    services.logger.warn("SERVER_SECRET does not decrypt a pending PIN.", { applicationId });
  return pin;
}

export async function deletePendingPin(services: Services, applicationId: string): Promise<void> {
  await getPendingPinReference(services, applicationId).delete();
}
