import { createStyles } from '../utils/theme';
import Card from './Card';
import SelectionRow, { type SelectionRowProps } from './SelectionRow';

type OptionCardProps = Omit<
  SelectionRowProps,
  'kind' | 'onChange' | 'style'
> & { onSelect(): void };

export default function OptionCard({ onSelect, ...rowProps }: OptionCardProps) {
  const styles = useStyles();
  return (
    <Card isPadded={false} style={rowProps.isSelected && styles.selected}>
      <SelectionRow
        {...rowProps}
        kind="radio"
        onChange={onSelect}
        style={rowProps.subtitle ? styles.tall : styles.short}
      />
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  selected: {
    borderColor: colors.primary,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  short: { minHeight: 54 },
  tall: { minHeight: 76 },
}));
