import { createFakeServices, type FakeServices } from '../fakes';
import { createBrowserDatabaseService } from './database';
import { createBrowserFileService } from './files';
import type { PreviewSettings } from './globals';
import { persistNotificationPermission } from './notificationPermission';
import { connectPushGateway } from './pushGateway';
import { addBrowserSharing } from './sharing';

function getSettings(): PreviewSettings {
  if (globalThis.sirebookSettings) return globalThis.sirebookSettings;
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL is not set; run `npm run dev`');
  return { serverUrl, pushGatewayUrl: process.env.EXPO_PUBLIC_PUSH_GATEWAY_URL };
}

/** Connects the fakes to what a browser offers: storage, downloads and the online state. */
export function createPreviewServices(): FakeServices {
  const { serverUrl, pushGatewayUrl } = getSettings();
  const fakes = createFakeServices({
    serverUrl,
    database: createBrowserDatabaseService(),
    files: createBrowserFileService(),
  });

  function updateNetworkState(): void {
    fakes.network.setState(navigator.onLine ? 'unmetered' : 'offline');
  }
  window.addEventListener('online', updateNetworkState);
  window.addEventListener('offline', updateNetworkState);
  updateNetworkState();

  persistNotificationPermission(fakes);
  if (pushGatewayUrl) connectPushGateway(fakes.push, pushGatewayUrl);
  return { ...fakes, sharing: addBrowserSharing(fakes.sharing) };
}
