import { RESET_CODE_LIFETIME_MINUTES } from "@lamplight/contracts";
import { addMinutes } from "date-fns/addMinutes";
import { Timestamp } from "firebase-admin/firestore";
import { decryptText, encryptText } from "../crypto/encryption";
import type { Services } from "../services";
import { getCollection } from "./collection";

export const RESET_REQUEST_COLLECTION = "resetRequests";

/** A request for a reset code that the trigger has not yet handled. */
interface ResetRequestDocument {
  encryptedMobile: Buffer;
  expiresAt: Timestamp;
}

function getResetRequests(services: Services) {
  return getCollection<ResetRequestDocument>(services, RESET_REQUEST_COLLECTION);
}

export async function addResetRequest(services: Services, mobile: string): Promise<void> {
  await getResetRequests(services).add({
    encryptedMobile: encryptText(services.settings, mobile),
    expiresAt: Timestamp.fromDate(addMinutes(services.clock.now(), RESET_CODE_LIFETIME_MINUTES)),
  });
}

/** Deletes the request and returns its mobile number. Returns null if it is consumed or expired. */
export function consumeResetRequest(services: Services, requestId: string): Promise<string | null> {
  const reference = getResetRequests(services).doc(requestId);
  return services.firestore.runTransaction(async (transaction) => {
    const request = (await transaction.get(reference)).data();
    if (!request) return null;

    transaction.delete(reference);
    const isExpired = request.expiresAt.toDate() <= services.clock.now();
    return isExpired ? null : decryptText(services.settings, request.encryptedMobile);
  });
}
