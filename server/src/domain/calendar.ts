import { toLibraryDate } from "@lamplight/contracts";
import type { Services } from "../services";

export type Calendar = Pick<Services, "clock" | "settings">;

export function getToday({ clock, settings }: Calendar): string {
  return toLibraryDate(clock.now(), settings.LIBRARY_TIME_ZONE);
}
