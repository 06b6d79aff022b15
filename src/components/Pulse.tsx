import { useEffect, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { useReduceMotion } from '../hooks/useReduceMotion';

/** Fades its children in and out, unless Reduce Motion is on. */
export default function Pulse({ style, ...viewProps }: ViewProps) {
  const isMotionReduced = useReduceMotion();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: 700,
        useNativeDriver: true,
      });
    const loop = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    loop.start();
    return () => loop.stop();
  }, [isMotionReduced, opacity]);
  return <Animated.View {...viewProps} style={[style, { opacity }]} />;
}
