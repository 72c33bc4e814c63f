import type { Application, CallableRequest } from "@lamplight/contracts";
import { getSessionUser } from "@/src/stores/session-store";
import { createAppError, toAppError } from "@/src/utils/app-error";
import { clearAuthUser, getAuthUser, signInWithToken } from "./auth";
import { callFunction } from "./call-function";

/** Resolves to null if the applicant's application no longer exists. */
async function ignoreMissingApplication<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    const { code } = toAppError(error);
    if (code === "SESSION_ENDED" || code === "APPLICATION_NOT_FOUND") return null;
    throw error;
  }
}

/** Returns the application that was submitted from this phone, or null. */
export async function loadOwnApplication(): Promise<Application | null> {
  const authUser = await getAuthUser();
  if (authUser?.role !== "applicant") return null;
  return ignoreMissingApplication(callFunction("getMyApplication", {}));
}

export async function submitApplication(
  submission: CallableRequest<"submitApplication">
): Promise<Application> {
  const { token, application } = await callFunction("submitApplication", submission);
  // A late reply must not replace the Firebase user of someone who has signed in meanwhile.
  if (getSessionUser()) throw createAppError("FORBIDDEN");
  await signInWithToken(token);
  return application;
}

export async function withdrawApplication(): Promise<void> {
  await ignoreMissingApplication(callFunction("withdrawApplication", {}));
  await clearAuthUser();
}

/** A search for several words can return an empty page that is not the last, so those are skipped. */
export async function loadPendingApplications(query: string, cursor: string | undefined) {
  let page = await callFunction("listApplications", { query, cursor });
  while (page.applications.length === 0 && page.nextCursor) {
    page = await callFunction("listApplications", { query, cursor: page.nextCursor });
  }
  return { items: page.applications, nextCursor: page.nextCursor };
}
