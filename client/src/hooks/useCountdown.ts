import { useClock } from "./useClock";

/** The whole seconds left until the ISO timestamp `endsAt`. 0 when it is past or undefined. */
export function useCountdown(endsAt: string | undefined): number {
  return useClock((now) => {
    if (!endsAt) return 0;
    return Math.max(0, Math.ceil((Date.parse(endsAt) - now.getTime()) / 1000));
  }, 1000);
}
