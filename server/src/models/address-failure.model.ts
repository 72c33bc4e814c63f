import { addMinutes } from "date-fns/addMinutes";
import { Timestamp } from "firebase-admin/firestore";
import { createKeyedHash } from "../crypto/keyed-hash";
import { foldIdentifier } from "../domain/identifier";
import type { CallContext } from "../middleware/context";
import { getCollection } from "./collection";

const FAILED_CARD_LIMIT = 100;
const WINDOW_MINUTES = 15;

/** One document for each card that has recently failed to sign in from one address. */
interface AddressFailureDocument {
  addressHash: string;
  expiresAt: Timestamp;
}

function getAddressFailures(context: CallContext) {
  return getCollection<AddressFailureDocument>(context, "addressFailures");
}

function getAddressFailure(context: CallContext, card: string) {
  const failureId = createKeyedHash(context.settings, context.clientAddress, foldIdentifier(card));
  return getAddressFailures(context).doc(failureId);
}

export async function isAddressBlocked(context: CallContext): Promise<boolean> {
  const failures = await getAddressFailures(context)
    .where("addressHash", "==", createKeyedHash(context.settings, context.clientAddress))
    .where("expiresAt", ">", context.clock.now())
    .count()
    .get();
  return failures.data().count >= FAILED_CARD_LIMIT;
}

export async function recordAddressFailure(context: CallContext, card: string): Promise<void> {
  await getAddressFailure(context, card).set({
    addressHash: createKeyedHash(context.settings, context.clientAddress),
    expiresAt: Timestamp.fromDate(addMinutes(context.clock.now(), WINDOW_MINUTES)),
  });
}

/** A member who mistyped and then signed in does not count against the campus's address. */
export async function clearAddressFailure(context: CallContext, card: string): Promise<void> {
  await getAddressFailure(context, card).delete();
}
