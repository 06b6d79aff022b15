import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a background render, for content that starts outside the viewport. */
export default function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
