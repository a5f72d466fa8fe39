import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseError } from 'pg';
import { z, ZodError } from 'zod';

import { DatabaseUnavailableError } from '../db/database';

const MAX_REPORTED_ISSUE_COUNT = 5;
const RETRY_AFTER_SECONDS = 5;
// SQLSTATE class of data exceptions, such as a NUL character in a text value.
const DATA_EXCEPTION_CLASS = '22';

/** A client error whose message is sent in the response. */
export class HttpError extends Error {
  readonly statusCode: number;

  constructor(statusCode: number, message: string) {
    super(message);
    this.statusCode = statusCode;
  }
}

function formatIssues({ issues }: ZodError): string {
  return issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${z.core.toDotPath(issue.path) || 'body'}: ${issue.message}`)
    .join('; ');
}

function classifyError(error: FastifyError | Error): { statusCode: number; message: string } {
  if (error instanceof ZodError) return { statusCode: 400, message: formatIssues(error) };
  if (error instanceof DatabaseUnavailableError) {
    return { statusCode: 503, message: 'The database is unavailable; retry later' };
  }
  if (error instanceof DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS)) {
    return { statusCode: 400, message: `The request has an invalid value: ${error.message}` };
  }
  if ('statusCode' in error && error.statusCode && error.statusCode < 500) {
    return { statusCode: error.statusCode, message: error.message };
  }
  return { statusCode: 500, message: 'Internal server error' };
}

/** Sends every failure as `{message}`, and hides the details of server errors from the client. */
export function handleError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, message } = classifyError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  if (statusCode === 503) reply.header('retry-after', RETRY_AFTER_SECONDS);
  reply.code(statusCode).header('cache-control', 'no-store').send({ message });
}
