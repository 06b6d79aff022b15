import { useLayoutEffect, useRef, useState } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';
import { useReduceMotion } from '../../../hooks/useReduceMotion';

interface IndexTransitionProps
  extends Pick<ViewProps, 'style' | 'children' | 'onLayout'> {
  index: number;
  durationMs: number;
  isHorizontal?: boolean;
}

/** Slides from its previous position when `index` changes. Assumes siblings of similar size. */
export default function IndexTransition({
  index,
  durationMs,
  isHorizontal = false,
  style,
  children,
  onLayout,
}: IndexTransitionProps) {
  const isMotionReduced = useReduceMotion();
  const [offset] = useState(() => new Animated.Value(0));
  const previousIndex = useRef(index);
  const size = useRef(0);

  useLayoutEffect(() => {
    const distance = (previousIndex.current - index) * size.current;
    previousIndex.current = index;
    if (distance !== 0 && !isMotionReduced) {
      offset.setValue(distance);
      Animated.timing(offset, {
        toValue: 0,
        duration: durationMs,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start();
    }
  }, [index, durationMs, isMotionReduced, offset]);

  const translation = isHorizontal
    ? { translateX: offset }
    : { translateY: offset };
  return (
    <Animated.View
      style={[style, { transform: [translation] }]}
      onLayout={event => {
        const { layout } = event.nativeEvent;
        onLayout?.(event);
        // A screen under another one has no size.
        size.current =
          (isHorizontal ? layout.width : layout.height) || size.current;
      }}
    >
      {children}
    </Animated.View>
  );
}
