import type { FastifyInstance } from 'fastify';
import type { Socket } from 'node:net';

/** Lets `app.close` wait for requests in progress but not for connections that carry none. */
export function closeUnusedConnectionsOnShutdown(app: FastifyInstance): void {
  // Node does not count a connection as idle until it has sent a request.
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  app.addHook('preClose', async () => {
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  });

  // `close` ends only the keep-alive connections that are idle at that moment.
  app.addHook('onResponse', async () => {
    if (!app.server.listening) app.server.closeIdleConnections();
  });
}
