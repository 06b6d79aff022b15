import type { ReactNode } from 'react';
import { useIsAfterFirstFrame } from '../hooks/useIsAfterFirstFrame';

/** Mounts `children` after the first frame, for content that starts outside the viewport. */
export default function Deferred({ children }: { children: ReactNode }) {
  return useIsAfterFirstFrame() ? children : null;
}
