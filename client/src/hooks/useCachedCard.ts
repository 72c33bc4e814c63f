import { cardCache, photoCache } from "@/src/services/account";
import { toJpegUri } from "@/src/utils/photo-uri";
import { useMemberCache } from "./useMemberCache";

/** The signed-in member's card as stored on the device. Staff have none. */
export function useCachedCard() {
  const { value: member, savedAt } = useMemberCache(cardCache);
  const { value: photo } = useMemberCache(photoCache);
  return { member, savedAt, photoUri: photo ? toJpegUri(photo.jpeg) : undefined };
}
