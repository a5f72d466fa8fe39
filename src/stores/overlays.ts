import { create } from 'zustand';

/** `overlayIds` lists the open sheets and dialogs from the bottom one to the top one. */
export const useOverlayStore = create<{ overlayIds: string[] }>(() => ({ overlayIds: [] }));

/** Puts `overlayId` on top, and returns the function that removes it. */
export function registerOverlay(overlayId: string): () => void {
  useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
  return () =>
    useOverlayStore.setState(({ overlayIds }) => ({
      overlayIds: overlayIds.filter((id) => id !== overlayId),
    }));
}
