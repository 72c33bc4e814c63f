import "./admin-environment";
import { createServer } from "node:http";
import { createCallables } from "@lamplight/server/functions";
import { triggers } from "@lamplight/server/routes/index";
import type { Services } from "@lamplight/server/services";
import express from "express";
import { listenOnLoopback } from "../../dev/network/listen";

// The request limit of a 2nd generation Cloud Function.
const MAX_REQUEST_SIZE = "32mb";

/**
 * Serves the real callables from this process, at the Functions emulator's paths. Like a deployed
 * instance, and unlike that emulator, it runs concurrent requests in one process.
 */
export function startFunctionServer(getServices: () => Services, port = 0) {
  const app = express().use(express.json({ limit: MAX_REQUEST_SIZE }));
  for (const [name, callable] of Object.entries(createCallables(getServices))) {
    app.all(`/:projectId/:region/${name}`, callable as express.RequestHandler);
  }
  // An idle socket that closes while a busy client reuses it would fail that client's request.
  return listenOnLoopback(createServer({ keepAliveTimeout: 0 }, app), port);
}

/** Runs the Firestore triggers in this process. Returns a function that stops them. */
export function startTriggers(getServices: () => Services): () => void {
  const { firestore, logger } = getServices();
  const unsubscribers = triggers.map((trigger) =>
    firestore.collection(trigger.collection).onSnapshot((snapshot) => {
      for (const change of snapshot.docChanges().filter(({ type }) => type === "added")) {
        trigger
          .run(change.doc.id, getServices())
          .catch((error) => logger.error("Trigger failed.", { reason: String(error) }));
      }
    })
  );
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
