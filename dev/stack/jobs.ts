import { setTimeout as sleep } from "node:timers/promises";
import { jobs } from "@lamplight/server/routes/index";
import type { Services } from "@lamplight/server/services";

const JOB_INTERVAL_MS = 5 * 60_000;

export async function runJobs(services: Services): Promise<void> {
  for (const job of jobs) {
    await job.run(services).catch((error) => console.error(`Job ${job.name} failed: ${error}`));
  }
}

/** The Functions emulator ignores schedules, so this process runs the scheduled jobs. */
export async function repeatJobs(services: Services): Promise<never> {
  for (;;) {
    await runJobs(services);
    await sleep(JOB_INTERVAL_MS);
  }
}
