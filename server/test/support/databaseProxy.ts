import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** A TCP proxy that interrupts PostgreSQL for its own clients only, because the tests do not own the cluster. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let disconnectTrigger: string | undefined;

  const proxy = createServer((client) => {
    const upstream = connect(target);
    const disconnect = () => [client, upstream].forEach((socket) => socket.destroy());
    sockets.add(client);
    for (const socket of [client, upstream]) socket.on('error', disconnect).on('close', disconnect);
    client.on('data', (data) =>
      disconnectTrigger && data.includes(disconnectTrigger) ? disconnect() : upstream.write(data),
    );
    upstream.pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address() as AddressInfo;
  url.host = `127.0.0.1:${port}`;

  function stop() {
    proxy.close();
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(stop);

  return {
    url: url.href,
    stop,
    start: () => once(proxy.listen(port, '127.0.0.1'), 'listening'),
    /** Closes each connection that sends `text`, until called with `undefined`. */
    setDisconnectTrigger: (text: string | undefined) => void (disconnectTrigger = text),
  };
}
