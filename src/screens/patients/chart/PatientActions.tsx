import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import {
  deletePatient,
  restorePatient,
  sharePatient,
} from '../../../actions/patients/patientActions';
import {
  ConfirmSheet,
  ListGroup,
  ListRow,
  showToast,
} from '../../../components';
import { TEXT } from '../../../constant/text';
import { hasVisitUnderWay } from '../../../database/chartRepository';
import { formatPatientName } from '../../../domain/names';
import type { Patient } from '../../../domain/records';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSession, useUser } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/routes';
import { useOrganizationName } from '../useOrganizationName';

interface PatientActionsProps {
  patient: Patient;
  visitCount: number;
}

export default function PatientActions({
  patient,
  visitCount,
}: PatientActionsProps) {
  const session = useSession();
  const { orgId } = useUser();
  const navigation = useAppNavigation();
  const organizationName = useOrganizationName();
  const [openSheet, setOpenSheet] = useState<'share' | 'delete' | null>(null);
  const { deletion, sharing } = TEXT.patients;
  const name = formatPatientName(patient);

  const [undoDeletion] = useAsyncAction(() =>
    restorePatient(session, patient.id),
  );
  const [requestDeletion] = useAsyncAction(async () => {
    if (await hasVisitUnderWay(session.database, patient.id, session.userId)) {
      showToast({ message: deletion.visitUnderWay, isError: true });
    } else {
      setOpenSheet('delete');
    }
  });

  async function confirmDeletion() {
    await deletePatient(session, patient.id);
    navigation.goBack();
    showToast({
      message: deletion.formatDeleted(name),
      action: { label: TEXT.common.undo, onPress: undoDeletion },
    });
  }

  return (
    <>
      <ListGroup>
        {orgId && !patient.orgId && (
          <ListRow
            icon={Users}
            title={sharing.action}
            subtitle={sharing.privateStatus}
            hasChevron
            onPress={() => setOpenSheet('share')}
          />
        )}
        <ListRow
          icon={Trash2}
          title={deletion.action}
          isDestructive
          onPress={requestDeletion}
        />
      </ListGroup>
      {orgId && (
        <ConfirmSheet
          isOpen={openSheet === 'share'}
          onClose={() => setOpenSheet(null)}
          isDestructive={false}
          icon={Users}
          title={sharing.formatTitle(name)}
          message={sharing.formatMessage(organizationName)}
          confirmLabel={sharing.confirm}
          onConfirm={async () => {
            await sharePatient(session, patient.id, orgId);
            showToast({ message: sharing.formatShared(organizationName) });
          }}
        />
      )}
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={() => setOpenSheet(null)}
        icon={Trash2}
        title={deletion.formatTitle(name)}
        message={deletion.formatMessage(
          visitCount,
          patient.orgId ? organizationName : null,
        )}
        confirmLabel={deletion.action}
        onConfirm={confirmDeletion}
      />
    </>
  );
}
