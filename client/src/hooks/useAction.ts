import { useCallback, useRef, useState } from "react";
import { toAppError, type AppError } from "@/src/utils/app-error";

type ActionResult<Data> = { ok: true; data: Data } | { ok: false; error: AppError };

/**
 * Tracks a write. `run` never rejects and never retries. A call made while one is pending, such as
 * a double tap, gets the pending call's result.
 */
export function useAction<Arguments extends unknown[], Data>(
  action: (...args: Arguments) => Promise<Data>
) {
  const [isPending, setIsPending] = useState(false);
  const [result, setResult] = useState<ActionResult<Data>>();
  const pendingResult = useRef<Promise<ActionResult<Data>> | null>(null);

  async function execute(args: Arguments): Promise<ActionResult<Data>> {
    try {
      return { ok: true, data: await action(...args) };
    } catch (cause) {
      return { ok: false, error: toAppError(cause) };
    }
  }

  async function run(...args: Arguments): Promise<ActionResult<Data>> {
    if (pendingResult.current) return pendingResult.current;

    setIsPending(true);
    setResult(undefined);
    pendingResult.current = execute(args);
    const settledResult = await pendingResult.current;
    pendingResult.current = null;
    setResult(settledResult);
    setIsPending(false);
    return settledResult;
  }

  const reset = useCallback(() => setResult(undefined), []);

  return {
    run,
    reset,
    isPending,
    data: result?.ok ? result.data : undefined,
    error: result?.ok === false ? result.error : undefined,
  };
}
