import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Dictation } from '../../actions/notes/Dictation';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { spacing, useTheme } from '../../utils/theme';

const BAR_COUNT = 47;
const BAR_WIDTH = 4;
// A renderer may skip the caps of a line of length 0.
const MIN_LINE_LENGTH = 0.01;
const UPDATE_INTERVAL_MS = 80;
const SILENCE: readonly number[] = Array(BAR_COUNT).fill(0);

interface LevelMeterProps {
  dictation: Dictation;
  isRecording: boolean;
  height: number;
}

/** One vertical line for each level. Its round caps add BAR_WIDTH to its length. */
function buildBarsPath(
  levels: readonly number[],
  width: number,
  height: number,
): string {
  const step = (width - BAR_WIDTH) / (BAR_COUNT - 1);
  return levels
    .map((level, index) => {
      const length = Math.max(MIN_LINE_LENGTH, level * height - BAR_WIDTH);
      return `M${BAR_WIDTH / 2 + index * step} ${
        (height - length) / 2
      }v${length}`;
    })
    .join('');
}

/** The recent input volume, newest at the right. */
export default function LevelMeter({
  dictation,
  isRecording,
  height,
}: LevelMeterProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReduceMotion();
  const [levels, setLevels] = useState(SILENCE);
  const [width, setWidth] = useState(0);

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
    <View
      aria-hidden
      style={[styles.meter, { height }]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          <Path
            d={buildBarsPath(levels, width, height)}
            stroke={isRecording ? colors.phaseDocumenting : colors.borderStrong}
            strokeWidth={BAR_WIDTH}
            strokeLinecap="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ meter: { marginHorizontal: spacing.lg } });
