import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` after the screen's first frame, so the top of a long screen appears sooner. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  const isFirstFrameRendered = useDeferredValue(true, false);
  return isFirstFrameRendered && children;
}
