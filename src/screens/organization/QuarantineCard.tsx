import { StyleSheet, View } from 'react-native';
import type { QuarantineEntry } from '../../actions/organization/quarantineActions';
import {
  AppText,
  Badge,
  Button,
  ButtonRow,
  Card,
  Divider,
} from '../../components';
import { TEXT } from '../../constant/text';
import { formatDuration, formatShortDate } from '../../utils/format';
import { spacing } from '../../utils/theme';

const text = TEXT.organization.quarantine;

interface QuarantineCardProps {
  entry: QuarantineEntry;
  isAccepting: boolean;
  onAccept(): void;
  onDiscard(): void;
}

function listFields({ payload }: QuarantineEntry): [string, string][] {
  return Object.entries(text.fields).flatMap(([name, label]) => {
    const value = payload[name];
    // The transcript repeats a note that has been drafted.
    if (!value || (name === 'transcript' && payload.subjective)) {
      return [];
    }
    const content =
      typeof value === 'number' ? formatDuration(value) : String(value);
    return [[label, content]];
  });
}

export default function QuarantineCard({
  entry,
  isAccepting,
  onAccept,
  onDiscard,
}: QuarantineCardProps) {
  const isSigned = entry.payload.status === 'signed';
  const kind = text.kinds[entry.entity] ?? '';
  const patientName = entry.patientName ?? text.unknownPatient;
  const subject = `${kind}, ${patientName}`;
  const fields = listFields(entry);
  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.heading}>
          <AppText role="heading" variant="bodyStrong" style={styles.name}>
            {patientName}
          </AppText>
          <Badge
            label={
              isSigned ? `${kind} · ${TEXT.common.noteStatuses.signed}` : kind
            }
            tone={isSigned ? 'success' : 'neutral'}
          />
        </View>
        <AppText variant="subhead" color="textSecondary">
          {text.formatReceived(
            entry.authorName,
            formatShortDate(entry.createdAt),
          )}
        </AppText>
      </View>
      {fields.length > 0 && <Divider />}
      {fields.map(([label, content]) => (
        <View key={label}>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText selectable>{content}</AppText>
        </View>
      ))}
      <ButtonRow>
        <Button
          label={text.discard}
          accessibilityLabel={`${text.discard}: ${subject}`}
          variant="outline"
          size="compact"
          isFlexible
          onPress={onDiscard}
        />
        <Button
          label={text.accept}
          accessibilityLabel={`${text.accept}: ${subject}`}
          variant="secondary"
          size="compact"
          isFlexible
          isLoading={isAccepting}
          onPress={onAccept}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
