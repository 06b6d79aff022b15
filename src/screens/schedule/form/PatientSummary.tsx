import { Avatar, ListGroup, ListRow } from '../../../components';
import { formatPatientName } from '../../../domain/names';
import { formatShortAddress } from '../../../domain/pins';
import { useRecord } from '../../../hooks/useLocalQuery';

/** The patient of a saved visit, which cannot be changed. */
export default function PatientSummary({ patientId }: { patientId: string }) {
  const patient = useRecord('patient', patientId).data;
  if (!patient) {
    return null;
  }
  const name = formatPatientName(patient);
  return (
    <ListGroup>
      <ListRow
        leading={<Avatar name={name} size={40} />}
        title={name}
        subtitle={formatShortAddress(patient)}
      />
    </ListGroup>
  );
}
