import { StyleSheet, View } from 'react-native';
import { radius, spacing, TONES, useTheme, type Tone } from '../utils/theme';
import AppText from './AppText';
import FadeIn from './FadeIn';
import Icon, { type IconSource } from './Icon';
import LinkButton, { type LinkButtonProps } from './LinkButton';

interface BannerProps {
  tone: Tone;
  icon: IconSource;
  title: string;
  message?: string;
  links?: Pick<LinkButtonProps, 'label' | 'icon' | 'onPress'>[];
}

export default function Banner({
  tone,
  icon,
  title,
  message,
  links = [],
}: BannerProps) {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <FadeIn
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[tint] }]}
    >
      <Icon source={icon} color={color} />
      <View style={styles.body}>
        <AppText variant="label">{title}</AppText>
        {message ? <AppText variant="subhead">{message}</AppText> : null}
        {links.length > 0 && (
          <View style={styles.links}>
            {links.map(link => (
              <LinkButton
                key={link.label}
                {...link}
                color={tone === 'neutral' ? 'primary' : color}
              />
            ))}
          </View>
        )}
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radius.lg,
  },
  body: { flex: 1, gap: spacing.xxs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginBottom: -spacing.sm,
  },
});
