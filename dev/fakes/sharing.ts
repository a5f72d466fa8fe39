import type { SharingService } from '@/src/services/sharing';

import { createFailureInjector, type FailureControls } from './failures';

type SharedText = Parameters<SharingService['shareText']>[0];
type SharedFile = Parameters<SharingService['shareFile']>[0];

export interface FakeSharing extends SharingService, FailureControls<keyof SharingService> {
  getSharedTexts(): SharedText[];
  getSharedFiles(): SharedFile[];
}

export function createFakeSharing(): FakeSharing {
  const { failNext, throwIfFailing } = createFailureInjector<keyof SharingService>();
  const sharedTexts: SharedText[] = [];
  const sharedFiles: SharedFile[] = [];
  return {
    async shareText(content) {
      throwIfFailing('shareText');
      sharedTexts.push(content);
    },
    async shareFile(file) {
      throwIfFailing('shareFile');
      sharedFiles.push(file);
    },
    failNext,
    getSharedTexts: () => sharedTexts,
    getSharedFiles: () => sharedFiles,
  };
}
