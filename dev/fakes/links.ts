import type { LinkService } from '@/src/services/sharing';

import { createFailureInjector, type FailureControls } from './failures';

export interface FakeLinks extends LinkService, FailureControls<'openUrl'> {
  getOpenedUrls(): string[];
  getSettingsOpenCount(): number;
}

export function createFakeLinks(): FakeLinks {
  const { failNext, throwIfFailing } = createFailureInjector<'openUrl'>();
  const openedUrls: string[] = [];
  let settingsOpenCount = 0;
  return {
    async openUrl(url) {
      throwIfFailing('openUrl');
      openedUrls.push(url);
    },
    async openSystemSettings() {
      settingsOpenCount += 1;
    },
    failNext,
    getOpenedUrls: () => openedUrls,
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
