import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState } from 'react';
import type {
  ImportField,
  ImportPreview,
} from '../../../actions/patients/importActions';
import {
  Badge,
  BottomSheet,
  ListGroup,
  ListRow,
  SelectionRow,
} from '../../../components';
import { TEXT } from '../../../constant/text';
import { useSetting } from '../../../hooks/useSession';

const FIELD_OPTIONS = [
  null,
  ...(Object.keys(TEXT.imports.fields) as ImportField[]),
];
const MAX_LISTED_HEADER_COUNT = 4;

interface ColumnMappingProps {
  preview: ImportPreview;
  onChange(fields: (ImportField | null)[]): void;
}

function getFieldLabel(field: ImportField | null): string {
  return field ? TEXT.imports.fields[field] : TEXT.imports.columns.skip;
}

export default function ColumnMapping({
  preview,
  onChange,
}: ColumnMappingProps) {
  const text = TEXT.imports.columns;
  const isBillingEnabled = useSetting('billingEnabled');
  const [isExpanded, setIsExpanded] = useState(
    preview.missingFields.length > 0,
  );
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const isShown = (field: ImportField | null) =>
    isBillingEnabled || field !== 'payer';
  const columns = preview.columns
    .map((column, index) => ({
      ...column,
      index,
      title: column.header || text.formatUnnamed(index + 1),
    }))
    .filter(column => isShown(column.field))
    .filter(column => column.header || column.example);
  const leftOutTitles = columns.flatMap(({ field, title }) =>
    field ? [] : title,
  );
  const edited = columns.find(column => column.index === editedIndex);

  function assignField(chosenField: ImportField | null) {
    setEditedIndex(null);
    onChange(
      preview.columns.map(({ field }, index) => {
        if (index === editedIndex) {
          return chosenField;
        }
        return field === chosenField ? null : field;
      }),
    );
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Columns3}
          tone="primary"
          title={text.formatSummary(
            columns.length - leftOutTitles.length,
            columns.length,
          )}
          subtitle={
            leftOutTitles.length > 0 &&
            leftOutTitles.length <= MAX_LISTED_HEADER_COUNT
              ? text.formatLeftOut(leftOutTitles)
              : text.review
          }
          hasChevron={!isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded &&
          columns.map(({ index, title, example, field }) => (
            <ListRow
              key={index}
              title={title}
              subtitle={example}
              trailing={
                <Badge
                  label={getFieldLabel(field)}
                  tone={field ? 'info' : 'neutral'}
                />
              }
              hasChevron
              onPress={() => setEditedIndex(index)}
            />
          ))}
      </ListGroup>
      <BottomSheet
        isOpen={edited !== undefined}
        onClose={() => setEditedIndex(null)}
        title={edited?.title}
        subtitle={edited?.example && text.formatExample(edited.example)}
      >
        <ListGroup>
          {FIELD_OPTIONS.filter(isShown).map(field => (
            <SelectionRow
              key={field}
              kind="radio"
              title={getFieldLabel(field)}
              isSelected={field === edited?.field}
              onChange={() => assignField(field)}
            />
          ))}
        </ListGroup>
      </BottomSheet>
    </>
  );
}
