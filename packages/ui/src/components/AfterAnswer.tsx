import { useDeferredValue, type ReactNode } from 'react';

/** Draws its content straight after a screen's first paint, so that the tap is answered sooner. */
export function AfterAnswer({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
