import { once } from "node:events";
import type { AddressInfo, Server, Socket } from "node:net";

export const LOOPBACK_HOST = "127.0.0.1";

export interface Listener {
  port: number;
  /** Stops listening and destroys open connections, hanging ones included. */
  close(): Promise<void>;
}

/** Listens on a loopback `port`; 0 picks a free one. Rejects with EADDRINUSE when it is taken. */
export async function listenOnLoopback(server: Server, port = 0): Promise<Listener> {
  const sockets = new Set<Socket>();
  server.on("connection", (socket) => {
    sockets.add(socket);
    socket.on("close", () => sockets.delete(socket));
  });
  await once(server.listen(port, LOOPBACK_HOST), "listening");

  return {
    port: (server.address() as AddressInfo).port,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        sockets.forEach((socket) => socket.destroy());
      }),
  };
}
