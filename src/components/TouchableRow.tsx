import type { ComponentProps } from 'react';
import { createStyles, spacing } from '../utils/theme';
import Touchable from './Touchable';

/** The pressable frame of a list row with two or more lines. */
export default function TouchableRow({
  style,
  ...touchableProps
}: ComponentProps<typeof Touchable>) {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      style={[styles.row, style]}
      pressedStyle={styles.pressed}
    />
  );
}

const useStyles = createStyles(colors => ({
  row: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
}));
