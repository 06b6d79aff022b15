import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TEXT } from '../../constant/text';
import { formatPatientName } from '../../domain/names';
import { getLocality } from '../../domain/patientLocality';
import type { Patient } from '../../domain/records';
import { foldText } from '../../domain/search';
import { useUser } from '../../hooks/useSession';
import { spacing } from '../../utils/theme';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Badge from '../Badge';
import SelectionMark from '../SelectionMark';
import TouchableRow from '../TouchableRow';
import HighlightedText from './HighlightedText';

interface PatientRowProps {
  patient: Patient;
  onPress(): void;
  /** Search terms to highlight. */
  terms?: string[];
  badge?: ReactNode;
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
}

function describePatient(patient: Patient, terms: string[]): string {
  const { mrn, diagnosis } = patient;
  const isMrnMatch = mrn && terms.some(term => foldText(mrn).includes(term));
  return [
    isMrnMatch && TEXT.patients.formatMrn(mrn),
    diagnosis,
    getLocality(patient),
  ]
    .filter(Boolean)
    .join(' · ');
}

export default function PatientRow({
  patient,
  onPress,
  terms = [],
  badge,
  isSelected,
}: PatientRowProps) {
  const name = formatPatientName(patient);
  const description = describePatient(patient, terms);
  const { orgId } = useUser();
  const isPrivate = Boolean(orgId) && !patient.orgId;
  const isRadio = isSelected !== undefined;
  return (
    <TouchableRow
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <Avatar name={name} />
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" style={styles.name}>
            <HighlightedText text={name} terms={terms} />
          </AppText>
          {isPrivate && (
            <Badge
              label={TEXT.patients.privateBadge}
              tone="neutral"
              icon={Lock}
            />
          )}
          {badge}
        </View>
        {description !== '' && (
          <AppText
            variant="subhead"
            color="textSecondary"
            numberOfLines={terms.length > 0 ? undefined : 1}
          >
            <HighlightedText text={description} terms={terms} />
          </AppText>
        )}
      </View>
      {isRadio && <SelectionMark kind="radio" isSelected={isSelected} />}
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.xxs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  name: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
