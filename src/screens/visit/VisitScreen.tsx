import CalendarX from 'lucide-react-native/icons/calendar-x';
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
import { useRouteParams } from '../../navigation/routes';
import RunningVisit from './RunningVisit';
import VisitSummary from './VisitSummary';

function VisitContent({ visitId }: { visitId: string }) {
  const load = useCallback(
    (database: Database) => getVisitDetail(database, visitId),
    [visitId],
  );
  const query = useLocalQuery(VISIT_DETAIL_TABLES, load);
  const [hasRunHere, setHasRunHere] = useState(false);
  const detail = query.data;

  if (!detail) {
    return (
      <>
        <ScreenHeader backKind="close" />
        <QueryView query={query} skeleton={null}>
          {() => <EmptyState icon={CalendarX} {...TEXT.visit.missing} />}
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
