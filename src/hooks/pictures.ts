import { resolveUrl } from '@/src/api/client';
import { useServices } from '@/src/services';

/** Returns the address from which to display a picture URL sent by the server. */
export function usePictureUri(url: string | null | undefined): string | undefined {
  const { serverUrl } = useServices();
  return url ? resolveUrl(serverUrl, url) : undefined;
}
