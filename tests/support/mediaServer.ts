import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

const FILE_BYTE_COUNT = 2_000;
const servers: Server[] = [];

afterEach(() =>
  servers.splice(0).forEach((server) => {
    server.close();
    server.closeAllConnections();
  }),
);

/**
 * Serves 2 KB for any file name, except that `missing*` gets a 404 and `stalled*` stops halfway.
 * Resolves to a function that returns a file's URL. The server is closed after the test.
 */
export async function startMediaServer() {
  const server = createServer(({ url = '' }, response) => {
    response.writeHead(url.startsWith('/missing') ? 404 : 200, {
      'content-length': FILE_BYTE_COUNT,
    });
    if (url.startsWith('/stalled')) response.write(Buffer.alloc(FILE_BYTE_COUNT / 2));
    else response.end(Buffer.alloc(FILE_BYTE_COUNT));
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return (fileName: string) => `http://127.0.0.1:${port}/${fileName}`;
}
