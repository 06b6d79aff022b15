import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { MOTION_MS } from '../utils/theme';
import { useReduceMotion } from './useReduceMotion';

/** Animates to 1 while `isVisible`, else to 0. Passes `isVisible` to `onEnd` when it arrives. */
export function useEnterExitProgress(
  isVisible: boolean,
  onEnd: (isVisible: boolean) => void,
): Animated.Value {
  const isMotionReduced = useReduceMotion();
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const slideMs = isVisible ? MOTION_MS.enter : MOTION_MS.exit;
    const animation = Animated.timing(progress, {
      toValue: isVisible ? 1 : 0,
      duration: isMotionReduced ? MOTION_MS.reduced : slideMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => finished && onEnd(isVisible));
    return () => animation.stop();
  }, [isMotionReduced, isVisible, onEnd, progress]);
  return progress;
}
