import { useState } from "react";
import { callFunction } from "@/src/services/call-function";
import { showToast } from "@/src/stores/toast-store";
import { useAction } from "./useAction";

interface PhotoRequest {
  card: string;
  photo: string;
}

/** Takes and saves a member's card photo. A photo that could not be saved is kept for Retry. */
export function useCardPhoto(onSaved: () => void) {
  // Fixed when the camera opens, because a pending scan can still change the member on screen.
  const [captureCard, setCaptureCard] = useState<string | null>(null);
  const [lastRequest, setLastRequest] = useState<PhotoRequest | null>(null);
  const { run, reset, isPending, error } = useAction(async (request: PhotoRequest) => {
    setLastRequest(request);
    await callFunction("setMemberPhoto", request);
    showToast("Photo saved");
    onSaved();
  });

  return {
    isCapturing: captureCard !== null,
    isSaving: isPending,
    errorMessage: error && `The photo for ${lastRequest?.card} was not saved. ${error.message}`,
    startCapture: setCaptureCard,
    cancelCapture: () => setCaptureCard(null),
    savePhoto(photo: string): void {
      if (captureCard) void run({ card: captureCard, photo });
      setCaptureCard(null);
    },
    retrySave(): void {
      if (lastRequest) void run(lastRequest);
    },
    dismissError: reset,
  };
}
