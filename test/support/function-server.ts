import "./admin-environment";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { createCallables } from "@lamplight/server/functions";
import { triggers } from "@lamplight/server/routes/index";
import type { Services } from "@lamplight/server/services";
import express from "express";
import { LOOPBACK_HOST } from "../../dev/project";

// The request limit of a 2nd generation Cloud Function.
const MAX_REQUEST_SIZE = "32mb";

/**
 * Serves the real callables from this process, at the Functions emulator's paths. Like a deployed
 * instance, and unlike that emulator, it runs concurrent requests in one process.
 */
export async function startFunctionServer(getServices: () => Services, port = 0) {
  const app = express().use(express.json({ limit: MAX_REQUEST_SIZE }));
  for (const [name, callable] of Object.entries(createCallables(getServices))) {
    app.all(`/:projectId/:region/${name}`, callable as express.RequestHandler);
  }
  const server = app.listen(port, LOOPBACK_HOST);
  await once(server, "listening");
  // An idle socket that closes while a busy client reuses it would fail that client's request.
  server.keepAliveTimeout = 0;

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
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
