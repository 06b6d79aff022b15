import moment from 'moment';
import type { DateOrder } from '../../../actions/patients/importActions';
import { ListGroup, SectionHeader, SelectionRow } from '../../../components';
import { TEXT } from '../../../constant/text';

const DATE_FORMATS: Record<DateOrder, string> = {
  month_first: 'MM DD',
  day_first: 'DD MM',
};

interface DateOrderChoiceProps {
  /** A numeric date from the file that is valid in both orders. */
  example: string;
  value: DateOrder | null;
  onChange(order: DateOrder): void;
}

export default function DateOrderChoice({
  example,
  value,
  onChange,
}: DateOrderChoiceProps) {
  const text = TEXT.imports.dateOrder;
  return (
    <>
      <SectionHeader isLarge title={text.formatQuestion(example)} />
      <ListGroup>
        {(Object.keys(DATE_FORMATS) as DateOrder[]).map(order => (
          <SelectionRow
            key={order}
            kind="radio"
            title={moment(example, DATE_FORMATS[order]).format('MMMM D')}
            subtitle={text[order]}
            isSelected={order === value}
            onChange={() => onChange(order)}
          />
        ))}
      </ListGroup>
    </>
  );
}
