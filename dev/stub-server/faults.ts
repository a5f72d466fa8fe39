import type { ServerResponse } from 'node:http';
// Unlike the global function, this timer keeps running under Jest's fake timers.
import { setTimeout } from 'node:timers';
import { z } from 'zod';

export const stubFaultSchema = z.discriminatedUnion('type', [
  // Sends the normal response after `delayMs`.
  z.object({ type: z.literal('delay'), delayMs: z.number() }),
  // Sends the first `byteOffset` bytes, or not even headers, and keeps the connection open.
  z.object({ type: z.literal('stall'), byteOffset: z.number().optional() }),
  // Responds with `status`, 503 by default.
  z.object({ type: z.literal('refuse'), status: z.number().optional() }),
  // Sends the first `byteOffset` bytes and closes the connection.
  z.object({ type: z.literal('cut-off'), byteOffset: z.number() }),
  // Responds with a sign-in page and status 200.
  z.object({ type: z.literal('captive-portal') }),
]);
export type StubFault = z.infer<typeof stubFaultSchema>;

export interface StubResponse {
  status: number;
  body: string;
  contentType?: string;
}

const CAPTIVE_PORTAL_RESPONSE: StubResponse = {
  status: 200,
  contentType: 'text/html',
  body: '<!doctype html><title>Wi-Fi</title><h1>Sign in to continue</h1>',
};

function writeHeaders(response: ServerResponse, { status, body, contentType }: StubResponse): void {
  response.writeHead(status, {
    'content-type': contentType ?? 'application/json',
    'content-length': Buffer.byteLength(body),
    'cache-control': 'no-store',
    connection: 'close',
  });
}

function sendComplete(response: ServerResponse, stubResponse: StubResponse): void {
  writeHeaders(response, stubResponse);
  response.end(stubResponse.body);
}

function sendPrefix(response: ServerResponse, stubResponse: StubResponse, byteCount: number): void {
  writeHeaders(response, stubResponse);
  response.flushHeaders();
  response.socket?.write(Buffer.from(stubResponse.body).subarray(0, byteCount));
}

export function sendResponse(
  response: ServerResponse,
  stubResponse: StubResponse,
  fault: StubFault | undefined,
): void {
  switch (fault?.type) {
    case undefined:
      sendComplete(response, stubResponse);
      break;
    case 'delay':
      setTimeout(() => sendComplete(response, stubResponse), fault.delayMs).unref();
      break;
    case 'stall':
      if (fault.byteOffset !== undefined) sendPrefix(response, stubResponse, fault.byteOffset);
      break;
    case 'refuse':
      sendComplete(response, { status: fault.status ?? 503, body: '{"message":"Refused"}' });
      break;
    case 'cut-off':
      sendPrefix(response, stubResponse, fault.byteOffset);
      response.socket?.end();
      break;
    case 'captive-portal':
      sendComplete(response, CAPTIVE_PORTAL_RESPONSE);
      break;
  }
}
