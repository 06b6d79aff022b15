import type { Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { spacing } from '../utils/theme';

interface ScreenScrollProps extends ScrollViewProps {
  gap?: number;
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling content, with the screen margin and a gap between children. */
export default function ScreenScroll({
  gap = spacing.md,
  contentContainerStyle,
  ...scrollProps
}: ScreenScrollProps) {
  const paddingBottom = spacing.lg + useBottomInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[
        styles.content,
        { gap, paddingBottom },
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
