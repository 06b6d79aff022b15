import moment from 'moment';
import { useEffect, useMemo, useState } from 'react';
import { Animated, Easing, PanResponder, StyleSheet, View } from 'react-native';
import { AppText, Circle, Touchable } from '../../../components';
import { TEXT } from '../../../constant/text';
import { addDays, toLocalDate } from '../../../domain/dates';
import { useCurrentDate } from '../../../hooks/useCurrentTime';
import { useReduceMotion } from '../../../hooks/useReduceMotion';
import { useServices } from '../../../hooks/useServices';
import {
  COMPACT_FONT_SCALE,
  createStyles,
  radius,
  spacing,
} from '../../../utils/theme';
import IndexTransition from './IndexTransition';
import { useVisitDates } from './useDay';

const DAYS_PER_WEEK = 7;
const SLIDE_MS = 180;
const SWIPE_START_DISTANCE = 12;
const SWIPE_COMMIT_DISTANCE = 48;

interface WeekStripProps {
  date: string;
  onChange(date: string): void;
}

function SelectionIndicator({ index }: { index: number }) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.week]}>
      {Array.from({ length: DAYS_PER_WEEK }, (_, dayOffset) =>
        dayOffset === index ? (
          <IndexTransition
            key="indicator"
            index={index}
            durationMs={SLIDE_MS}
            isHorizontal
            style={styles.slot}
          >
            <View style={styles.indicator} />
          </IndexTransition>
        ) : (
          <View key={dayOffset} style={styles.slot} />
        ),
      )}
    </View>
  );
}

interface DayButtonProps {
  day: string;
  isSelected: boolean;
  isToday: boolean;
  hasVisits: boolean;
  onSelect(day: string): void;
}

function DayButton({
  day,
  isSelected,
  isToday,
  hasVisits,
  onSelect,
}: DayButtonProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const label = moment(day).format('dddd, MMMM D');
  return (
    <Touchable
      aria-label={hasVisits ? TEXT.schedule.formatDayWithVisits(label) : label}
      aria-selected={isSelected}
      onPress={() => {
        haptics.trigger('selection');
        onSelect(day);
      }}
      style={styles.slot}
    >
      <View style={[styles.day, isToday && !isSelected && styles.today]}>
        <AppText
          variant="captionSmall"
          weight="medium"
          color={isSelected ? 'onPrimary' : 'textSecondary'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {moment(day).format('ddd')}
        </AppText>
        <AppText
          variant="headline"
          color={isSelected ? 'onPrimary' : 'textPrimary'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {moment(day).date()}
        </AppText>
        <View style={styles.dot}>
          {hasVisits && (
            <Circle
              size={4}
              color={isSelected ? 'onPrimary' : 'borderStrong'}
            />
          )}
        </View>
      </View>
    </Touchable>
  );
}

export default function WeekStrip({ date, onChange }: WeekStripProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const currentDate = useCurrentDate();
  const isMotionReduced = useReduceMotion();
  const firstDate = toLocalDate(moment(date).startOf('week'));
  const visitDates = useVisitDates(firstDate, DAYS_PER_WEEK);
  const [offset] = useState(() => new Animated.Value(0));
  const [swipeCount, setSwipeCount] = useState(0);

  useEffect(() => {
    Animated.timing(offset, {
      toValue: 0,
      duration: isMotionReduced ? 0 : SLIDE_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: true,
    }).start();
  }, [offset, swipeCount, isMotionReduced]);

  const { panHandlers } = useMemo(() => {
    function endSwipe(distance: number) {
      if (Math.abs(distance) >= SWIPE_COMMIT_DISTANCE) {
        // The new week slides in from the other side.
        offset.setValue(-distance);
        haptics.trigger('selection');
        onChange(addDays(date, -Math.sign(distance) * DAYS_PER_WEEK));
      }
      setSwipeCount(count => count + 1);
    }
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        Math.abs(dx) > Math.max(SWIPE_START_DISTANCE, Math.abs(dy)),
      onPanResponderMove: (_event, { dx }) => offset.setValue(dx),
      onPanResponderTerminationRequest: () => false,
      onPanResponderRelease: (_event, { dx }) => endSwipe(dx),
      onPanResponderTerminate: () => endSwipe(0),
    });
  }, [date, haptics, offset, onChange]);

  return (
    <View {...panHandlers} style={styles.frame}>
      <Animated.View
        style={[styles.week, { transform: [{ translateX: offset }] }]}
      >
        <SelectionIndicator index={moment(date).weekday()} />
        {Array.from({ length: DAYS_PER_WEEK }, (_, dayOffset) => {
          const day = addDays(firstDate, dayOffset);
          return (
            <DayButton
              key={day}
              day={day}
              isSelected={day === date}
              isToday={day === currentDate}
              hasVisits={visitDates?.has(day) ?? false}
              onSelect={onChange}
            />
          );
        })}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  // Selecting text would cancel the swipe.
  frame: { userSelect: 'none', overflow: 'hidden', marginBottom: spacing.sm },
  week: { flexDirection: 'row', justifyContent: 'center' },
  slot: { width: '13.2%', minWidth: 44, paddingHorizontal: spacing.xxs },
  day: {
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radius.lg,
  },
  today: { backgroundColor: colors.primaryTint },
  indicator: {
    flex: 1,
    borderRadius: radius.lg,
    backgroundColor: colors.primary,
  },
  dot: { height: 4 },
}));
