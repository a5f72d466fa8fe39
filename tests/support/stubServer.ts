import { startStubServer } from '@/dev/stub-server';

const servers: Awaited<ReturnType<typeof startStubServer>>[] = [];

afterEach(() => Promise.all(servers.splice(0).map((server) => server.close())));

/** The server is closed after the test. */
export async function startTestStubServer(data: Parameters<typeof startStubServer>[0]) {
  const server = await startStubServer(data);
  servers.push(server);
  return server;
}
