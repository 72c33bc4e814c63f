import net from "node:net";
import tls from "node:tls";
import { getUrlHost } from "../../../config/service-url";
import { LibraryTimeoutError, LibraryUnavailableError } from "../../library-system/errors";
import { createMessageReader } from "./messages";

// Koha dedicates a process to each connection, so an unused one is closed.
const IDLE_TIMEOUT_MS = 5 * 60_000;

export interface Sip2Connection {
  /** Sends one request and returns its reply. SIP2 allows one request at a time. */
  exchange(request: string, timeoutMs: number): Promise<string>;
  isOpen(): boolean;
  close(): void;
}

function openSocket(url: URL): net.Socket {
  const host = getUrlHost(url);
  const port = Number(url.port);
  if (url.protocol === "tcp:") return net.connect({ host, port });
  return tls.connect({ host, port, servername: net.isIP(host) ? undefined : host });
}

/** The socket never keeps the process alive. The timer of a pending exchange does. */
export function openSip2Connection(url: URL): Sip2Connection {
  const socket = openSocket(url).setNoDelay().unref();
  const readMessages = createMessageReader();
  let pendingReply: { resolve(reply: string): void; reject(error: Error): void } | undefined;
  let closeReason = "closed by the server";

  const createClosedError = () =>
    new LibraryUnavailableError(`SIP2 connection failed: ${closeReason}.`);

  socket.setTimeout(IDLE_TIMEOUT_MS, () => socket.destroy());
  socket.on("error", (error: NodeJS.ErrnoException) => (closeReason = error.code ?? error.name));
  socket.on("close", () => pendingReply?.reject(createClosedError()));
  socket.on("data", (chunk) => {
    for (const message of readMessages(chunk)) pendingReply?.resolve(message);
  });

  return {
    async exchange(request, timeoutMs) {
      if (socket.destroyed) throw createClosedError();

      const timer = setTimeout(() => {
        pendingReply?.reject(new LibraryTimeoutError(`SIP2 reply exceeded ${timeoutMs} ms.`));
        // A late reply must not be read as the reply to the next request.
        socket.destroy();
      }, timeoutMs);
      try {
        return await new Promise<string>((resolve, reject) => {
          pendingReply = { resolve, reject };
          socket.write(`${request}\r`);
        });
      } finally {
        clearTimeout(timer);
        pendingReply = undefined;
      }
    },
    isOpen: () => socket.readyState === "open",
    close: () => void socket.destroy(),
  };
}
