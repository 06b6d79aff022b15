import { startTransition, useEffect, useState } from 'react';

/** False when the caller mounts, and true in a background render after its first frame. */
export function useIsAfterFirstFrame(): boolean {
  const [isAfterFirstFrame, setIsAfterFirstFrame] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() =>
      startTransition(() => setIsAfterFirstFrame(true)),
    );
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isAfterFirstFrame;
}
