import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createStyles, radius, spacing } from '../../utils/theme';
import ScreenLayout from '../ScreenLayout';

interface HeroLayoutProps {
  header?: ReactNode;
  hero: ReactNode;
  children: ReactNode;
}

/** A dark introduction above a panel of controls. The panel stays in view above the keyboard. */
export default function HeroLayout({
  header,
  hero,
  children,
}: HeroLayoutProps) {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const previousHeight = useRef(0);
  const paddingBottom = Math.max(useBottomInset(), spacing.lg);
  return (
    <ScreenLayout isEmphasis>
      {header}
      <ScrollView
        ref={scrollView}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.height < previousHeight.current) {
            scrollView.current?.scrollToEnd({ animated: false });
          }
          previousHeight.current = layout.height;
        }}
      >
        <View style={styles.content}>{hero}</View>
        <View style={[styles.panel, { paddingBottom }]}>{children}</View>
      </ScrollView>
    </ScreenLayout>
  );
}

const useStyles = createStyles(colors => ({
  content: { flexGrow: 1 },
  panel: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
    borderTopLeftRadius: radius.xxl,
    borderTopRightRadius: radius.xxl,
    backgroundColor: colors.surface,
  },
}));
