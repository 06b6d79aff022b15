import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import { AppText, Banner, SelectionRow } from '../../components';
import { TEXT } from '../../constant/text';
import type { ListedChange } from '../../database/syncOverviewRepository';
import type { Units } from '../../domain/records';
import { isSigned, readField } from '../../domain/syncRules';
import {
  createStyles,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from '../../utils/theme';
import { formatFieldValue } from './describeChange';

interface EditComparisonProps {
  change: ListedChange;
  fields: string[];
  units: Units;
  /** Null when the fields can only be restored together. */
  selectedFields: string[] | null;
  onSelect(fields: string[]): void;
}

function selectNotice({ otherState }: ListedChange, differenceCount: number) {
  const text = TEXT.sync.replaced;
  if (!otherState) {
    return text.deleted;
  }
  if (isSigned(otherState)) {
    return text.signed;
  }
  return differenceCount === 0 ? text.noDifference : null;
}

/** Each field that Restore would change: the user's value over the current one. */
export default function EditComparison({
  change,
  fields,
  units,
  selectedFields,
  onSelect,
}: EditComparisonProps) {
  const styles = useStyles();
  const notice = selectedFields
    ? TEXT.sync.replaced.chooseFields
    : selectNotice(change, fields.length);
  const renderValue = (field: string, label: string, record: object) => (
    <View style={[styles.value, record === change.payload && styles.ownValue]}>
      <AppText variant="captionSmall" color="textSecondary">
        {label}
      </AppText>
      <AppText selectable>
        {formatFieldValue(field, readField(record, field), units)}
      </AppText>
    </View>
  );
  return (
    <>
      {notice && <Banner tone="neutral" icon={Info} title={notice} />}
      {fields.map(field => (
        <View key={field} style={styles.field}>
          {selectedFields ? (
            <SelectionRow
              kind="checkbox"
              title={TEXT.sync.fieldLabels[field] ?? ''}
              isSelected={selectedFields.includes(field)}
              style={styles.choice}
              onChange={isSelected =>
                onSelect(
                  isSelected
                    ? [...selectedFields, field]
                    : selectedFields.filter(each => each !== field),
                )
              }
            />
          ) : (
            <AppText role="heading" variant="label">
              {TEXT.sync.fieldLabels[field]}
            </AppText>
          )}
          {renderValue(field, TEXT.sync.replaced.yours, change.payload)}
          {change.otherState &&
            renderValue(field, TEXT.sync.replaced.current, change.otherState)}
        </View>
      ))}
    </>
  );
}

const useStyles = createStyles(colors => ({
  field: { gap: spacing.sm },
  choice: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  value: {
    gap: spacing.xxs,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
  ownValue: { backgroundColor: colors.warningTint },
}));
