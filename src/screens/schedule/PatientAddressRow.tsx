import { Avatar, ListRow } from '../../components';
import { formatPatientName } from '../../domain/names';
import { formatShortAddress } from '../../domain/pins';
import type { Patient } from '../../domain/records';

interface PatientAddressRowProps {
  patient: Patient;
  onPress?(): void;
}

export default function PatientAddressRow({
  patient,
  onPress,
}: PatientAddressRowProps) {
  const name = formatPatientName(patient);
  return (
    <ListRow
      leading={<Avatar name={name} size={40} />}
      title={name}
      subtitle={formatShortAddress(patient)}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
