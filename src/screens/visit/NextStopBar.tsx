import Navigation from 'lucide-react-native/icons/navigation';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionBar, AppText, Button, LinkButton } from '../../components';
import DoubleTapGuard from '../../components/visit/DoubleTapGuard';
import { TEXT } from '../../constant/text';
import { listDayEntries } from '../../database/appointmentRepository';
import type { Database } from '../../database/Database';
import { buildDayStops, findCurrentStop } from '../../domain/dayPlan';
import { computeHaversineMeters, type Coordinate } from '../../domain/distance';
import { formatPatientName } from '../../domain/names';
import { useCurrentDate } from '../../hooks/useCurrentTime';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession, useSetting } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';
import { formatTime } from '../../utils/format';
import { spacing } from '../../utils/theme';
import { formatDrive } from '../schedule/formatDrive';
import { useStartRoute } from '../schedule/useStartRoute';

const NEXT_STOP_TABLES = ['appointments', 'patients', 'route_legs'];

interface NextStopBarProps {
  /** The pin of the visit that has just ended. */
  origin: Coordinate | null;
}

/** Leads from a visit that has just ended to the day's next one. */
export default function NextStopBar({ origin }: NextStopBarProps) {
  const navigation = useAppNavigation();
  const { userId } = useSession();
  const date = useCurrentDate();
  const units = useSetting('units');
  const [startRoute] = useStartRoute();
  const load = useCallback(
    async (database: Database) =>
      findCurrentStop(
        buildDayStops(await listDayEntries(database, userId, date)),
      ) ?? null,
    [userId, date],
  );
  const { data: stop } = useLocalQuery(NEXT_STOP_TABLES, load);
  // After a visit out of order, the planned drive starts somewhere else.
  const leg = stop?.leg;
  const drive =
    origin && leg?.from && computeHaversineMeters(origin, leg.from) === 0
      ? formatDrive(leg, units)
      : null;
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
                  numberOfLines={2}
                >
                  {[
                    formatTime(stop.appointment.start),
                    drive ?? stop.patient.city,
                  ]
                    .filter(Boolean)
                    .join(' · ')}
                </AppText>
              </View>
              <LinkButton {...backProps} />
            </View>
            <Button
              icon={Navigation}
              label={TEXT.visit.directions}
              onPress={() => startRoute(stop)}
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
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
