import type { CallableName, CallableRequest } from "@lamplight/contracts";
import { callFunction } from "@/src/services/call-function";
import { useRead, type ReadOptions } from "./useRead";

/** `useRead` for a callable that changes nothing. A null `request` skips the call. */
export function useCallable<Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name> | null,
  options?: ReadOptions
) {
  return useRead(
    request === null ? null : [name, request],
    async () => (request === null ? undefined : callFunction(name, request)),
    options
  );
}
