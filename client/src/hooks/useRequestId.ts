import { useRef } from "react";
import { createRequestId } from "@/src/utils/request-id";

/** Returns a function that keeps a form's requestId for a retry, and replaces it after an edit. */
export function useRequestId() {
  const lastRequest = useRef<{ serializedValues: string; requestId: string }>(null);

  return function getRequestId(values: object): string {
    const serializedValues = JSON.stringify(values);
    if (lastRequest.current?.serializedValues !== serializedValues) {
      lastRequest.current = { serializedValues, requestId: createRequestId() };
    }
    return lastRequest.current.requestId;
  };
}
