import Navigation from 'lucide-react-native/icons/navigation';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionBar, AppText, Button, LinkButton } from '..';
import { TEXT } from '../../constant/text';
import type { Database } from '../../database/Database';
import { getNextStop } from '../../database/visitRepository';
import { getDayRange } from '../../domain/dates';
import { formatPatientName } from '../../domain/names';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentDate } from '../../hooks/useCurrentTime';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useOpenDirections } from '../../hooks/useOpenDirections';
import { useSession } from '../../hooks/useSession';
import { useStartVisit } from '../../hooks/useStartVisit';
import { useAppNavigation } from '../../navigation/routes';
import { formatTime } from '../../utils/format';
import { spacing } from '../../utils/theme';
import DoubleTapGuard from './DoubleTapGuard';

/** Leads from a visit that has just ended to the day's next one. */
export default function NextStopBar() {
  const navigation = useAppNavigation();
  const { userId } = useSession();
  const date = useCurrentDate();
  const startVisit = useStartVisit();
  const openDirections = useOpenDirections();
  const load = useCallback(
    (database: Database) => getNextStop(database, userId, getDayRange(date)),
    [userId, date],
  );
  const { data: stop } = useLocalQuery(['appointments', 'patients'], load);
  const [startDriving] = useAsyncAction(async () => {
    if (stop && (await startVisit(stop.appointment))) {
      await openDirections(stop.patient);
    }
  });
  const { summary } = TEXT.visit;
  const backProps = {
    label: summary.backToToday,
    onPress: () => navigation.popTo('Tabs', { screen: 'Today' }),
  };

  return stop === undefined ? null : (
    <DoubleTapGuard contentKey={stop?.appointment.id ?? ''}>
      <ActionBar>
        {stop ? (
          <>
            <View style={styles.row}>
              <View style={styles.text}>
                <AppText variant="bodyStrong" numberOfLines={2}>
                  {summary.formatNext(formatPatientName(stop.patient))}
                </AppText>
                <AppText
                  variant="subhead"
                  color="textSecondary"
                  numberOfLines={1}
                >
                  {[formatTime(stop.appointment.start), stop.patient.city]
                    .filter(Boolean)
                    .join(' · ')}
                </AppText>
              </View>
              <LinkButton {...backProps} />
            </View>
            <Button
              icon={Navigation}
              label={TEXT.visit.directions}
              onPress={startDriving}
            />
          </>
        ) : (
          <Button {...backProps} />
        )}
      </ActionBar>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
