import { QueryView, ScreenHeader, ScreenLayout } from '../../../components';
import { TEXT } from '../../../constant/text';
import { useRecord } from '../../../hooks/useLocalQuery';
import { useRouteParams } from '../../../navigation/routes';
import MissingPatient from '../MissingPatient';
import PatientForm from './PatientForm';

export default function PatientFormScreen() {
  const { patientId, newPatientId } = useRouteParams<'PatientForm'>() ?? {};
  const patientQuery = useRecord('patient', patientId);
  return (
    <ScreenLayout>
      <ScreenHeader
        backKind="close"
        title={patientId ? TEXT.patients.edit : TEXT.patients.add}
      />
      <QueryView query={patientQuery} skeleton={null}>
        {patient =>
          patientId && !patient ? (
            <MissingPatient />
          ) : (
            <PatientForm patient={patient} newPatientId={newPatientId} />
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}
