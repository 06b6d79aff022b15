import { useEffect, useState } from 'react';
import {
  Animated,
  Easing,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { useServices } from '../hooks/useServices';
import {
  COMPACT_FONT_SCALE,
  createStyles,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from '../utils/theme';
import AppText from './AppText';
import FadeIn from './FadeIn';
import Icon, { type IconSource } from './Icon';
import Touchable from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  /** An option with an icon shows only the icon. */
  options: readonly { value: Value; label: string; icon?: IconSource }[];
  value: Value;
  onChange(value: Value): void;
  /** Segments are equally wide: inside a row, give the control a width. */
  style?: StyleProp<ViewStyle>;
}

export default function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { haptics } = useServices();
  const isMotionReduced = useReduceMotion();
  const selectedIndex = options.findIndex(option => option.value === value);
  const [position] = useState(() => new Animated.Value(selectedIndex));
  const [segmentWidth, setSegmentWidth] = useState(0);

  useEffect(() => {
    Animated.timing(position, {
      toValue: selectedIndex,
      duration: isMotionReduced ? 0 : 180,
      easing: Easing.out(Easing.quad),
      useNativeDriver: true,
    }).start();
  }, [position, selectedIndex, isMotionReduced]);

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, style]}
      onLayout={event =>
        setSegmentWidth(event.nativeEvent.layout.width / options.length)
      }
    >
      <Animated.View
        style={[
          styles.indicatorSlot,
          {
            width: segmentWidth,
            transform: [
              { translateX: Animated.multiply(position, segmentWidth) },
            ],
          },
        ]}
      >
        {isMotionReduced ? (
          <FadeIn key={selectedIndex} style={styles.indicator} />
        ) : (
          <View style={styles.indicator} />
        )}
      </Animated.View>
      {options.map(option => {
        const color = option.value === value ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => {
              haptics.trigger('selection');
              onChange(option.value);
            }}
            style={styles.segment}
          >
            {option.icon ? (
              <Icon source={option.icon} color={color} />
            ) : (
              <AppText
                variant="label"
                color={color}
                isCentered
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {option.label}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.full,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicatorSlot: { position: 'absolute', top: 0, bottom: 0, padding: 3 },
  indicator: {
    flex: 1,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceSelected,
    boxShadow: '0 1px 3px rgba(20, 32, 42, 0.16)',
  },
}));
