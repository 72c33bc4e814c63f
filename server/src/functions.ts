import { FUNCTIONS_REGION } from "@lamplight/contracts";
import { onDocumentCreated } from "firebase-functions/firestore";
import { onCall } from "firebase-functions/https";
import type { GlobalOptions } from "firebase-functions/options";
import { onSchedule } from "firebase-functions/scheduler";
import { handleCall } from "./middleware/call.middleware";
import { jobs, routes, triggers } from "./routes";
import type { Services } from "./services";

interface FunctionDependencies {
  secrets: GlobalOptions["secrets"];
  /** Runs once per instance, on its first request: secrets cannot be read during a deploy. */
  createServices(): Services;
}

export function createCallables(getServices: () => Services, options: GlobalOptions = {}) {
  return Object.fromEntries(
    routes.map((route) => [
      route.name,
      onCall({ ...options, ...route.capacity }, (request) =>
        handleCall(route, request, getServices())
      ),
    ])
  );
}

/** Every Cloud Function of the server, by name. */
export function createFunctions({ secrets, createServices }: FunctionDependencies) {
  let services: Services | undefined;
  const getServices = () => (services ??= createServices());
  const options = { region: FUNCTIONS_REGION, secrets };

  const scheduledFunctions = jobs.map((job) => [
    job.name,
    onSchedule({ ...options, ...job.options }, () => job.run(getServices())),
  ]);
  const triggeredFunctions = triggers.map((trigger) => [
    trigger.name,
    onDocumentCreated(
      { ...options, ...trigger.capacity, document: `${trigger.collection}/{documentId}` as const },
      (event) => trigger.run(event.params.documentId, getServices())
    ),
  ]);

  return {
    ...createCallables(getServices, options),
    ...Object.fromEntries(scheduledFunctions),
    ...Object.fromEntries(triggeredFunctions),
  };
}
