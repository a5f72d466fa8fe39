import { create } from 'zustand';

import type { PictureProgress } from '@/src/sync/syncPictures';

interface PictureSync {
  controller: AbortController;
  progress: PictureProgress | null;
}

/** The running picture download, which outlives the screen that started it. */
export const usePictureSyncStore = create<{ sync: PictureSync | null }>(() => ({ sync: null }));
