import { createServer, type Socket } from "node:net";
import { createInterface } from "node:readline";

import type { FaultInjector } from "../../network/faults";
import type { ReceivedRequest, RequestLog } from "../../network/request-log";
import type { KohaDatabase } from "../database/database";
import { SIP2_COMMANDS, type Sip2Session } from "./commands";
import { appendChecksum, hasWrongChecksum, RESEND_REQUEST } from "./format";

interface Sip2Dependencies {
  database: KohaDatabase;
  faults: FaultInjector;
  requests: RequestLog;
}

/** Returns the framed reply, or null to close the connection. */
function executeMessage(session: Sip2Session, message: string): string | null {
  if (hasWrongChecksum(message)) return RESEND_REQUEST;
  const command = SIP2_COMMANDS[message.slice(0, 2)];
  if (!command || (command.requiresLogin && !session.isLoggedIn)) return null;
  const reply = command.execute(session, message);
  return reply && appendChecksum(reply, message) + session.database.settings.sip2.terminator;
}

export function createSip2Server({ database, faults, requests }: Sip2Dependencies) {
  const idleSockets = new Set<Socket>();

  /** Resolves once the message is answered or the connection has closed. */
  function answerMessage(socket: Socket, session: Sip2Session, message: string): Promise<void> {
    const name = `SIP2 ${SIP2_COMMANDS[message.slice(0, 2)]?.name ?? "unknown"}`;
    const request: ReceivedRequest = { protocol: "sip2", name, query: {}, body: message };
    requests.recordStart(request);
    return new Promise<void>((resolve, reject) => {
      const handleClose = () => resolve();
      socket.once("close", handleClose);
      faults
        .runExchange(request, {
          execute: () => executeMessage(session, message),
          sendReply(reply) {
            if (reply === null) socket.destroy();
            else socket.write(reply);
            socket.off("close", handleClose);
            resolve();
          },
          sendFailure: () => socket.destroy(),
          disconnect: () => socket.destroy(),
        })
        .catch(reject);
    }).finally(() => requests.recordEnd());
  }

  /** Answers the connection's messages one at a time. Any CR ends a message. */
  async function serveConnection(socket: Socket): Promise<void> {
    const session: Sip2Session = { database, isLoggedIn: false };
    const markIdle = () => {
      const { idleTimeoutMs, loginTimeoutMs } = database.settings.sip2;
      socket.setTimeout(session.isLoggedIn ? idleTimeoutMs : loginTimeoutMs);
      idleSockets.add(socket);
    };

    markIdle();
    for await (const message of createInterface({ input: socket, crlfDelay: Infinity })) {
      idleSockets.delete(socket);
      socket.setTimeout(0);
      await answerMessage(socket, session, message);
      if (socket.destroyed) return;
      markIdle();
    }
  }

  const server = createServer({ noDelay: true }, (socket) => {
    const destroySocket = () => socket.destroy();
    socket.on("timeout", destroySocket).on("error", destroySocket);
    socket.on("close", () => idleSockets.delete(socket));
    serveConnection(socket).catch(destroySocket);
  });

  return { server, closeIdleConnections: () => idleSockets.forEach((socket) => socket.destroy()) };
}
