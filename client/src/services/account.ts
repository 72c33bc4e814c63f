import { memberSchema, type CallableResponse, type Member } from "@lamplight/contracts";
import { callFunction } from "./call-function";
import { defineMemberCacheEntry } from "./member-cache";
import { updateLibraryProfile } from "./session";

type MemberPhoto = CallableResponse<"getMemberPhoto">["photo"];

export const cardCache = defineMemberCacheEntry<Member>("card", 1);
export const photoCache = defineMemberCacheEntry<MemberPhoto>("photo", 1);
export const loansCache = defineMemberCacheEntry<CallableResponse<"getLoans">>("loans", 1);

export async function refreshCard(userId: string): Promise<CallableResponse<"getMember">> {
  const response = await callFunction("getMember", {});
  // Parsing drops the mobile number and e-mail address, which the card does not need.
  cardCache.write(userId, memberSchema.parse(response));
  updateLibraryProfile(response.library);
  return response;
}

/** Downloads the photo only when the cached one is not `photoVersion`. */
export async function refreshPhoto(userId: string, photoVersion: string | null): Promise<void> {
  const cachedVersion = photoCache.read(userId)?.value?.version ?? null;
  if (cachedVersion === photoVersion) return;

  const { photo } = await callFunction("getMemberPhoto", { memberId: userId });
  photoCache.write(userId, photo);
}

export async function refreshLoans(userId: string): Promise<CallableResponse<"getLoans">> {
  const account = await callFunction("getLoans", {});
  loansCache.write(userId, account);
  return account;
}
