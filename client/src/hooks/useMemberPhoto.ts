import { callFunction } from "@/src/services/call-function";
import { toJpegUri } from "@/src/utils/photo-uri";
import { useRead } from "./useRead";

/** Any member's photo, for staff screens. It stays in memory. Lists show initials instead. */
export function useMemberPhoto(
  member: { memberId: string; photoVersion: string | null } | undefined
) {
  const { data } = useRead(
    member?.photoVersion ? ["member-photo", member.memberId, member.photoVersion] : null,
    async () => member && callFunction("getMemberPhoto", { memberId: member.memberId }),
    { revalidateOnFocus: false }
  );
  return data?.photo ? toJpegUri(data.photo.jpeg) : undefined;
}
