import { DEV_PORTS, DEV_PROJECT_ID } from "../project";

export interface LaunchOptions {
  projectId: string;
  functionsPort: number;
  authPort: number;
  firestorePort: number;
  /** Replaces the app with one of the launch benchmark's baselines. */
  baseline?: "emptyScreen" | "bareView";
}

declare global {
  /** Browser tests and benchmarks set this before the bundle runs. */
  var lamplightLaunchOptions: LaunchOptions | undefined;
}

export function getLaunchOptions(): LaunchOptions {
  return (
    globalThis.lamplightLaunchOptions ?? {
      projectId: DEV_PROJECT_ID,
      functionsPort: DEV_PORTS.functions,
      authPort: DEV_PORTS.auth,
      firestorePort: DEV_PORTS.firestore,
    }
  );
}
