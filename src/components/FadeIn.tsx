import { useEffect, useState } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { MOTION_MS } from '../utils/theme';

interface FadeInProps extends ViewProps {
  durationMs?: number;
}

/** A View that fades in when it mounts. */
export default function FadeIn({
  durationMs = MOTION_MS.enter,
  style,
  ...viewProps
}: FadeInProps) {
  const duration = useReduceMotion() ? MOTION_MS.reduced : durationMs;
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.timing(opacity, {
      toValue: 1,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [duration, opacity]);
  return <Animated.View {...viewProps} style={[style, { opacity }]} />;
}
