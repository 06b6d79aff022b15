import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { ListGroup, ListRow, SectionHeader } from '../../../components';
import { TEXT } from '../../../constant/text';
import type {
  ChartVisitPage,
  VisitPeriod,
} from '../../../database/chartRepository';
import { useIsAfterFirstFrame } from '../../../hooks/useIsAfterFirstFrame';
import { useMembers } from '../../../hooks/useOrganization';
import { useAppNavigation } from '../../../navigation/routes';
import ChartVisitRow from './ChartVisitRow';

// Further rows start below the viewport.
const FIRST_FRAME_ROW_COUNT = 2;

interface VisitSectionProps {
  patientId: string;
  period: VisitPeriod;
  page: ChartVisitPage;
}

export default function VisitSection({
  patientId,
  period,
  page: { visits, totalCount },
}: VisitSectionProps) {
  const navigation = useAppNavigation();
  const members = useMembers().data ?? [];
  const mountedVisits = useIsAfterFirstFrame()
    ? visits
    : visits.slice(0, FIRST_FRAME_ROW_COUNT);
  const text = TEXT.patients.chart;
  return (
    <>
      <SectionHeader
        isLarge
        title={text[period]}
        value={totalCount > 0 ? text.formatVisitCount(totalCount) : undefined}
      />
      <ListGroup>
        {totalCount === 0 && (
          <ListRow
            icon={CalendarClock}
            tone="neutral"
            title={text.noHistory}
            subtitle={text.noHistoryHelp}
          />
        )}
        {mountedVisits.map(visit => (
          <ChartVisitRow
            key={visit.visitId ?? visit.appointment.id}
            visit={visit}
            members={members}
          />
        ))}
        {totalCount > visits.length && (
          <ListRow
            title={text.formatShowAll(totalCount)}
            hasChevron
            onPress={() =>
              navigation.navigate('PatientVisits', { patientId, period })
            }
          />
        )}
      </ListGroup>
    </>
  );
}
