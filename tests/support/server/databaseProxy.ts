import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { addCleanup } from './testServer';

/** A TCP proxy in front of PostgreSQL. Stopping it looks like a crash to its clients. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  const proxy = createServer((socket) => {
    const upstream = connect(Number(target.port || 5432), target.hostname);
    sockets.add(socket);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address();

  async function stop() {
    const closing = new Promise((resolve) => proxy.close(resolve));
    for (const socket of sockets) socket.destroy();
    await closing;
  }
  addCleanup(stop);

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;
  return { url: url.href, stop, restart: () => once(proxy.listen(port, '127.0.0.1'), 'listening') };
}
