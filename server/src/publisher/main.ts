import { createInterface } from 'node:readline/promises';

import { runPublisher } from './program';
import { InputError } from './report';
import { type AdminClient, createAdminClient } from '../admin/client';

function createClient(): AdminClient {
  const serverUrl = process.env.SERVER_URL;
  const token = process.env.PUBLISHER_TOKEN;
  if (!serverUrl || !/^https?:\/\//i.test(serverUrl)) {
    throw new InputError("set SERVER_URL to the server's address, such as https://example.com.");
  }
  if (!token) throw new InputError("set PUBLISHER_TOKEN to the server's publisher token.");
  return createAdminClient({ serverUrl, token });
}

async function askConfirmation(question: string): Promise<boolean> {
  const lines = createInterface({ input: process.stdin });
  process.stderr.write(`${question} [y/N] `);
  const { value: answer, done } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (done) process.stderr.write('\nNo answer. In a script, add --yes.\n');
  return !done && /^y(es)?$/i.test(answer.trim());
}

/** Rewrites one line in a terminal. A log gets only the final count. */
function showProgress(label: string, doneCount: number, totalCount: number): void {
  const line = `${label}: ${doneCount} of ${totalCount}`;
  if (process.stderr.isTTY) process.stderr.write(`${line}\r`);
  if (doneCount === totalCount) console.error(line);
}

void runPublisher(process.argv.slice(2), {
  printResult: (line) => console.log(line),
  printStatus: (line) => console.error(line),
  showProgress,
  askConfirmation,
  createClient,
}).then((exitCode) => {
  process.exitCode = exitCode;
});
