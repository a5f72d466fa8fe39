import { groupBy } from './groupBy';

/** An input or usage fault that stops a command. Its message is written for the operator. */
export class InputError extends Error {}

export interface Problem {
  /** File, row and column, as far as they are known. */
  location: string;
  message: string;
  /** Problems with one key are printed together and truncated, such as a whole wrong column. */
  groupKey?: string;
}

/** Errors prevent publishing. Warnings name input that was left out or adjusted. */
export interface Report {
  errors: Problem[];
  warnings: Problem[];
}

const MAX_PRINTED_PER_GROUP = 10;

export function createReport(): Report {
  return { errors: [], warnings: [] };
}

export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

function formatProblems(label: string, problems: Problem[]): string[] {
  const groups = groupBy(problems, (problem) => problem.groupKey ?? problem);
  return [...groups.values()].flatMap((group) => {
    const lines = group
      .slice(0, MAX_PRINTED_PER_GROUP)
      .map(({ location, message }) => `${label}: ${location}: ${message}`);
    const omittedCount = group.length - lines.length;
    return omittedCount > 0 ? [...lines, `  ...and ${omittedCount} more like these.`] : lines;
  });
}

export function formatReport({ errors, warnings }: Report): string[] {
  return [...formatProblems('Warning', warnings), ...formatProblems('Error', errors)];
}
