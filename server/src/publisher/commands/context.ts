import type { AdminClient } from '../../admin/client';
import { createReport, formatCount, formatReport, InputError, type Report } from '../report';

/** What the commands need from the process, so that tests can supply their own. */
export interface CommandContext {
  /** Writes a line of the result to standard output. */
  printResult(line: string): void;
  /** Writes a line of the report to standard error. */
  printStatus(line: string): void;
  showProgress(label: string, doneCount: number, totalCount: number): void;
  askConfirmation(question: string): Promise<boolean>;
  createClient(): AdminClient;
}

/** Runs `readInput` and prints its report. Rejects when the report has errors. */
export async function readValidInput<Result>(
  context: CommandContext,
  readInput: (report: Report) => Promise<Result>,
): Promise<Result> {
  const report = createReport();
  const result = await readInput(report).finally(() => {
    for (const line of formatReport(report)) context.printStatus(line);
  });
  if (report.errors.length > 0) {
    throw new InputError(
      `found ${formatCount(report.errors.length, 'error')}. Nothing was published.`,
    );
  }
  return result;
}

export function describePush(isPushQueued: boolean): string {
  return isPushQueued
    ? 'Phones are being notified.'
    : 'No push was sent, because the server has no push gateway.';
}

/** Formats an ISO instant as `2027-01-10 22:54 UTC`. */
export function formatInstant(instant: string): string {
  return `${new Date(instant).toISOString().slice(0, 16).replace('T', ' ')} UTC`;
}
