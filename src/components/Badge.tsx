import { StyleSheet, View } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  radius,
  spacing,
  TONES,
  useTheme,
  type Tone,
} from '../utils/theme';
import AppText from './AppText';
import Icon, { type IconSource } from './Icon';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconSource;
}

export default function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      {icon && <Icon source={icon} color={color} size={13} />}
      <AppText
        variant="captionSmall"
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
  },
});
