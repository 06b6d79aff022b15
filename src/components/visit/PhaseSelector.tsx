import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useEffect, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { AppText, Card, IconCircle, Touchable } from '..';
import { TEXT } from '../../constant/text';
import { getPhaseSeconds, PHASES, type Phase } from '../../domain/phases';
import type { Visit } from '../../domain/records';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { formatTimer } from '../../utils/format';
import { radius, spacing, TONES, useTheme } from '../../utils/theme';
import FadeIn from '../FadeIn';
import { PHASE_APPEARANCES } from './phaseAppearances';
import TimerText from './TimerText';

const SLIDE_MS = 240;
// In percent. "Documenting" is the longest label.
const SEGMENT_WIDTHS = [25, 23, 33, 19];
const SEGMENT_OFFSETS = [0, 25, 48, 81];
const TEXT_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.3,
  adjustsFontSizeToFit: true,
};

interface PhaseSelectorProps {
  visit: Visit;
  onAdvance(): void;
}

interface PhaseFillProps {
  phaseIndex: number;
}

function usePhaseColors(): string[] {
  const { colors } = useTheme();
  return PHASES.map(
    phase => colors[TONES[PHASE_APPEARANCES[phase].tone].color],
  );
}

function SlidingFill({ phaseIndex }: PhaseFillProps) {
  const phaseColors = usePhaseColors();
  const [position] = useState(() => new Animated.Value(phaseIndex));
  useEffect(() => {
    Animated.timing(position, {
      toValue: phaseIndex,
      duration: SLIDE_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    }).start();
  }, [phaseIndex, position]);
  const interpolate = (outputRange: string[]) =>
    position.interpolate({ inputRange: [0, 1, 2, 3], outputRange });
  const animatedStyle = {
    left: interpolate(SEGMENT_OFFSETS.map(offset => `${offset}%`)),
    width: interpolate(SEGMENT_WIDTHS.map(width => `${width}%`)),
    backgroundColor: interpolate(phaseColors),
  };
  return (
    <Animated.View testID="phase-fill" style={[styles.fill, animatedStyle]} />
  );
}

function FadingFill({ phaseIndex }: PhaseFillProps) {
  const phaseStyle = {
    left: `${SEGMENT_OFFSETS[phaseIndex]}%`,
    width: `${SEGMENT_WIDTHS[phaseIndex]}%`,
    backgroundColor: usePhaseColors()[phaseIndex],
  } as const;
  return (
    <FadeIn
      key={phaseIndex}
      testID="phase-fill"
      style={[styles.fill, phaseStyle]}
    />
  );
}

function PhaseContent({ visit, phase }: { visit: Visit; phase: Phase }) {
  const { icon, tone } = PHASE_APPEARANCES[phase];
  const offset = PHASES.indexOf(phase) - PHASES.indexOf(visit.phase);
  const isSkipped = phase === 'traveling' && !visit.hasTravel;
  const otherColor = offset < 0 ? 'textPrimary' : 'textSecondary';
  const color = offset === 0 ? 'onPrimary' : otherColor;
  const timeProps = { ...TEXT_PROPS, variant: 'label', color } as const;
  const pastIcon = isSkipped ? Minus : Check;
  return (
    <>
      <IconCircle
        size={44}
        icon={offset < 0 ? pastIcon : icon}
        tone={offset > 0 || isSkipped ? 'neutral' : tone}
        isSolid={offset === 0}
      />
      <AppText
        {...TEXT_PROPS}
        variant="caption"
        weight="semibold"
        color={color}
        style={styles.label}
      >
        {TEXT.visit.phases[phase]}
      </AppText>
      {phase !== 'done' &&
        (offset === 0 ? (
          <TimerText
            {...timeProps}
            getSeconds={timeMs => getPhaseSeconds(visit, phase, timeMs)}
          />
        ) : (
          <AppText {...timeProps} isTabular>
            {formatTimer(getPhaseSeconds(visit, phase, 0))}
          </AppText>
        ))}
    </>
  );
}

/** The next phase is a button; the others only show their time. */
export default function PhaseSelector({
  visit,
  onAdvance,
}: PhaseSelectorProps) {
  const phaseIndex = PHASES.indexOf(visit.phase);
  const PhaseFill = useReduceMotion() ? FadingFill : SlidingFill;
  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.row}>
        <PhaseFill phaseIndex={phaseIndex} />
        {PHASES.map((phase, index) => {
          const style = [styles.segment, { flex: SEGMENT_WIDTHS[index] }];
          const content = <PhaseContent visit={visit} phase={phase} />;
          return index === phaseIndex + 1 ? (
            <Touchable
              key={phase}
              aria-label={TEXT.visit.formatSwitchPhase(
                TEXT.visit.phases[phase],
              )}
              onPress={onAdvance}
              style={style}
            >
              {content}
            </Touchable>
          ) : (
            <View key={phase} accessible style={style}>
              {content}
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs, borderRadius: radius.xl },
  row: { flexDirection: 'row' },
  fill: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.lg },
  segment: { alignItems: 'center', paddingVertical: spacing.md },
  label: { marginTop: spacing.sm, paddingHorizontal: spacing.xxs },
});
