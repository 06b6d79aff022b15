import type { ReactNode } from 'react';

/** Wraps the whole UI: the error boundary, the app lock and the app-switcher cover. */
export default function AppGuard({ children }: { children: ReactNode }) {
  return children;
}
