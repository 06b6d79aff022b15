import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TEXT } from '../constant/text';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../utils/theme';
import AppText from './AppText';
import IconButton from './IconButton';

const BACK_ICONS = { back: ChevronLeft, close: X, minimize: ChevronDown };

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  backKind?: keyof typeof BACK_ICONS;
  onBack?(): void;
  trailing?: ReactNode;
}

export default function ScreenHeader({
  title,
  subtitle,
  backKind = 'back',
  onBack,
  trailing,
}: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={BACK_ICONS[backKind]}
        label={backKind === 'back' ? TEXT.common.back : TEXT.common.close}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.titles}>
        {title ? (
          <AppText
            role="heading"
            variant="headline"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText
            variant="caption"
            color="textSecondary"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  titles: { flex: 1 },
  trailing: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
