import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Navigation from 'lucide-react-native/icons/navigation';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionBar,
  AppText,
  Button,
  ButtonRow,
  Card,
  EmptyState,
  LinkButton,
  ScreenScroll,
  SectionHeader,
  showToast,
} from '../../../components';
import UnsignedNotesPrompt from '../../../components/notes/UnsignedNotesPrompt';
import { TEXT } from '../../../constant/text';
import { computeDayTotals, findCurrentStop } from '../../../domain/dayPlan';
import { useActiveVisit } from '../../../hooks/useActiveVisit';
import { useCurrentDate } from '../../../hooks/useCurrentTime';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSubscriptionGate } from '../../../hooks/useSubscriptionGate';
import { useAppNavigation } from '../../../navigation/routes';
import { spacing } from '../../../utils/theme';
import { useStartRoute } from '../useStartRoute';
import DaySummary from './DaySummary';
import IndexTransition from './IndexTransition';
import RouteLegRow from './RouteLegRow';
import type { Day } from './useDay';
import { useStopReveal } from './useStopReveal';
import VisitCard from './VisitCard';
import VisitSheet from './VisitSheet';

const REORDER_MS = 300;
// The stops that fit under the summary without scrolling.
const VISIBLE_STOP_COUNT = 3;

interface DayListProps {
  day: Day;
  onAddVisit(): void;
}

function EmptyDay({ day, onAddVisit }: DayListProps) {
  const { today, otherDay, message } = TEXT.schedule.empty;
  return (
    <>
      <Card isPadded={false} style={styles.promptCard}>
        <UnsignedNotesPrompt />
      </Card>
      <EmptyState
        icon={CalendarPlus}
        title={day.date === useCurrentDate() ? today : otherDay}
        message={message}
      />
      <ActionBar isPlain>
        <Button
          label={TEXT.schedule.newVisit}
          icon={Plus}
          onPress={onAddVisit}
        />
      </ActionBar>
    </>
  );
}

function Timeline({ day: { date, stops, drivenMeters } }: { day: Day }) {
  const navigation = useAppNavigation();
  const runGated = useSubscriptionGate();
  const currentDate = useCurrentDate();
  const isOnline = useIsOnline();
  const hasActiveVisit = Boolean(useActiveVisit());
  const isNarrowScreen = useIsNarrowScreen();
  const [startRoute, isStarting] = useStartRoute();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const { scrollRef, revealStop } = useStopReveal();

  const text = TEXT.schedule;
  const totals = computeDayTotals(stops);
  const currentStop = date === currentDate ? findCurrentStop(stops) : undefined;
  const canOptimize =
    date >= currentDate &&
    stops.filter(stop => stop.appointment.status === 'scheduled').length > 1;
  const isOptimizeInList = hasActiveVisit || (isNarrowScreen && currentStop);
  const optimizeProps = {
    label: text.optimize.title,
    icon: isOnline ? Sparkles : CloudOff,
    onPress: () =>
      isOnline
        ? runGated(() => navigation.navigate('Optimize', { date }))
        : showToast({ message: text.optimize.needsConnection, isError: true }),
  };
  const footnote =
    !isOnline && !totals.remaining && totals.visitCount > 1
      ? text.legsOffline
      : totals.source && text.legSources[totals.source];

  return (
    <>
      <ScreenScroll ref={scrollRef}>
        <DaySummary totals={totals} drivenMeters={drivenMeters} />
        {canOptimize && isOptimizeInList && (
          <View style={styles.listHeader}>
            <SectionHeader
              title={text.formatVisitsLeft(
                totals.visitCount - totals.completedCount,
              )}
              trailing={<LinkButton {...optimizeProps} />}
            />
          </View>
        )}
        <View>
          {stops.map((stop, index) => (
            <IndexTransition
              durationMs={REORDER_MS}
              key={stop.appointment.id}
              index={index}
              onLayout={event =>
                stop === currentStop &&
                index >= VISIBLE_STOP_COUNT &&
                revealStop(stop.appointment.id, event)
              }
            >
              {index > 0 && <RouteLegRow leg={stop.leg} />}
              <VisitCard
                stop={stop}
                isCurrent={stop === currentStop}
                onPress={() => setSelectedId(stop.appointment.id)}
              />
            </IndexTransition>
          ))}
        </View>
        {footnote && (
          <AppText variant="caption" color="textSecondary" isCentered>
            {footnote}
          </AppText>
        )}
      </ScreenScroll>
      {!hasActiveVisit && (canOptimize || currentStop) && (
        <ActionBar>
          <ButtonRow>
            {canOptimize && !isOptimizeInList && (
              <Button
                {...optimizeProps}
                variant={isOnline ? 'secondary' : 'outline'}
                isFlexible
              />
            )}
            {currentStop && (
              <Button
                label={text.startRoute}
                icon={Navigation}
                isFlexible
                isLoading={isStarting}
                onPress={() => startRoute(currentStop)}
              />
            )}
          </ButtonRow>
        </ActionBar>
      )}
      <VisitSheet
        stop={stops.find(stop => stop.appointment.id === selectedId)}
        onClose={() => setSelectedId(null)}
      />
    </>
  );
}

export default function DayList(props: DayListProps) {
  return props.day.stops.length === 0 ? (
    <EmptyDay {...props} />
  ) : (
    <Timeline day={props.day} />
  );
}

const styles = StyleSheet.create({
  // Without a border, the card takes no space while the prompt renders nothing.
  promptCard: { marginHorizontal: spacing.lg, borderWidth: 0 },
  listHeader: { marginVertical: -spacing.sm },
});
