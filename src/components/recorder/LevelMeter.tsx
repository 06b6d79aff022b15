import { useEffect, useState } from 'react';
import { View } from 'react-native';
import type { Dictation } from '../../actions/notes/Dictation';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { createStyles, radius, spacing } from '../../utils/theme';

const BAR_COUNT = 47;
const BAR_WIDTH = 4;
const UPDATE_INTERVAL_MS = 80;
const SILENCE: readonly number[] = Array(BAR_COUNT).fill(0);

interface LevelMeterProps {
  dictation: Dictation;
  isRecording: boolean;
  height: number;
}

/** The recent input volume, newest at the right. */
export default function LevelMeter({
  dictation,
  isRecording,
  height,
}: LevelMeterProps) {
  const styles = useStyles();
  const isMotionReduced = useReduceMotion();
  const [levels, setLevels] = useState(SILENCE);

  useEffect(() => {
    if (!isRecording || isMotionReduced) {
      return;
    }
    let latestLevel = 0;
    const unsubscribe = dictation.levels.subscribe(level => {
      latestLevel = level;
    });
    const interval = setInterval(() => {
      const level = latestLevel;
      setLevels(previous =>
        level === 0 && !previous.some(Boolean)
          ? previous
          : [...previous.slice(1), level],
      );
    }, UPDATE_INTERVAL_MS);
    return () => {
      unsubscribe();
      clearInterval(interval);
      setLevels(SILENCE);
    };
  }, [dictation, isRecording, isMotionReduced]);

  return (
    <View aria-hidden style={[styles.meter, { height }]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            isRecording && styles.activeBar,
            { height: Math.max(BAR_WIDTH, level * height) },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
  bar: {
    width: BAR_WIDTH,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  activeBar: { backgroundColor: colors.phaseDocumenting },
}));
