import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import {
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useColumnStyle } from '../hooks/useColumnStyle';
import { createStyles, spacing, type Tone } from '../utils/theme';
import AppText from './AppText';
import Icon, { type IconSource } from './Icon';
import IconCircle from './IconCircle';
import Touchable from './Touchable';

const MIN_TEXT_WIDTH = 105;

export interface ListRowProps
  extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: ReactNode;
  subtitle?: ReactNode;
  /** Drawn in a circle of `tone`, or plain when there is no tone. */
  icon?: IconSource;
  tone?: Tone;
  leading?: ReactNode;
  /** Short secondary text at the right. */
  value?: string;
  trailing?: ReactNode;
  onPress?(): void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  hasChevron = false,
  isDestructive = false,
  style,
  ...accessibilityProps
}: ListRowProps) {
  const styles = useStyles();
  const textColumn = useColumnStyle(MIN_TEXT_WIDTH);
  const rowStyle = [styles.row, !!subtitle && styles.twoLines, style];
  const content = (
    <>
      {leading}
      {icon &&
        (tone ? (
          <IconCircle icon={icon} tone={tone} size={subtitle ? 40 : 32} />
        ) : (
          <Icon source={icon} color={isDestructive ? 'danger' : 'primary'} />
        ))}
      <View style={styles.body}>
        <View style={[styles.text, textColumn]}>
          <AppText
            variant="bodyStrong"
            weight={subtitle ? 'semibold' : 'medium'}
            color={isDestructive ? 'danger' : 'textPrimary'}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="subhead" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText variant="subhead" color="textSecondary" style={styles.value}>
            {value}
          </AppText>
        ) : null}
        {trailing}
      </View>
      {hasChevron && <Icon source={ChevronRight} size={18} />}
    </>
  );
  return onPress ? (
    <Touchable
      {...accessibilityProps}
      onPress={onPress}
      style={rowStyle}
      pressedStyle={styles.pressed}
    >
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  twoLines: { minHeight: 72, paddingVertical: spacing.sm },
  pressed: { backgroundColor: colors.surfaceMuted },
  // The trailing part moves under the text when both do not fit.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: {
    paddingVertical: spacing.xxs,
    gap: spacing.xxs,
  },
  value: { maxWidth: '100%' },
}));
