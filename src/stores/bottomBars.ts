import { create } from 'zustand';

/** The combined height of the focused screen's footer, tab bar and bottom safe area. */
export const useBottomBarsStore = create<{ height: number }>(() => ({ height: 0 }));
