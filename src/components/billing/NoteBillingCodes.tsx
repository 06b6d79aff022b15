import { StyleSheet, View } from 'react-native';
import { TEXT } from '../../constant/text';
import { CODE_FIELDS, CODE_SYSTEMS } from '../../domain/billingCodes';
import type { Note } from '../../domain/records';
import { useSetting } from '../../hooks/useSession';
import { spacing } from '../../utils/theme';
import AppText from '../AppText';
import Card from '../Card';
import CodeBadges from './CodeBadges';
import CodeEditor from './CodeEditor';

interface NoteBillingCodesProps {
  /** A stored note: each change is written to it at once. */
  note: Pick<Note, 'id' | 'icdCodes' | 'cptCodes'>;
  isEditable: boolean;
}

export default function NoteBillingCodes({
  note,
  isEditable,
}: NoteBillingCodesProps) {
  const isBillingEnabled = useSetting('billingEnabled');
  const hasCodes = !!(note.icdCodes?.length || note.cptCodes?.length);
  if (!isBillingEnabled || !(isEditable || hasCodes)) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="bodyStrong">
        {TEXT.billing.noteTitle}
      </AppText>
      {CODE_SYSTEMS.map(system => {
        const codes = note[CODE_FIELDS[system]] ?? [];
        return (
          <View key={system} style={styles.system}>
            <AppText variant="caption" color="textSecondary">
              {TEXT.billing.systems[system]}
            </AppText>
            {isEditable ? (
              <CodeEditor noteId={note.id} system={system} codes={codes} />
            ) : (
              <CodeBadges codes={codes} />
            )}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  system: { gap: 6 },
});
