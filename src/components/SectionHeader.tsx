import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../utils/theme';
import AppText from './AppText';

interface SectionHeaderProps {
  title: string;
  value?: string;
  trailing?: ReactNode;
  isLarge?: boolean;
}

export default function SectionHeader({
  title,
  value,
  trailing,
  isLarge = false,
}: SectionHeaderProps) {
  return (
    <View style={[styles.header, !trailing && styles.spaced]}>
      <AppText
        role="heading"
        variant={isLarge ? 'headline' : 'label'}
        color={isLarge ? 'textPrimary' : 'textSecondary'}
        style={styles.title}
      >
        {title}
      </AppText>
      {value ? (
        <AppText variant="caption" color="textSecondary">
          {value}
        </AppText>
      ) : null}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  spaced: { paddingTop: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
