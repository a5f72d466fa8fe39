import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` after the screen's first frame. They must start outside the viewport. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  const isFirstFrameRendered = useDeferredValue(true, false);
  return isFirstFrameRendered && children;
}
