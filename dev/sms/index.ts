import { createServer } from "node:http";

import express from "express";
import { z } from "zod";

import { FaultInjector } from "../network/faults";
import { listenOnLoopback, LOOPBACK_HOST } from "../network/listen";

const smsMessageSchema = z.object({ to: z.string().min(1), message: z.string().min(1) });

export type SmsMessage = z.infer<typeof smsMessageSchema>;

export interface SmsOutboxOptions {
  port?: number;
  onMessage?: (message: SmsMessage) => void;
}

export type SmsOutbox = Awaited<ReturnType<typeof startSmsOutbox>>;

/** An HTTP SMS gateway that keeps messages. It reads a query string, a form or JSON. */
export async function startSmsOutbox({ port, onMessage }: SmsOutboxOptions = {}) {
  const messages: SmsMessage[] = [];
  const faults = new FaultInjector();

  /** Returns the HTTP status of the reply. */
  function acceptMessage(fields: unknown): number {
    const { data: message } = smsMessageSchema.safeParse(fields);
    if (!message) return 400;
    messages.push(message);
    onMessage?.(message);
    return 200;
  }

  const app = express().use(express.json(), express.urlencoded());
  app.all("/send", (request, response) => {
    const fields: unknown = { ...request.query, ...request.body };
    return faults.runExchange(
      { protocol: "http", name: `${request.method} /send`, query: {}, body: fields },
      {
        execute: () => acceptMessage(fields),
        sendReply: (status) => response.sendStatus(status),
        sendFailure: (status) => response.sendStatus(status),
        disconnect: () => response.destroy(),
      }
    );
  });
  const listener = await listenOnLoopback(createServer(app), port);

  return {
    environment: {
      SMS_URL: `http://${LOOPBACK_HOST}:${listener.port}/send`,
      SMS_METHOD: "POST",
      SMS_FIELDS: JSON.stringify({ to: "{mobile}", message: "{message}" }),
    },
    messages,
    faults,
    close: listener.close,
  };
}
