import { StyleSheet, View } from 'react-native';
import { spacing, TONES, useTheme, type Tone } from '../../utils/theme';
import AppText from '../AppText';
import Icon, { type IconSource } from '../Icon';
import LinkButton, { type LinkButtonProps } from '../LinkButton';

interface SectionNoticeProps {
  tone: Tone;
  icon: IconSource;
  title: string;
  message: string;
  links: Pick<LinkButtonProps, 'label' | 'onPress'>[];
}

/** A tinted strip at the foot of a card. */
export default function SectionNotice({
  tone,
  icon,
  title,
  message,
  links,
}: SectionNoticeProps) {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[tint] }]}>
      <View style={styles.icon}>
        <Icon source={icon} color={color} size={16} />
      </View>
      <View style={styles.body}>
        <AppText variant="subhead">
          <AppText variant="label">{title}</AppText> {message}
        </AppText>
        <View style={styles.links}>
          {links.map(link => (
            <LinkButton key={link.label} {...link} color={color} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  icon: { paddingTop: spacing.xxs },
  body: { flex: 1 },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});
