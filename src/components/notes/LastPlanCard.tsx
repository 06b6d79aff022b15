import History from 'lucide-react-native/icons/history';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { TEXT } from '../../constant/text';
import type { Database } from '../../database/Database';
import { getLastPlan, NOTE_QUERY_TABLES } from '../../database/noteRepository';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useAppNavigation } from '../../navigation/routes';
import { formatWeekdayDate } from '../../utils/format';
import { spacing } from '../../utils/theme';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import Touchable from '../Touchable';

interface LastPlanCardProps {
  patientId: string;
  excludedVisitId: string;
}

/** The plan of the patient's latest signed note, which a tap opens. Null when there is none. */
export default function LastPlanCard({
  patientId,
  excludedVisitId,
}: LastPlanCardProps) {
  const navigation = useAppNavigation();
  const load = useCallback(
    (database: Database) => getLastPlan(database, patientId, excludedVisitId),
    [patientId, excludedVisitId],
  );
  const { data: lastPlan } = useLocalQuery(NOTE_QUERY_TABLES, load);
  if (!lastPlan) {
    return null;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('Note', { visitId: lastPlan.visitId })}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <Icon source={History} size={16} />
          <AppText variant="label" style={styles.title}>
            {TEXT.notes.lastPlan}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatWeekdayDate(lastPlan.start)}
          </AppText>
        </View>
        <AppText numberOfLines={8}>{lastPlan.plan}</AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  title: { flexGrow: 1 },
});
