import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../utils/theme';
import AppText from '../AppText';

interface PageIntroProps {
  title: string;
  message: ReactNode;
}

export default function PageIntro({ title, message }: PageIntroProps) {
  return (
    <View style={styles.intro}>
      <AppText role="heading" variant="titleLarge">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
