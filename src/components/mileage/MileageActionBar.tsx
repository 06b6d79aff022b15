import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import moment from 'moment';
import { StyleSheet, View } from 'react-native';
import { ActionBar, AppText, Button, IconButton } from '..';
import type { MonthData } from '../../actions/mileage/mileageQueries';
import { TEXT } from '../../constant/text';
import { sumRange } from '../../domain/deduction';
import { getMonthRange } from '../../domain/months';
import { COMPACT_FONT_SCALE, spacing } from '../../utils/theme';

interface MileageActionBarProps {
  data: MonthData;
  onAddTrip(): void;
  onExport(): void;
}

export default function MileageActionBar({
  data: { days, month },
  onAddTrip,
  onExport,
}: MileageActionBarProps) {
  const { tripCount, verifiedCount, reviewCount } = sumRange(
    days,
    getMonthRange(month),
  );
  const { mileage } = TEXT;
  const exportProps = {
    size: 'compact',
    icon: Share,
    label: mileage.export.action,
    onPress: onExport,
  } as const;
  return (
    <ActionBar>
      {tripCount === 0 ? (
        <View style={styles.row}>
          <Button {...exportProps} variant="secondary" isFlexible />
          <Button
            size="compact"
            icon={Plus}
            label={mileage.trip.add}
            isFlexible
            onPress={onAddTrip}
          />
        </View>
      ) : (
        <View style={styles.row}>
          <View accessible style={styles.counts}>
            <AppText maxFontSizeMultiplier={COMPACT_FONT_SCALE} variant="label">
              {mileage.formatMonthTrips(tripCount, moment(month).format('MMM'))}
            </AppText>
            <AppText
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              variant="caption"
              color={reviewCount > 0 ? 'warning' : 'textSecondary'}
            >
              {reviewCount > 0
                ? mileage.formatReviewCount(reviewCount)
                : mileage.formatVerifiedCount(verifiedCount)}
            </AppText>
          </View>
          <IconButton
            icon={Plus}
            label={mileage.trip.add}
            onPress={onAddTrip}
          />
          <Button {...exportProps} style={styles.export} />
        </View>
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  counts: { flexGrow: 1, flexBasis: 100 },
  export: { paddingHorizontal: spacing.lg },
});
