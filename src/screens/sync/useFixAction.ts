import { reopenRefusedNote } from '../../actions/sync/syncActions';
import { TEXT } from '../../constant/text';
import type { OutboxChange } from '../../database/syncOverviewRepository';
import type { Note } from '../../domain/records';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';

/** The way to correct a failed change, or null when editing it would not help. */
export function useFixAction(change: OutboxChange) {
  const session = useSession();
  const navigation = useAppNavigation();
  const { entity, recordId, error, op, revokedScopeId } = change;
  const isContentError =
    !!error?.fields.length || error?.code === 'payload_too_large';
  if (!isContentError || op === 'delete' || revokedScopeId) {
    return null;
  }
  const labels = TEXT.sync.editLabels;
  switch (entity) {
    case 'patient':
      return {
        label: labels.patient,
        open: () => navigation.navigate('PatientForm', { patientId: recordId }),
      };
    case 'appointment':
      return {
        label: labels.appointment,
        open: () =>
          navigation.navigate('AppointmentForm', { appointmentId: recordId }),
      };
    case 'note':
      return {
        label: labels.note,
        async open() {
          const note = change.payload as Note;
          await reopenRefusedNote(session, note);
          navigation.navigate('Note', { visitId: note.visitId });
        },
      };
    case 'trip':
      return {
        label: labels.trip,
        open: () => navigation.popTo('Tabs', { screen: 'Mileage' }),
      };
    case 'mileageRate':
      return {
        label: labels.mileageRate,
        open: () => navigation.navigate('MileageRates'),
      };
    default:
      return null;
  }
}
