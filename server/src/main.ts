import closeWithGrace from 'close-with-grace';

import { parseConfig } from './config';
import { startServer } from './server';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function runServer(): Promise<void> {
  const { logger, stop } = await startServer(parseConfig(process.env));
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err) logger.error({ err }, 'Shutting down after an uncaught error');
    else logger.info({ signal }, 'Shutting down');
    await stop();
  });
}

runServer().catch((error: Error) => {
  console.error(`Cannot start the server. ${error.message}`);
  process.exitCode = 1;
});
