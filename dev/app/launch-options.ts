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
      projectId: "demo-lamplight",
      functionsPort: 5001,
      authPort: 9099,
      firestorePort: 8080,
    }
  );
}
