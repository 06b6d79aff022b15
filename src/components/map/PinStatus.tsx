import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { TEXT } from '../../constant/text';
import { getPin, getPinState } from '../../domain/pins';
import type { Patient } from '../../domain/records';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../utils/theme';
import FieldMessage from '../FieldMessage';
import LinkButton from '../LinkButton';

const STATE_TONES = {
  manual: 'success',
  exact: 'success',
  approximate: 'neutral',
  notFound: 'warning',
  pending: 'neutral',
  noAddress: 'neutral',
} as const;

/** One line that says how exact the patient's pin is, with a link to move it. */
export default function PinStatus({ patient }: { patient: Patient }) {
  const navigation = useAppNavigation();
  const state = getPinState(patient);
  const { title, place } = TEXT.map.movePin;
  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <FieldMessage
          message={TEXT.map.pinStates[state]}
          tone={STATE_TONES[state]}
        />
      </View>
      <LinkButton
        label={getPin(patient) ? title : place}
        icon={MapPin}
        onPress={() =>
          navigation.navigate('MovePin', { patientId: patient.id })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  status: { flexGrow: 1, flexBasis: 120 },
});
