import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { spacing, TONES, type Tone } from '../utils/theme';
import AppText from './AppText';
import Circle from './Circle';
import Icon, { type IconSource } from './Icon';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message: string;
  tone?: Tone;
  children?: ReactNode;
}

/** Fills the free space of a screen. Its primary action goes in the screen's ActionBar. */
export default function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  children,
}: EmptyStateProps) {
  const { color, tint } = TONES[tone];
  const scale = useIsShortScreen() ? 0.6 : 1;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Circle size={128 * scale} color={tint}>
        <Circle size={80 * scale} color="surface">
          <Icon source={icon} color={color} size={36 * scale} />
        </Circle>
      </Circle>
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.md,
  },
  title: { marginTop: spacing.lg },
  message: { maxWidth: 300, marginBottom: spacing.sm },
});
