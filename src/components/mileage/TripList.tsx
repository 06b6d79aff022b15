import Car from 'lucide-react-native/icons/car';
import moment from 'moment';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, ListCell, SectionHeader, VirtualList } from '..';
import type { MonthData } from '../../actions/mileage/mileageQueries';
import { TEXT } from '../../constant/text';
import type { TripEntry } from '../../database/tripRepository';
import { computeAmountCents, findRate } from '../../domain/deduction';
import { formatMiles } from '../../domain/trips';
import { useCurrentDate } from '../../hooks/useCurrentTime';
import { useSetting } from '../../hooks/useSession';
import { formatRelativeDate } from '../../utils/format';
import { spacing } from '../../utils/theme';
import TripRow from './TripRow';

// Otherwise the list keeps its first row in view when a new trip is inserted above it.
const POSITION_ANCHORING = { disabled: true };

interface TripListProps {
  data: MonthData;
  header: ReactElement;
  onSelect(entry: TripEntry): void;
}

/** The month's trips, newest first, in one card for each day. */
export default function TripList({ data, header, onSelect }: TripListProps) {
  const units = useSetting('units');
  const currentTimeMs = moment(useCurrentDate()).valueOf();
  const entries = useMemo(() => [...data.entries].reverse(), [data.entries]);

  function renderDayHeader(date: string) {
    const centimiles =
      data.days.find(day => day.date === date)?.centimiles ?? 0;
    return (
      <View style={styles.dayHeader}>
        <SectionHeader
          title={formatRelativeDate(date, currentTimeMs)}
          value={formatMiles(centimiles / 100, units)}
        />
      </View>
    );
  }

  function renderEntry({ item, index }: { item: TripEntry; index: number }) {
    const { date } = item.trip;
    const isFirst = entries[index - 1]?.trip.date !== date;
    return (
      <>
        {isFirst && renderDayHeader(date)}
        <ListCell
          isFirst={isFirst}
          isLast={entries[index + 1]?.trip.date !== date}
        >
          <TripRow
            entry={item}
            amountCents={computeAmountCents(
              item.trip,
              findRate(data.rates, date),
            )}
            onPress={() => onSelect(item)}
          />
        </ListCell>
      </>
    );
  }

  return (
    <VirtualList
      data={entries}
      keyExtractor={entry => entry.trip.id}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon={Car}
          title={TEXT.mileage.empty.formatTitle(
            moment(data.month).format('MMMM'),
          )}
          message={TEXT.mileage.empty.message}
        />
      }
      maintainVisibleContentPosition={POSITION_ANCHORING}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  dayHeader: { paddingVertical: spacing.sm },
});
