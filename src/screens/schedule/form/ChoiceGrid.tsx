import { View } from 'react-native';
import { AppText, Touchable } from '../../../components';
import { useServices } from '../../../hooks/useServices';
import { COMPACT_FONT_SCALE, createStyles, radius } from '../../../utils/theme';

const CELL_PADDING = 3;

interface ChoiceGridProps {
  role: 'radio' | 'checkbox';
  columnCount: number;
  options: { value: number; label: string; accessibilityLabel: string }[];
  selectedValues: number[];
  onPress(value: number): void;
}

export default function ChoiceGrid({
  role,
  columnCount,
  options,
  selectedValues,
  onPress,
}: ChoiceGridProps) {
  const styles = useStyles();
  const { haptics } = useServices();
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <View style={styles.grid}>
      {options.map(({ value, label, accessibilityLabel }) => {
        const isSelected = selectedValues.includes(value);
        return (
          <Touchable
            key={value}
            role={role}
            aria-label={accessibilityLabel}
            aria-checked={isSelected}
            onPress={() => {
              haptics.trigger('selection');
              onPress(value);
            }}
            style={[styles.cell, { width }]}
          >
            <View style={[styles.tile, isSelected && styles.selected]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'onPrimary' : 'textPrimary'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { minWidth: 44, padding: CELL_PADDING },
  tile: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
