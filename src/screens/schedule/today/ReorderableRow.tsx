import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, Easing } from 'react-native';
import { useReduceMotion } from '../../../hooks/useReduceMotion';

const MOVE_MS = 300;

interface ReorderableRowProps {
  index: number;
  children: ReactNode;
}

/** Slides from its previous position when `index` changes. Assumes rows of similar height. */
export default function ReorderableRow({
  index,
  children,
}: ReorderableRowProps) {
  const isMotionReduced = useReduceMotion();
  const [translateY] = useState(() => new Animated.Value(0));
  const previousIndex = useRef(index);
  const height = useRef(0);

  useLayoutEffect(() => {
    const distance = (previousIndex.current - index) * height.current;
    previousIndex.current = index;
    if (distance !== 0 && !isMotionReduced) {
      translateY.setValue(distance);
      Animated.timing(translateY, {
        toValue: 0,
        duration: MOVE_MS,
        easing: Easing.inOut(Easing.cubic),
        useNativeDriver: true,
      }).start();
    }
  }, [index, isMotionReduced, translateY]);

  return (
    <Animated.View
      style={{ transform: [{ translateY }] }}
      onLayout={event => (height.current = event.nativeEvent.layout.height)}
    >
      {children}
    </Animated.View>
  );
}
