import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useSyncExternalStore } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createEmitter } from '../utils/emitter';

// Two stacked buttons at the bottom of a sheet.
const SHEET_BUTTONS_HEIGHT = 140;

const focusedBarHeights = new Set<{ current: number }>();
let isSheetOpen = false;
const changes = createEmitter<void>();

function getBarsHeight(): number {
  return [...focusedBarHeights].reduce((sum, bar) => sum + bar.current, 0);
}

/** Returns the `onLayout` of a bottom bar, which toasts stay above while its screen is focused. */
export function useToastAvoidance(): (event: LayoutChangeEvent) => void {
  const height = useRef(0);
  useFocusEffect(
    useCallback(() => {
      focusedBarHeights.add(height);
      changes.emit();
      return () => {
        focusedBarHeights.delete(height);
        changes.emit();
      };
    }, []),
  );
  return ({ nativeEvent }) => {
    height.current = nativeEvent.layout.height;
    changes.emit();
  };
}

/** While `isOpen`, toasts stay above a sheet's buttons instead of the screen's bars. */
export function useSheetToastAvoidance(isOpen: boolean): void {
  useEffect(() => {
    isSheetOpen = isOpen;
    changes.emit();
  }, [isOpen]);
}

/** The height at the bottom of the window that a toast must not cover. */
export function useToastOffset(): number {
  const { bottom } = useSafeAreaInsets();
  return useSyncExternalStore(changes.subscribe, () =>
    isSheetOpen
      ? bottom + SHEET_BUTTONS_HEIGHT
      : Math.max(bottom, getBarsHeight()),
  );
}
