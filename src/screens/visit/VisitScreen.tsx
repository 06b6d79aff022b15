import CalendarX from 'lucide-react-native/icons/calendar-x';
import Timer from 'lucide-react-native/icons/timer';
import { useCallback, useState } from 'react';
import {
  EmptyState,
  QueryView,
  ScreenHeader,
  ScreenLayout,
} from '../../components';
import { TEXT } from '../../constant/text';
import type { Database } from '../../database/Database';
import {
  getVisitDetail,
  VISIT_DETAIL_TABLES,
} from '../../database/visitRepository';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useRouteParams } from '../../navigation/routes';
import RunningVisit from './RunningVisit';
import VisitSummary from './VisitSummary';

function VisitContent({ visitId }: { visitId: string }) {
  const { userId } = useSession();
  const load = useCallback(
    (database: Database) => getVisitDetail(database, visitId),
    [visitId],
  );
  const query = useLocalQuery(VISIT_DETAIL_TABLES, load);
  const [hasRunHere, setHasRunHere] = useState(false);
  const detail = query.data;

  const isColleagueVisitRunning =
    detail &&
    detail.visit.clinicianId !== userId &&
    detail.visit.phase !== 'done';

  if (!detail || isColleagueVisitRunning) {
    return (
      <>
        <ScreenHeader backKind="close" />
        <QueryView query={query} skeleton={null}>
          {() => (
            <EmptyState
              icon={detail ? Timer : CalendarX}
              {...(detail ? TEXT.visit.colleague : TEXT.visit.missing)}
            />
          )}
        </QueryView>
      </>
    );
  }
  const { phase } = detail.visit;
  if (phase === 'done') {
    return <VisitSummary detail={detail} hasJustEnded={hasRunHere} />;
  }
  if (!hasRunHere) {
    setHasRunHere(true);
  }
  return <RunningVisit detail={detail} phase={phase} />;
}

export default function VisitScreen() {
  const { visitId } = useRouteParams<'Visit'>();
  return (
    <ScreenLayout>
      <VisitContent key={visitId} visitId={visitId} />
    </ScreenLayout>
  );
}
