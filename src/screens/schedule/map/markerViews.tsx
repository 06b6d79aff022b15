import { StyleSheet, View } from 'react-native';
import Svg, { Circle as SvgCircle, Path } from 'react-native-svg';
import { AppText, Badge, Circle } from '../../../components';
import {
  createStyles,
  MIN_TOUCH_SIZE,
  radius,
  useTheme,
  type ColorName,
} from '../../../utils/theme';

const PIN_PATH =
  'M17 41.5C10 33 1.5 26.5 1.5 17a15.5 15.5 0 0 1 31 0c0 9.5-8.5 16-15.5 24.5Z';
const PIN_VIEW_BOX = { width: 34, height: 43 };

export const PIN_WIDTHS = { patient: 20, stop: 34, current: 48 };

/** The marker's frame, which is never smaller than a touch target. */
export function getPinFrame(pinWidth: number) {
  const pinHeight = (pinWidth * PIN_VIEW_BOX.height) / PIN_VIEW_BOX.width;
  return {
    width: Math.max(MIN_TOUCH_SIZE, pinWidth),
    height: Math.max(MIN_TOUCH_SIZE, Math.ceil(pinHeight)),
  };
}

interface PinProps {
  width: number;
  color: ColorName;
  number?: number;
}

/** Its tip is at the bottom center of the frame. */
export function Pin({ width, color, number }: PinProps) {
  const { colors } = useTheme();
  const height = (width * PIN_VIEW_BOX.height) / PIN_VIEW_BOX.width;
  return (
    <View style={[styles.pinFrame, getPinFrame(width)]}>
      <View>
        <Svg
          width={width}
          height={height}
          viewBox={`0 0 ${PIN_VIEW_BOX.width} ${PIN_VIEW_BOX.height}`}
        >
          <Path
            d={PIN_PATH}
            fill={colors[color]}
            stroke={colors.surface}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {number === undefined && (
            <SvgCircle cx={17} cy={17} r={5.5} fill={colors.surface} />
          )}
        </Svg>
        {number !== undefined && (
          <AppText
            weight="bold"
            color="onPrimary"
            isCentered
            allowFontScaling={false}
            style={[
              StyleSheet.absoluteFill,
              { fontSize: width * 0.46, lineHeight: width },
            ]}
          >
            {number}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function ClusterBubble({ count }: { count: number }) {
  return (
    <View style={styles.centered}>
      <View style={useThemedStyles().bubble}>
        <AppText
          variant="captionSmall"
          color="primary"
          allowFontScaling={false}
        >
          {count}
        </AppText>
      </View>
    </View>
  );
}

export function PositionDot() {
  return (
    <View style={styles.centered}>
      <View style={[StyleSheet.absoluteFill, useThemedStyles().halo]} />
      <Circle size={18} color="onEmphasis">
        <Circle size={12} color="info" />
      </Circle>
    </View>
  );
}

export function TrafficLabel({ label }: { label: string }) {
  return (
    <View style={styles.centered}>
      <Badge label={label} tone="warning" />
    </View>
  );
}

const styles = StyleSheet.create({
  pinFrame: { alignItems: 'center', justifyContent: 'flex-end' },
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

const useThemedStyles = createStyles(colors => ({
  bubble: {
    minWidth: 30,
    height: 30,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  halo: {
    borderRadius: radius.full,
    backgroundColor: colors.info,
    opacity: 0.18,
  },
}));
