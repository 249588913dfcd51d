import { useDeferredValue, type ReactNode } from 'react';

/** Renders content that starts off screen after the first paint, in an interruptible render. */
export function DeferredContent({ children }: { children: ReactNode }) {
  const isFirstPaintDone = useDeferredValue(true, false);
  return isFirstPaintDone && children;
}
