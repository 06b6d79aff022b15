import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import moment from 'moment';
import { View } from 'react-native';
import { AppText, IconButton } from '..';
import { TEXT } from '../../constant/text';
import { addMonths } from '../../domain/months';
import { useServices } from '../../hooks/useServices';
import { COMPACT_FONT_SCALE, createStyles, radius } from '../../utils/theme';

interface MonthSelectorProps {
  month: string;
  maxMonth: string;
  onChange(month: string): void;
}

export default function MonthSelector({
  month,
  maxMonth,
  onChange,
}: MonthSelectorProps) {
  const styles = useStyles();
  const { haptics } = useServices();

  function changeMonth(monthCount: number) {
    haptics.trigger('selection');
    onChange(addMonths(month, monthCount));
  }

  return (
    <View style={styles.selector}>
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        label={TEXT.common.previousMonth}
        onPress={() => changeMonth(-1)}
      />
      <AppText
        variant="label"
        isCentered
        aria-live="polite"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.month}
      >
        {moment(month).format('MMM YYYY')}
      </AppText>
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label={TEXT.common.nextMonth}
        isDisabled={month >= maxMonth}
        onPress={() => changeMonth(1)}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  selector: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  month: { minWidth: 66 },
}));
