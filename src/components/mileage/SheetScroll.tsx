import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../utils/theme';

/** In a full-height sheet, scrolls `children` while the button that follows stays in view. */
export default function SheetScroll({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      bounces={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Cancels the sheet's padding, so that the scroll indicator is at the screen's edge.
  scroll: { marginHorizontal: -spacing.xl },
  content: { paddingHorizontal: spacing.xl, gap: spacing.lg },
});
