import { useState, type ReactNode } from 'react';
import {
  BottomSheet,
  ListGroup,
  ListRow,
  SelectionRow,
} from '../../components';
import type { ListRowProps } from '../../components/ListRow';

interface ChoiceRowProps<Value> extends Pick<ListRowProps, 'icon' | 'tone'> {
  title: string;
  valueLabel: string;
  sheetSubtitle: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** Shown in the sheet, under the options. */
  children?: ReactNode;
}

/** A settings row that opens a sheet with one choice. */
export default function ChoiceRow<Value extends string | number>({
  title,
  valueLabel,
  sheetSubtitle,
  options,
  value,
  onChange,
  children,
  ...iconProps
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        {...iconProps}
        title={title}
        value={valueLabel}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        subtitle={sheetSubtitle}
      >
        <ListGroup>
          {options.map(option => (
            <SelectionRow
              key={option.value}
              kind="radio"
              title={option.label}
              isSelected={option.value === value}
              onChange={() => {
                onChange(option.value);
                setIsOpen(false);
              }}
            />
          ))}
        </ListGroup>
        {children}
      </BottomSheet>
    </>
  );
}
