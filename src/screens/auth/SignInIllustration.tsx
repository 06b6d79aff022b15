import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../utils/theme';

/** A car at the curb of a house, under a speech bubble. Drawn on `surfaceEmphasis`. */
export default function SignInIllustration() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 390 190">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <G stroke={colors.borderEmphasis} strokeWidth={2}>
            <Path d="M26 150v-46l32-26 32 26v46M50 150v-26h16v26M112 150v-22" />
            <Circle cx={112} cy={114} r={14} />
          </G>
          <G stroke={colors.onEmphasisSecondary} strokeWidth={2.5}>
            <Path d="M282 132V76l42-34 42 34v56M313 132V98h22v34" />
            <Circle cx={324} cy={74} r={6} />
          </G>
          <Path
            d="M-4 152H252q6 0 6-6v-6q0-6 6-6H394"
            stroke={colors.accent}
            strokeWidth={5}
          />
          <G
            transform="translate(146 74) scale(3.833)"
            stroke={colors.onEmphasis}
            strokeWidth={0.75}
          >
            <Path d="M19 17h2c.6 0 1-.4 1-1v-3c0-.9-.7-1.7-1.5-1.9C18.7 10.6 16 10 16 10s-1.3-1.4-2.2-2.3c-.5-.4-1.1-.7-1.8-.7H5c-.6 0-1.1.4-1.4.9l-1.4 2.9A3.7 3.7 0 0 0 2 12v4c0 .6.4 1 1 1h2M9 17h6" />
            <Circle cx={7} cy={17} r={2} />
            <Circle cx={17} cy={17} r={2} />
          </G>
          <Path
            d="M152 30h80a18 18 0 0 1 18 18v4a18 18 0 0 1-18 18h-31l-9 10-9-10h-31a18 18 0 0 1-18-18v-4a18 18 0 0 1 18-18z"
            fill={colors.onEmphasis}
          />
          <Path
            d="M152 48v4M160 45v10M168 41v18M176 46v8M184 39v22M192 43v14M200 47v6M208 42v16M216 40v20M224 46v8M232 48.5v3"
            stroke={colors.surfaceEmphasis}
            strokeWidth={4}
          />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 390 / 190 },
});
