import { parseArgs } from 'node:util';
import { z } from 'zod';

import { startStubServer, STUB_PATHS } from '.';
import { stubFaultSchema } from './faults';
import { generateCatalog } from '../sample/catalog';
import { SAMPLE_REPS } from '../sample/reps';

const USAGE = `Usage: npm run stub-server -w dev -- [--port 3000] [--path ${STUB_PATHS.join('|')}]
  [--fault delay|stall|refuse|cut-off|captive-portal] [--delay-ms N] [--status N] [--byte-offset N]`;

async function runStubServer(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      port: { type: 'string', default: '3000' },
      path: { type: 'string', default: '*' },
      fault: { type: 'string' },
      'delay-ms': { type: 'string', default: '5000' },
      status: { type: 'string', default: '503' },
      'byte-offset': { type: 'string', default: '50' },
    },
  });
  const path = z.enum([...STUB_PATHS, '*']).parse(options.path);
  const fault = options.fault
    ? stubFaultSchema.parse({
        type: options.fault,
        delayMs: Number(options['delay-ms']),
        status: Number(options.status),
        byteOffset: Number(options['byte-offset']),
      })
    : null;

  const server = await startStubServer({
    port: Number(options.port),
    catalog: generateCatalog({ seed: 1, bullCount: 300 }),
    news: [
      {
        id: 'n1',
        lang: 'en',
        title: 'New sires',
        body: 'The spring lineup is in the catalog.',
        imageUrl: null,
        publishedAt: '2027-01-04T12:00:00Z',
      },
    ],
    reps: SAMPLE_REPS,
  });
  server.setFault(path, fault);
  console.log(`Stub catalog server at ${server.url}`);
}

runStubServer().catch((error: Error) => {
  console.error(
    `${error instanceof z.ZodError ? z.prettifyError(error) : error.message}\n${USAGE}`,
  );
  process.exitCode = 1;
});
