import { formatMoney, toLibraryDate } from "@lamplight/contracts";
import { useMemo } from "react";
import { formatDate, formatDateTime, formatTime } from "@/src/utils/dates";
import { useLibraryProfile } from "./useSession";

/** Formatting functions bound to the library's currency and time zone. */
export function useFormatters() {
  const { currency, timeZone } = useLibraryProfile();
  return useMemo(
    () => ({
      formatDate,
      toLibraryDate: (timestamp: string) => toLibraryDate(new Date(timestamp), timeZone),
      formatTime: (timestamp: string) => formatTime(timestamp, timeZone),
      formatDateTime: (timestamp: string) => formatDateTime(timestamp, timeZone),
      formatMoney: (minorAmount: number) => formatMoney(minorAmount, currency),
    }),
    [currency, timeZone]
  );
}
