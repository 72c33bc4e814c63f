import { createInterface } from "node:readline";
import { execa } from "execa";

const RETAINED_LINE_COUNT = 30;
const STOP_TIMEOUT_MS = 20_000;

interface ProcessOptions {
  directory: string;
  environment: Record<string, string | undefined>;
  /** The output line that tells that the process is ready. */
  readyPattern: RegExp;
  /** Receives the output that follows that line. */
  onLine?: (line: string) => void;
}

export interface RunningProcess {
  /** Rejects with the last output if the process exits first. */
  ready: Promise<void>;
  /** Resolves with a description of the exit. */
  exited: Promise<string>;
  stop(): Promise<void>;
}

export function startProcess(
  command: string,
  args: string[],
  options: ProcessOptions
): RunningProcess {
  const child = execa(command, args, {
    cwd: options.directory,
    env: options.environment,
    preferLocal: true,
    stdin: "ignore",
    all: true,
    buffer: false,
    reject: false,
    forceKillAfterDelay: STOP_TIMEOUT_MS,
  });

  let recentLines: string[] = [];
  const exited = child.then((result) =>
    [
      `${command} exited (${result.exitCode ?? result.signal ?? result.code}).`,
      ...recentLines,
    ].join("\n")
  );
  const ready = new Promise<void>((resolve, reject) => {
    let isReady = false;
    createInterface({ input: child.all }).on("line", (line) => {
      recentLines = [...recentLines, line].slice(-RETAINED_LINE_COUNT);
      if (isReady) options.onLine?.(line);
      isReady ||= options.readyPattern.test(line);
      if (isReady) resolve();
    });
    void exited.then((description) => reject(new Error(description)));
  });

  return {
    ready,
    exited,
    async stop() {
      // Ctrl-C has already sent SIGINT, and a second one makes the Firebase CLI leave Java running.
      child.kill("SIGTERM");
      await exited;
    },
  };
}
