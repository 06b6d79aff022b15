import Users from 'lucide-react-native/icons/users';
import { Avatar, ConfirmSheet, ListGroup, ListRow } from '../../../components';
import { TEXT } from '../../../constant/text';
import { formatPatientName } from '../../../domain/names';
import type { Patient } from '../../../domain/records';
import { formatLongDate } from '../../../utils/format';

const MAX_ROW_COUNT = 3;

interface DuplicateSheetProps {
  /** The sheet is open while this is not empty. */
  duplicates: Patient[];
  onClose(): void;
  onConfirm(): unknown;
  onOpenChart(patientId: string): void;
}

export default function DuplicateSheet({
  duplicates,
  onClose,
  onConfirm,
  onOpenChart,
}: DuplicateSheetProps) {
  const text = TEXT.patients.duplicate;
  return (
    <ConfirmSheet
      isOpen={duplicates.length > 0}
      onClose={onClose}
      onConfirm={onConfirm}
      isDestructive={false}
      icon={Users}
      title={text.title}
      message={text.message}
      confirmLabel={text.confirm}
      cancelLabel={TEXT.common.discard.cancel}
    >
      <ListGroup>
        {duplicates.slice(0, MAX_ROW_COUNT).map(patient => (
          <ListRow
            key={patient.id}
            leading={<Avatar name={formatPatientName(patient)} />}
            title={formatPatientName(patient)}
            subtitle={[
              formatLongDate(patient.dob),
              patient.mrn && TEXT.patients.formatMrn(patient.mrn),
            ]
              .filter(Boolean)
              .join(' · ')}
            hasChevron
            onPress={() => {
              onClose();
              onOpenChart(patient.id);
            }}
          />
        ))}
      </ListGroup>
    </ConfirmSheet>
  );
}
