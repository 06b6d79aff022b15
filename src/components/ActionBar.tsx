import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { createStyles, spacing } from '../utils/theme';
import { useToastAvoidance } from './toastOffset';

interface ActionBarProps {
  children: ReactNode;
  /** No surface and no divider, as under an empty state. */
  isPlain?: boolean;
}

export default function ActionBar({
  children,
  isPlain = false,
}: ActionBarProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), spacing.md);
  const onLayout = useToastAvoidance();
  return (
    <View
      onLayout={onLayout}
      style={[styles.bar, !isPlain && styles.surface, { paddingBottom }]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    gap: spacing.sm,
  },
  surface: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
