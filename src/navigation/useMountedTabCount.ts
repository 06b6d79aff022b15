import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';

const MOUNT_INTERVAL_MS = 750;

/**
 * How many tabs to mount before their first tap. It starts at 1, so that a launch renders only
 * Today, and grows to `tabCount` while no screen covers the tabs.
 */
export function useMountedTabCount(tabCount: number): number {
  const isFocused = useIsFocused();
  const [mountedCount, setMountedCount] = useState(1);
  useEffect(() => {
    if (!isFocused || mountedCount === tabCount) {
      return;
    }
    const timeout = setTimeout(
      () => startTransition(() => setMountedCount(mountedCount + 1)),
      MOUNT_INTERVAL_MS,
    );
    return () => clearTimeout(timeout);
  }, [isFocused, mountedCount, tabCount]);
  return mountedCount;
}
