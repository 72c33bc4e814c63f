import { APPLICATION_PAGE_SIZE, type ParsedRequest } from "@lamplight/contracts";
import {
  assertCancellable,
  createConflictRefusal,
  requireApplication,
  toApplication,
} from "../domain/application";
import { splitSearchWords } from "../domain/application-search";
import { runApproval } from "../domain/approval";
import type { SessionContext } from "../middleware/context";
import { markRejected } from "../models/application-lifecycle.model";
import {
  listPendingApplications,
  toCursor,
  type StoredApplication,
} from "../models/application.model";
import { recordAudit } from "../models/audit.model";
import { findPhoto } from "../models/photo.model";
import type { Services } from "../services";

// Firestore filters on one search word. This many of its matches are checked for the other words.
const MULTI_WORD_SCAN_LIMIT = 100;

async function findNextId(application: StoredApplication, services: Services) {
  const cursor = toCursor(application);
  const [following] = await listPendingApplications(services, { cursor, limit: 1 });
  if (following) return following.id;

  const [oldest] = await listPendingApplications(services, { limit: 1 });
  return oldest?.id ?? null;
}

async function getDecision(id: string, services: Services) {
  const application = await requireApplication(id, services);
  return {
    ...toApplication(application),
    isSmsSent: application.isSmsSent,
    nextId: await findNextId(application, services),
  };
}

export async function listApplications(
  { query, cursor }: ParsedRequest<"listApplications">,
  services: Services
) {
  const words = splitSearchWords(query);
  const [longestWord] = words.toSorted((first, second) => second.length - first.length);
  const limit = words.length > 1 ? MULTI_WORD_SCAN_LIMIT : APPLICATION_PAGE_SIZE;
  const scanned = await listPendingApplications(services, {
    searchKey: longestWord,
    cursor,
    limit,
  });
  const lastOfFullPage = scanned[limit - 1];
  return {
    applications: scanned
      .filter(({ searchKeys }) => words.every((word) => searchKeys.includes(word)))
      .map(toApplication),
    nextCursor: lastOfFullPage ? toCursor(lastOfFullPage) : null,
  };
}

export async function getApplication({ id }: ParsedRequest<"getApplication">, services: Services) {
  const application = await requireApplication(id, services);
  const photo = await findPhoto(services, application.authUserId);
  return {
    ...toApplication(application),
    photo: photo?.jpeg.toString("base64") ?? null,
    isApprovalStarted: application.approvalStartedAt !== null,
  };
}

export async function approveApplication(
  { id, category }: ParsedRequest<"approveApplication">,
  context: SessionContext
) {
  await runApproval(id, category, context);
  return getDecision(id, context);
}

export async function rejectApplication(
  { id, reason }: ParsedRequest<"rejectApplication">,
  context: SessionContext
) {
  const application = await requireApplication(id, context);
  const isRetry = application.rejectReason === reason;
  if (!isRetry) {
    await assertCancellable(application, context);
    if (!(await markRejected(context, application, reason))) throw createConflictRefusal();
    await recordAudit(context, `rejection:${id}`, {
      action: "rejectApplication",
      subject: { applicationId: id },
    });
  }
  return getDecision(id, context);
}
