import CalendarIcon from 'lucide-react-native/icons/calendar';
import Repeat from 'lucide-react-native/icons/repeat';
import type { SeriesScope } from '../../actions/schedule/appointmentActions';
import { BottomSheet, ListGroup, ListRow } from '../../components';
import { TEXT } from '../../constant/text';
import type { Appointment } from '../../domain/records';
import { formatShortDate, formatWeekdayDate } from '../../utils/format';

interface SeriesScopeSheetProps {
  title: string;
  subtitle?: string;
  /** The chosen visit, then the following ones. Empty while the sheet is closed. */
  series: Appointment[];
  onChoose(scope: SeriesScope): void;
  onClose(): void;
}

export default function SeriesScopeSheet({
  series,
  onChoose,
  ...sheetProps
}: SeriesScopeSheetProps) {
  const { single, following, formatFollowing } = TEXT.schedule.series;
  function chooseScope(scope: SeriesScope) {
    sheetProps.onClose();
    onChoose(scope);
  }
  return (
    <BottomSheet {...sheetProps} isOpen={series.length > 0}>
      <ListGroup>
        <ListRow
          icon={CalendarIcon}
          tone="primary"
          title={single}
          subtitle={formatWeekdayDate(series[0]?.start)}
          onPress={() => chooseScope('single')}
        />
        <ListRow
          icon={Repeat}
          tone="primary"
          title={following}
          subtitle={formatFollowing(
            series.length,
            formatShortDate(series.at(-1)?.start),
          )}
          onPress={() => chooseScope('following')}
        />
      </ListGroup>
    </BottomSheet>
  );
}
