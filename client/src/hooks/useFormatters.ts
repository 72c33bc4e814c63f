import { formatMoney } from "@lamplight/contracts";
import { useMemo } from "react";
import { formatDateTime, formatTime, toLibraryDate } from "@/src/utils/dates";
import { useLibraryProfile } from "./useSession";

/** Formatting functions bound to the library's currency and time zone. */
export function useFormatters() {
  const { currency, utcOffsets } = useLibraryProfile();
  return useMemo(
    () => ({
      toLibraryDate: (timestamp: string) => toLibraryDate(timestamp, utcOffsets),
      formatTime: (timestamp: string) => formatTime(timestamp, utcOffsets),
      formatDateTime: (timestamp: string) => formatDateTime(timestamp, utcOffsets),
      formatMoney: (minorAmount: number) => formatMoney(minorAmount, currency),
    }),
    [currency, utcOffsets]
  );
}
