import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/** Scrolls to a stop's row once, so that a later layout does not undo the user's own scrolling. */
export function useStopReveal() {
  const scrollRef = useRef<ScrollView>(null);
  const revealedId = useRef<string>(null);

  function revealStop(
    id: string,
    { nativeEvent: { layout } }: LayoutChangeEvent,
  ): void {
    if (revealedId.current !== id && layout.height > 0) {
      revealedId.current = id;
      // `layout.y` leaves out the summary above the list, which keeps the previous stop in view.
      scrollRef.current?.scrollTo({ y: layout.y, animated: false });
    }
  }

  return { scrollRef, revealStop };
}
