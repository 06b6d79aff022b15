import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Avatar,
  Banner,
  Button,
  ButtonRow,
  Card,
  Divider,
} from '../../../components';
import PinStatus from '../../../components/map/PinStatus';
import { TEXT } from '../../../constant/text';
import { computeAge } from '../../../domain/birthDate';
import { formatPatientName } from '../../../domain/names';
import { formatPhone } from '../../../domain/phone';
import { getPin } from '../../../domain/pins';
import type { Patient } from '../../../domain/records';
import { useCallPatient } from '../../../hooks/useCallPatient';
import { useColumnStyle } from '../../../hooks/useColumnStyle';
import { useCurrentDate } from '../../../hooks/useCurrentTime';
import { useOpenDirections } from '../../../hooks/useOpenDirections';
import { formatLongDate } from '../../../utils/format';
import { spacing } from '../../../utils/theme';
import Detail, { DetailRow } from './Detail';

const MAX_LARGE_NAME_LENGTH = 24;

export default function PatientSummary({ patient }: { patient: Patient }) {
  const today = useCurrentDate();
  const callPatient = useCallPatient();
  const openDirections = useOpenDirections();
  const { chart, fields, formatAge, formatMrn } = TEXT.patients;
  const buttonColumn = useColumnStyle(130);
  const name = formatPatientName(patient);
  return (
    <>
      <View style={styles.profile}>
        <Avatar name={name} size={64} />
        <View style={styles.names}>
          <AppText
            role="heading"
            variant="title"
            style={name.length <= MAX_LARGE_NAME_LENGTH && styles.largeName}
          >
            {name}
          </AppText>
          <AppText variant="subhead" color="textSecondary">
            {[
              formatAge(computeAge(patient.dob, today, 'months')),
              patient.mrn && formatMrn(patient.mrn),
            ]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
        </View>
      </View>
      <ButtonRow>
        <Button
          label={chart.call}
          icon={Phone}
          variant="outline"
          size="compact"
          isFlexible
          isDisabled={!patient.phone}
          onPress={() => callPatient(patient)}
          style={buttonColumn}
        />
        <Button
          label={chart.directions}
          icon={Navigation}
          variant="outline"
          size="compact"
          isFlexible
          isDisabled={patient.address === '' && !getPin(patient)}
          onPress={() => openDirections(patient)}
          style={buttonColumn}
        />
      </ButtonRow>
      {patient.precautions !== '' && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={fields.precautions}
          message={patient.precautions}
        />
      )}
      <Card style={styles.details}>
        <DetailRow>
          <Detail label={fields.diagnosis} value={patient.diagnosis} />
        </DetailRow>
        <Divider />
        <DetailRow>
          <Detail label={fields.dob} value={formatLongDate(patient.dob)} />
          <Detail
            label={fields.phone}
            value={patient.phone && formatPhone(patient.phone)}
          />
        </DetailRow>
        <Divider />
        <View>
          <DetailRow>
            <Detail label={fields.address} value={patient.address} />
          </DetailRow>
          <PinStatus patient={patient} />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
  names: { flex: 1, gap: spacing.xxs },
  largeName: { fontSize: 26, lineHeight: 32 },
  details: { gap: spacing.md, paddingBottom: spacing.xs },
});
