import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReduceMotion } from '../hooks/useReduceMotion';

interface TouchableProps
  extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default feedback, which dims and shrinks the control. */
  pressedStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export default function Touchable({
  onPress,
  style,
  pressedStyle,
  role = 'button',
  ...pressableProps
}: TouchableProps) {
  const isMotionReduced = useReduceMotion();
  const feedbackStyle = pressedStyle ?? [
    styles.dimmed,
    !isMotionReduced && styles.shrunk,
  ];
  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && feedbackStyle]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  shrunk: { transform: [{ scale: 0.98 }] },
});
