import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import { pipeline, Transform } from "node:stream";

/** Proxies a PostgreSQL URL on loopback, so that a test can simulate an outage. */
export async function startTcpProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let isAvailable = true;
  let isSilent = false;
  const server = createServer({ noDelay: true }, (socket) => {
    if (!isAvailable) return socket.resetAndDestroy();
    sockets.add(socket);
    const filter = new Transform({
      transform: (chunk, _encoding, callback) => callback(null, isSilent ? undefined : chunk),
    });
    pipeline(socket, filter, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function setAvailability(value: boolean) {
    isAvailable = value;
    if (!isAvailable) for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.href,
    setAvailability,
    /** While `value` is true, connections stay open and their input is dropped. */
    setSilence(value: boolean) {
      isSilent = value;
    },
    [Symbol.dispose]() {
      setAvailability(false);
      server.close();
    },
  };
}
