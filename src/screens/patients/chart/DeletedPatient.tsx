import Trash2 from 'lucide-react-native/icons/trash-2';
import { restorePatient } from '../../../actions/patients/patientActions';
import { ActionBar, Button, EmptyState } from '../../../components';
import { TEXT } from '../../../constant/text';
import { formatPatientName } from '../../../domain/names';
import type { Patient } from '../../../domain/records';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSession } from '../../../hooks/useSession';

export default function DeletedPatient({ patient }: { patient: Patient }) {
  const session = useSession();
  const text = TEXT.patients.deletion;
  const [restoreChart, isRestoring] = useAsyncAction(() =>
    restorePatient(session, patient.id),
  );
  return (
    <>
      <EmptyState
        icon={Trash2}
        title={text.formatDeletedTitle(formatPatientName(patient))}
        message={text.deletedMessage}
      />
      <ActionBar isPlain>
        <Button
          label={text.restore}
          isLoading={isRestoring}
          onPress={restoreChart}
        />
      </ActionBar>
    </>
  );
}
