import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

type ScrollProps = Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>;

/** Whether the scroll view that receives the returned props is scrolled past `offset`. */
export function useScrollThreshold(offset: number): [boolean, ScrollProps] {
  const [isScrolled, setIsScrolled] = useState(false);
  return [
    isScrolled,
    {
      scrollEventThrottle: 50,
      onScroll: event =>
        setIsScrolled(event.nativeEvent.contentOffset.y > offset),
    },
  ];
}
