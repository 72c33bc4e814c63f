import { toJpegUri } from "@/src/utils/photo-uri";
import { useCallable } from "./useCallable";

/** Any member's photo, for staff screens. It stays in memory. Lists show initials instead. */
export function useMemberPhoto(
  member: { memberId: string; photoVersion: string | null } | undefined
) {
  // photoVersion is part of the cache key, so a replaced photo is downloaded again.
  const request = member?.photoVersion
    ? { memberId: member.memberId, photoVersion: member.photoVersion }
    : null;
  const { data } = useCallable("getMemberPhoto", request, { revalidateOnFocus: false });
  return data?.photo ? toJpegUri(data.photo.jpeg) : undefined;
}
