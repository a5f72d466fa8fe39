import axios from 'axios';
import type { ZodType } from 'zod';

export const REQUEST_TIMEOUT_MS = 20_000;

/** Resolves a path or a media URL against the server's address. */
export function resolveUrl(serverUrl: string, url: string): string {
  return url.startsWith('/') ? serverUrl + url : url;
}

/** Validates the body, because axios passes a captive portal's HTML through as a string. */
export async function getJson<Body>(
  url: string,
  schema: ZodType<Body>,
  signal?: AbortSignal,
): Promise<Body> {
  const response = await axios.get<unknown>(url, { timeout: REQUEST_TIMEOUT_MS, signal });
  return schema.parse(response.data);
}
