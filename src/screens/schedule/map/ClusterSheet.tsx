import {
  BottomSheet,
  ListCell,
  ListGroup,
  VirtualList,
} from '../../../components';
import { TEXT } from '../../../constant/text';
import PatientAddressRow from '../PatientAddressRow';
import { usePatientsByIds } from './usePatientsByIds';

const MAX_UNVIRTUALIZED_COUNT = 8;

interface ClusterSheetProps {
  /** Empty while the sheet is closed. */
  patientIds: string[];
  onChoose(patientId: string): void;
  onClose(): void;
}

function ClusterPatients({ patientIds, onChoose }: ClusterSheetProps) {
  const patients = usePatientsByIds(patientIds);
  return patientIds.length > MAX_UNVIRTUALIZED_COUNT ? (
    <VirtualList
      data={patients}
      keyExtractor={patient => patient.id}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === patients.length - 1}>
          <PatientAddressRow patient={item} onPress={() => onChoose(item.id)} />
        </ListCell>
      )}
    />
  ) : (
    <ListGroup>
      {patients.map(patient => (
        <PatientAddressRow
          key={patient.id}
          patient={patient}
          onPress={() => onChoose(patient.id)}
        />
      ))}
    </ListGroup>
  );
}

/** Lists the patients whose pins no zoom level can separate. */
export default function ClusterSheet(props: ClusterSheetProps) {
  const { length } = props.patientIds;
  return (
    <BottomSheet
      isOpen={length > 0}
      onClose={props.onClose}
      title={TEXT.map.patientsHere}
      subtitle={TEXT.map.formatCluster(length)}
      isFullHeight={length > MAX_UNVIRTUALIZED_COUNT}
    >
      <ClusterPatients {...props} />
    </BottomSheet>
  );
}
