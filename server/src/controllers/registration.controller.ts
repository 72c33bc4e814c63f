import type { ParsedRequest } from "@lamplight/contracts";
import { millisecondsInDay } from "date-fns/constants";
import { createKeyedHash } from "../crypto/keyed-hash";
import {
  assertCancellable,
  createConflictRefusal,
  createNotFoundRefusal,
  toApplication,
} from "../domain/application";
import { sanitizePhoto } from "../domain/photo";
import type { CallContext, SessionContext } from "../middleware/context";
import { createApplication, deleteApplication } from "../models/application-lifecycle.model";
import {
  findApplication,
  findApplicationBy,
  type StoredApplication,
} from "../models/application.model";
import { consumeRateLimits } from "../models/rate-limit.model";
import { createSession, createSessionToken } from "../models/session.model";
import { Refusal } from "../refusal";
import type { Services } from "../services";

export const DAILY_SUBMISSIONS_PER_MOBILE = 10;
/** A campus shares one address, and a whole intake of 800 may apply, and retry, in one day. */
export const DAILY_SUBMISSIONS_PER_ADDRESS = 2_000;

const ID_LENGTH = 32;

type Submission = ParsedRequest<"submitApplication">;

function deriveId({ settings }: Services, ...parts: unknown[]): string {
  return createKeyedHash(settings, ...parts).slice(0, ID_LENGTH);
}

async function consumeSubmissionLimits(mobile: string, context: CallContext): Promise<void> {
  const windowMs = millisecondsInDay;
  const retryAt = await consumeRateLimits(context, [
    { key: `submission:${mobile}`, maxCount: DAILY_SUBMISSIONS_PER_MOBILE, windowMs },
    {
      key: `submission:${context.clientAddress}`,
      maxCount: DAILY_SUBMISSIONS_PER_ADDRESS,
      windowMs,
    },
  ]);
  if (retryAt) {
    const message =
      "Too many applications from this mobile number or network. Try again tomorrow, or ask at the library desk.";
    throw new Refusal("RATE_LIMITED", message, { retryAt });
  }
}

async function cancelApplication(application: StoredApplication, services: Services) {
  await assertCancellable(application, services);
  if (!(await deleteApplication(services, application))) throw createConflictRefusal();
}

/**
 * The requestId identifies the applicant, and the whole request identifies the application. A
 * retry with edited details therefore gets a new id, and staff never approve details they did not see.
 */
async function saveSubmission(submission: Submission, services: Services) {
  const { requestId, photo, ...details } = submission;
  const authUserId = `applicant-${deriveId(services, "applicant", requestId)}`;
  const id = deriveId(services, "application", submission);

  const previous = await findApplicationBy(services, "authUserId", authUserId);
  if (previous && (previous.id === id || previous.status !== "pending")) return previous;

  const jpeg = sanitizePhoto(photo);
  if (previous) await cancelApplication(previous, services);
  await createApplication(services, { ...details, id, authUserId, jpeg });

  const application = await findApplication(services, id);
  if (application) return application;
  throw new Refusal(
    "APPLICATION_DUPLICATE",
    "There is already an application with this enrolment number. Check the number, or ask at the library desk.",
    { field: "enrolmentNo" }
  );
}

async function requireOwnApplication(context: SessionContext): Promise<StoredApplication> {
  const application = await findApplicationBy(context, "authUserId", context.session.userId);
  if (!application) throw createNotFoundRefusal();
  return application;
}

export async function submitApplication(submission: Submission, context: CallContext) {
  await consumeSubmissionLimits(submission.mobile, context);
  const application = await saveSubmission(submission, context);
  const { authUserId: userId, name } = application;
  const session = await createSession(context, { userId, role: "applicant", name });
  const token = await createSessionToken(context, session, {});
  return { token, application: toApplication(application) };
}

export async function getMyApplication(
  _request: ParsedRequest<"getMyApplication">,
  context: SessionContext
) {
  return toApplication(await requireOwnApplication(context));
}

export async function withdrawApplication(
  _request: ParsedRequest<"withdrawApplication">,
  context: SessionContext
) {
  await cancelApplication(await requireOwnApplication(context), context);
  return {};
}
