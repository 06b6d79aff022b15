import { ListGroup } from '../../../components';
import { useRecord } from '../../../hooks/useLocalQuery';
import PatientAddressRow from '../PatientAddressRow';

/** The patient of a saved visit, which cannot be changed. */
export default function PatientSummary({ patientId }: { patientId: string }) {
  const patient = useRecord('patient', patientId).data;
  return patient ? (
    <ListGroup>
      <PatientAddressRow patient={patient} />
    </ListGroup>
  ) : null;
}
