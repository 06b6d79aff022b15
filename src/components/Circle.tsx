import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme, type ColorName } from '../utils/theme';

interface CircleProps {
  size: number;
  color: ColorName;
  children?: ReactNode;
}

export default function Circle({ size, color, children }: CircleProps) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[color] },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
