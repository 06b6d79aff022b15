import { StyleSheet, View } from 'react-native';
import { AppText, Badge, TouchableRow } from '..';
import { TEXT } from '../../constant/text';
import type { TripEntry } from '../../database/tripRepository';
import { formatMoney } from '../../domain/deduction';
import type { Trip } from '../../domain/records';
import { formatMiles, getTripStatus } from '../../domain/trips';
import { useSetting } from '../../hooks/useSession';
import { formatTime } from '../../utils/format';
import { spacing } from '../../utils/theme';
import { formatTripTitle } from './EditTripSheet';
import TripStatusBadge from './TripStatusBadge';

interface TripRowProps {
  entry: TripEntry;
  amountCents: number | null;
  onPress(): void;
}

function describeTrip(trip: Trip): string | null {
  switch (getTripStatus(trip)) {
    case 'manual':
      return trip.reason;
    case 'needs_review':
      return TEXT.mileage.formatReviewReasons(trip.reviewReasons);
    case 'verified':
      return trip.startedAt && formatTime(trip.startedAt);
  }
}

export default function TripRow({ entry, amountCents, onPress }: TripRowProps) {
  const units = useSetting('units');
  const { trip } = entry;
  return (
    <TouchableRow onPress={onPress} style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {formatTripTitle(entry)}
        </AppText>
        <View style={styles.status}>
          <TripStatusBadge status={getTripStatus(trip)} />
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
            style={styles.detail}
          >
            {describeTrip(trip)}
          </AppText>
        </View>
      </View>
      <View style={styles.values}>
        <AppText variant="bodyStrong" isTabular>
          {formatMiles(trip.miles, units)}
        </AppText>
        {trip.category !== 'business' && (
          <Badge label={TEXT.mileage.categories[trip.category]} />
        )}
        {amountCents !== null && (
          <AppText variant="subhead" color="textSecondary" isTabular>
            {formatMoney(amountCents)}
          </AppText>
        )}
      </View>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg },
  text: { flex: 1, gap: spacing.xs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  detail: { flexShrink: 1 },
  values: { alignItems: 'flex-end', gap: spacing.xs },
});
