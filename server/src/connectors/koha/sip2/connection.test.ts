import { once } from "node:events";
import { createServer, type AddressInfo, type Socket } from "node:net";
import { describe, expect, it, onTestFinished } from "vitest";
import { LibraryTimeoutError } from "../../library-system/errors";
import { openSip2Connection } from "./connection";

const TIMEOUT_MS = 10_000;
const TLS_HANDSHAKE_RECORD_TYPE = 0x16;

async function connectToServer(scheme: string, onData: (socket: Socket, chunk: Buffer) => void) {
  const server = createServer((socket) => {
    socket.unref().on("data", (chunk) => onData(socket, chunk));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  const connection = openSip2Connection(new URL(`${scheme}://127.0.0.1:${port}`));
  onTestFinished(() => {
    connection.close();
    server.close();
  });
  return connection;
}

describe("openSip2Connection", () => {
  it("does not keep the process alive between exchanges", async () => {
    const connection = await connectToServer("tcp", (socket) => socket.write("941\r"));

    await connection.exchange("9300", TIMEOUT_MS);

    expect(process.getActiveResourcesInfo()).not.toContain("TCPSocketWrap");
  });

  it("cannot be used after a timeout", async () => {
    const connection = await connectToServer("tcp", () => undefined);

    await expect(connection.exchange("9300", 50)).rejects.toThrow(LibraryTimeoutError);
    await expect(connection.exchange("9300", TIMEOUT_MS)).rejects.toThrow("connection failed");
  });

  it("fails when the server closes without a reply", async () => {
    const connection = await connectToServer("tcp", (socket) => socket.end());

    await expect(connection.exchange("9300", TIMEOUT_MS)).rejects.toThrow("closed by the server");
  });

  it("sends a TLS handshake and no plain text to a tls:// address", async () => {
    const chunks: Buffer[] = [];
    const connection = await connectToServer("tls", (socket, chunk) => {
      chunks.push(chunk);
      socket.end();
    });

    await expect(connection.exchange("9300COsecret|", TIMEOUT_MS)).rejects.toThrow("failed");

    const receivedBytes = Buffer.concat(chunks);
    expect(receivedBytes[0]).toBe(TLS_HANDSHAKE_RECORD_TYPE);
    expect(receivedBytes.includes("secret")).toBe(false);
  });
});
