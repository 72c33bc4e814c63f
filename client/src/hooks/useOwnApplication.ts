import type { Application } from "@lamplight/contracts";
import { useState } from "react";
import { loadOwnApplication, withdrawApplication } from "@/src/services/applications";
import { clearAuthUser } from "@/src/services/auth";
import { showToast } from "@/src/stores/toast-store";
import { useRead } from "./useRead";

/** `application` is null when this phone has none, and undefined until that is known. */
export function useOwnApplication() {
  const { data: application, mutate, ...read } = useRead(["ownApplication"], loadOwnApplication);
  const [previousApplication, setPreviousApplication] = useState<Application | null>();

  function setApplication(currentApplication: Application | null) {
    setPreviousApplication(application);
    void mutate(currentApplication, { revalidate: false });
  }

  async function withdraw() {
    await withdrawApplication();
    setApplication(null);
    showToast("Application withdrawn");
  }

  async function applyAgain() {
    await clearAuthUser();
    setApplication(null);
  }

  return { ...read, application, previousApplication, setApplication, withdraw, applyAgain };
}
