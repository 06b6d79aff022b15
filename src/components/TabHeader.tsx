import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MOTION_MS, spacing } from '../utils/theme';
import AppText from './AppText';
import FadeIn from './FadeIn';
import DepartureBanner from './organization/DepartureBanner';
import SyncBanner from './sync/SyncBanner';

interface TabHeaderProps {
  title: string;
  belowTitle?: ReactNode;
  trailing?: ReactNode;
  /** Shows the small centered title of a scrolled screen. */
  isCollapsed?: boolean;
}

/** A tab's large title, with the offline and sync banner under it. */
export default function TabHeader({
  title,
  belowTitle,
  trailing,
  isCollapsed = false,
}: TabHeaderProps) {
  return (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          {isCollapsed ? (
            <FadeIn durationMs={MOTION_MS.message}>
              <AppText role="heading" variant="headline" isCentered>
                {title}
              </AppText>
            </FadeIn>
          ) : (
            <AppText role="heading" variant="titleLarge">
              {title}
            </AppText>
          )}
          {belowTitle}
        </View>
        {trailing}
      </View>
      <SyncBanner />
      <DepartureBanner />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
  },
  titles: { flexGrow: 1 },
});
