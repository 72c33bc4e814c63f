/**
 * Returns a function that calls `run` for one input at a time. Of the inputs that arrive during a
 * call, only the latest is run next. Its promise resolves when no input is left.
 */
export function createLatestRunner<Input extends object>(run: (input: Input) => Promise<void>) {
  let nextInput: Input | null = null;
  let activeLoop: Promise<void> | null = null;

  async function runUntilIdle(): Promise<void> {
    try {
      while (nextInput) {
        const input = nextInput;
        nextInput = null;
        await run(input);
      }
    } finally {
      activeLoop = null;
    }
  }

  return (input: Input): Promise<void> => {
    nextInput = input;
    activeLoop ??= runUntilIdle();
    return activeLoop;
  };
}
