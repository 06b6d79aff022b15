import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createStyles, spacing } from '../utils/theme';

/** In a sheet with `hasOwnScroll` or `isFullHeight`, scrolls `children` while the button that follows stays in view. */
export default function SheetScroll({ children }: { children: ReactNode }) {
  const styles = useStyles();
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

const useStyles = createStyles(colors => ({
  scroll: {
    // Cancels the sheet's padding, so that the divider and the scroll indicator reach the edge.
    marginHorizontal: -spacing.xl,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  content: {
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
    gap: spacing.lg,
  },
}));
