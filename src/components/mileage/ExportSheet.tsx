import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import moment from 'moment';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  BottomSheet,
  Button,
  DateField,
  FieldMessage,
  OptionCard,
  SegmentedControl,
  SheetScroll,
} from '..';
import {
  exportMileage,
  type ExportFormat,
} from '../../actions/mileage/exportActions';
import {
  loadTotals,
  TOTALS_TABLES,
} from '../../actions/mileage/mileageQueries';
import { TEXT } from '../../constant/text';
import type { Database } from '../../database/Database';
import {
  formatMoney,
  sumTotals,
  type MileageTotals,
} from '../../domain/deduction';
import {
  getMonthRange,
  getYear,
  getYearToDateRange,
} from '../../domain/months';
import { formatMiles } from '../../domain/trips';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useColumnStyle } from '../../hooks/useColumnStyle';
import { useCurrentDate } from '../../hooks/useCurrentTime';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession, useSetting } from '../../hooks/useSession';
import { spacing } from '../../utils/theme';

const LABELS = TEXT.mileage.export;
const MIN_COLUMN_WIDTH = 150;
const FORMAT_OPTIONS = [
  { value: 'pdf', icon: FileText, tone: 'danger', subtitle: LABELS.pdfHelp },
  { value: 'csv', icon: Table, tone: 'success', subtitle: LABELS.csvHelp },
] as const;

interface ExportSheetProps {
  month: string;
  isOpen: boolean;
  onClose(): void;
}

function ExportTotals({ totals }: { totals: MileageTotals }) {
  const units = useSetting('units');
  const isBillingEnabled = useSetting('billingEnabled');
  const column = useColumnStyle(MIN_COLUMN_WIDTH);
  const { tripCount, centimiles, amountCents, unratedCount, reviewCount } =
    totals;
  return (
    <View style={styles.group}>
      <View accessible style={styles.row}>
        <AppText variant="subhead" color="textSecondary" style={column}>
          {`${TEXT.mileage.formatTripCount(tripCount)} · ${formatMiles(
            centimiles / 100,
            units,
          )}`}
        </AppText>
        {(amountCents > 0 || unratedCount === 0) && (
          <AppText variant="bodyStrong" isTabular>
            {formatMoney(amountCents)}
          </AppText>
        )}
      </View>
      {tripCount === 0 && (
        <FieldMessage tone="warning" message={LABELS.noTrips} />
      )}
      {unratedCount > 0 && (
        <FieldMessage
          tone="warning"
          message={LABELS.formatUnrated(unratedCount)}
        />
      )}
      {reviewCount > 0 && (
        <FieldMessage
          tone="warning"
          message={LABELS.formatNeedsReview(reviewCount)}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {isBillingEnabled
          ? `${LABELS.privacy} ${LABELS.billing}`
          : LABELS.privacy}
      </AppText>
    </View>
  );
}

function ExportForm({ month, onClose }: ExportSheetProps) {
  const session = useSession();
  const currentDate = useCurrentDate();
  const column = useColumnStyle(MIN_COLUMN_WIDTH);
  const year = getYear(month);
  const [period, setPeriod] = useState<'month' | 'year' | 'custom'>('month');
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [customRange, setCustomRange] = useState({
    firstDate: `${month}-01`,
    lastDate: currentDate,
  });
  const { firstDate, lastDate } = {
    month: getMonthRange(month),
    year: getYearToDateRange(year, currentDate),
    custom: customRange,
  }[period];
  const load = useCallback(
    async (database: Database) =>
      sumTotals((await loadTotals(database, { firstDate, lastDate })).days),
    [firstDate, lastDate],
  );
  const totals = useLocalQuery(TOTALS_TABLES, load).data;
  const [share, isSharing] = useAsyncAction(async () => {
    await exportMileage(session, { firstDate, lastDate }, format);
    onClose();
  });

  return (
    <>
      <SheetScroll>
        <SegmentedControl
          label={LABELS.period}
          value={period}
          onChange={value => setPeriod(value)}
          options={[
            { value: 'month', label: moment(month).format('MMMM') },
            { value: 'year', label: String(year) },
            { value: 'custom', label: LABELS.custom },
          ]}
        />
        {period === 'custom' && (
          <View style={styles.row}>
            <DateField
              hasYear
              label={LABELS.firstDate}
              value={firstDate}
              maxDate={lastDate}
              onChange={date => setCustomRange({ firstDate: date, lastDate })}
              style={column}
            />
            <DateField
              hasYear
              label={LABELS.lastDate}
              value={lastDate}
              minDate={firstDate}
              maxDate={currentDate}
              onChange={date => setCustomRange({ firstDate, lastDate: date })}
              style={column}
            />
          </View>
        )}
        <View role="radiogroup" style={styles.group}>
          {FORMAT_OPTIONS.map(({ value, ...optionProps }) => (
            <OptionCard
              key={value}
              {...optionProps}
              title={LABELS[value]}
              isSelected={format === value}
              onSelect={() => setFormat(value)}
            />
          ))}
        </View>
        {totals && <ExportTotals totals={totals} />}
      </SheetScroll>
      <Button
        icon={Share}
        label={LABELS.formatSubmit(LABELS[format])}
        isDisabled={totals?.tripCount === 0}
        isLoading={isSharing}
        onPress={share}
      />
    </>
  );
}

export default function ExportSheet(props: ExportSheetProps) {
  return (
    <BottomSheet
      isOpen={props.isOpen}
      onClose={props.onClose}
      title={LABELS.title}
      hasOwnScroll
    >
      <ExportForm {...props} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
