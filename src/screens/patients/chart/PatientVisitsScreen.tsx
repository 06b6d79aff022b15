import {
  ListCell,
  QueryView,
  ScreenHeader,
  ScreenLayout,
  VirtualList,
} from '../../../components';
import { TEXT } from '../../../constant/text';
import { formatPatientName } from '../../../domain/names';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useRecord } from '../../../hooks/useLocalQuery';
import { useMembers } from '../../../hooks/useOrganization';
import { usePageLimit } from '../../../hooks/usePageLimit';
import { useRouteParams } from '../../../navigation/routes';
import { spacing } from '../../../utils/theme';
import MissingPatient from '../MissingPatient';
import ChartVisitRow from './ChartVisitRow';
import { useChartVisits } from './useChartVisits';

export default function PatientVisitsScreen() {
  const { patientId, period } = useRouteParams<'PatientVisits'>();
  const patient = useRecord('patient', patientId).data;
  const members = useMembers().data ?? [];
  const [limit, extendLimit] = usePageLimit(patientId);
  const visitQuery = useChartVisits(patientId, period, limit);
  const listStyle = {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg + useBottomInset(),
  };
  return (
    <ScreenLayout>
      <ScreenHeader
        title={TEXT.patients.chart[period]}
        subtitle={patient ? formatPatientName(patient) : undefined}
      />
      {patient === null || patient?.deletedAt ? (
        <MissingPatient />
      ) : (
        <QueryView query={visitQuery}>
          {({ visits, totalCount }) => (
            <VirtualList
              data={visits}
              keyExtractor={visit => visit.visitId ?? visit.appointment.id}
              renderItem={({ item, index }) => (
                <ListCell
                  isFirst={index === 0}
                  isLast={index === visits.length - 1}
                >
                  <ChartVisitRow visit={item} members={members} />
                </ListCell>
              )}
              onEndReached={() => extendLimit(totalCount)}
              onEndReachedThreshold={1}
              contentContainerStyle={listStyle}
            />
          )}
        </QueryView>
      )}
    </ScreenLayout>
  );
}
