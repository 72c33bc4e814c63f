import {
  RESET_REQUEST_INTERVAL_SECONDS,
  RESET_REQUESTS_PER_DAY,
  type ParsedRequest,
} from "@lamplight/contracts";
import { millisecondsInDay, millisecondsInSecond } from "date-fns/constants";
import type { MemberRecord } from "../connectors/library-system/members";
import { isSameIdentifier } from "../domain/identifier";
import { canSetPin, setMemberPin } from "../domain/member-pin";
import { consumeRateLimits } from "../models/rate-limit.model";
import {
  consumeResetCode,
  createResetCode,
  restoreResetCode,
  verifyResetCode,
  type CodeProof,
} from "../models/reset-code.model";
import { addResetRequest, consumeResetRequest } from "../models/reset-request.model";
import { Refusal } from "../refusal";
import type { Services } from "../services";

/** One refusal for every cause, so that it does not reveal whether the number is registered. */
function createInvalidCodeRefusal(): Refusal {
  const message = "That code is wrong or no longer valid. Check it, or ask for a new one.";
  return new Refusal("RESET_CODE_INVALID", message, { field: "code" });
}

async function listResettableMembers(mobile: string, services: Services): Promise<MemberRecord[]> {
  const members = [];
  for (const record of await services.library.members.listByMobile(mobile)) {
    if (record.cardNumber && (await canSetPin(record, services))) members.push(record);
  }
  return members;
}

/** Returns the members whose PIN the holder of the code may set. */
async function requireProvenMembers(proof: CodeProof, services: Services) {
  if (!(await verifyResetCode(services, proof))) throw createInvalidCodeRefusal();

  const members = await listResettableMembers(proof.mobile, services);
  if (members.length === 0) throw createInvalidCodeRefusal();
  return members;
}

function selectMember(members: MemberRecord[], card: string | undefined): MemberRecord {
  const [member, ...otherMembers] = card
    ? members.filter(({ cardNumber }) => isSameIdentifier(cardNumber, card))
    : members;
  if (member && otherMembers.length === 0) return member;

  const message = card
    ? "That card is not registered with this mobile number."
    : "More than one member has this mobile number. Enter your card number.";
  throw new Refusal("RESET_CARD_REQUIRED", message, { field: "card" });
}

/** Only records the request, so neither the reply nor its timing depends on the number. */
export async function requestPinReset(
  { mobile }: ParsedRequest<"requestPinReset">,
  services: Services
) {
  const key = `resetRequest:${mobile}`;
  const retryAt = await consumeRateLimits(services, [
    { key, maxCount: 1, windowMs: RESET_REQUEST_INTERVAL_SECONDS * millisecondsInSecond },
    { key, maxCount: RESET_REQUESTS_PER_DAY, windowMs: millisecondsInDay },
  ]);
  if (!retryAt) await addResetRequest(services, mobile);
  return { message: "If registered, a code was sent" };
}

/** Handles one recorded request. The trigger can fire twice, but only one run gets the request. */
export async function sendResetCode(requestId: string, services: Services): Promise<void> {
  const mobile = await consumeResetRequest(services, requestId);
  if (!mobile) return;

  const members = await listResettableMembers(mobile, services);
  // An unregistered number gets a code too, never sent, so that a guess takes equally long.
  const code = await createResetCode(services, mobile);
  if (members.length === 0) return;

  const dailyLimit = services.settings.SMS_DAILY_LIMIT;
  const retryAt = await consumeRateLimits(services, [
    { key: "resetSms", maxCount: dailyLimit, windowMs: millisecondsInDay },
  ]);
  if (retryAt) {
    services.logger.warn("Reset code not sent: SMS_DAILY_LIMIT is reached.", { dailyLimit });
    return;
  }
  await services.sms.sendResetCode(mobile, code);
}

export async function verifyPinResetCode(
  proof: ParsedRequest<"verifyPinResetCode">,
  services: Services
) {
  const members = await requireProvenMembers(proof, services);
  return { isCardRequired: members.length > 1 };
}

export async function confirmPinReset(
  { newPin, card, ...proof }: ParsedRequest<"confirmPinReset">,
  services: Services
) {
  const member = selectMember(await requireProvenMembers(proof, services), card);
  const resetCode = await consumeResetCode(services, proof);
  if (!resetCode) throw createInvalidCodeRefusal();

  try {
    await setMemberPin(member, newPin, services);
  } catch (error) {
    await restoreResetCode(services, proof.mobile, resetCode);
    throw error;
  }
  services.logger.info("PIN was reset with an SMS code.", { memberId: member.memberId });
  return { cardNumber: member.cardNumber };
}
