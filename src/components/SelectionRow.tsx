import { useServices } from '../hooks/useServices';
import ListRow, { type ListRowProps } from './ListRow';
import SelectionMark from './SelectionMark';

export interface SelectionRowProps
  extends Pick<
    ListRowProps,
    'subtitle' | 'icon' | 'tone' | 'leading' | 'style'
  > {
  title: string;
  kind: 'radio' | 'checkbox' | 'switch';
  isSelected: boolean;
  onChange(isSelected: boolean): void;
}

/** A radio, checkbox or switch whose whole row is the target. */
export default function SelectionRow({
  kind,
  isSelected,
  onChange,
  ...rowProps
}: SelectionRowProps) {
  const { haptics } = useServices();
  return (
    <ListRow
      {...rowProps}
      role={kind}
      aria-checked={isSelected}
      onPress={() => {
        haptics.trigger('selection');
        onChange(kind === 'radio' || !isSelected);
      }}
      trailing={<SelectionMark kind={kind} isSelected={isSelected} />}
    />
  );
}
