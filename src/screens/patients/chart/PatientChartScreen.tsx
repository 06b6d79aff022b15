import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import {
  ActionBar,
  Button,
  Deferred,
  IconButton,
  QueryView,
  ScreenHeader,
  ScreenLayout,
  ScreenScroll,
} from '../../../components';
import DocumentSection from '../../../components/documents/DocumentSection';
import { TEXT } from '../../../constant/text';
import { formatPatientName } from '../../../domain/names';
import type { Patient } from '../../../domain/records';
import { useRecord } from '../../../hooks/useLocalQuery';
import { useScrollThreshold } from '../../../hooks/useScrollThreshold';
import { useSetting } from '../../../hooks/useSession';
import { useSubscriptionGate } from '../../../hooks/useSubscriptionGate';
import { useAppNavigation, useRouteParams } from '../../../navigation/routes';
import MissingPatient from '../MissingPatient';
import BillingSection from './BillingSection';
import DeletedPatient from './DeletedPatient';
import PatientActions from './PatientActions';
import PatientSummary from './PatientSummary';
import UncoveredVisits from './UncoveredVisits';
import { useChartVisits } from './useChartVisits';
import VisitSection from './VisitSection';

const UPCOMING_ROW_COUNT = 2;
const HISTORY_ROW_COUNT = 5;
// The scroll offset at which the name has left the screen.
const PROFILE_HEIGHT = 56;

export default function PatientChartScreen() {
  const { patientId } = useRouteParams<'PatientChart'>();
  const navigation = useAppNavigation();
  const runGated = useSubscriptionGate();
  const isBillingEnabled = useSetting('billingEnabled');
  const patientQuery = useRecord('patient', patientId);
  const upcomingQuery = useChartVisits(
    patientId,
    'upcoming',
    UPCOMING_ROW_COUNT,
  );
  const historyQuery = useChartVisits(patientId, 'history', HISTORY_ROW_COUNT);
  const [isScrolled, scrollProps] = useScrollThreshold(PROFILE_HEIGHT);
  const shownPatient = patientQuery.data?.deletedAt ? null : patientQuery.data;

  function renderVisits(patient: Patient) {
    return (
      <QueryView query={upcomingQuery} skeleton={null}>
        {upcoming => (
          <QueryView query={historyQuery} skeleton={null}>
            {history => (
              <>
                {upcoming.totalCount > 0 && (
                  <VisitSection
                    patientId={patientId}
                    period="upcoming"
                    page={upcoming}
                  />
                )}
                <VisitSection
                  patientId={patientId}
                  period="history"
                  page={history}
                />
                <Deferred>
                  <DocumentSection patientId={patientId} />
                  {isBillingEnabled && <BillingSection patient={patient} />}
                  <PatientActions
                    patient={patient}
                    visitCount={upcoming.totalCount + history.totalCount}
                  />
                </Deferred>
              </>
            )}
          </QueryView>
        )}
      </QueryView>
    );
  }

  function renderChart(patient: Patient | null) {
    if (!patient) {
      return <MissingPatient />;
    }
    if (patient.deletedAt) {
      return <DeletedPatient patient={patient} />;
    }
    return (
      <>
        <ScreenScroll {...scrollProps}>
          <PatientSummary patient={patient} />
          <UncoveredVisits patientId={patientId} />
          {renderVisits(patient)}
        </ScreenScroll>
        <ActionBar>
          <Button
            label={TEXT.patients.chart.newVisit}
            icon={Plus}
            onPress={() =>
              runGated(() => navigation.push('AppointmentForm', { patientId }))
            }
          />
        </ActionBar>
      </>
    );
  }

  const headerPatient = isScrolled ? shownPatient : null;
  return (
    <ScreenLayout>
      <ScreenHeader
        title={headerPatient ? formatPatientName(headerPatient) : undefined}
        subtitle={
          headerPatient?.mrn
            ? TEXT.patients.formatMrn(headerPatient.mrn)
            : undefined
        }
        trailing={
          shownPatient && (
            <IconButton
              icon={Pencil}
              label={TEXT.patients.edit}
              onPress={() => navigation.push('PatientForm', { patientId })}
            />
          )
        }
      />
      <QueryView query={patientQuery} skeleton={null}>
        {renderChart}
      </QueryView>
    </ScreenLayout>
  );
}
