import { StyleSheet, View } from 'react-native';
import { FormTextField } from '..';
import { TEXT } from '../../constant/text';
import { spacing } from '../../utils/theme';
import SuggestedTextField from './SuggestedTextField';
import type { TripFormControl } from './tripSchema';

const LABELS = TEXT.mileage.trip;

/** The purpose and destination of a drive without a visit. */
export default function TripDetailFields({
  control,
}: {
  control: TripFormControl;
}) {
  return (
    <>
      <SuggestedTextField
        control={control}
        name="purpose"
        label={LABELS.purpose}
        help={LABELS.purposeHelp}
        suggestions={LABELS.purposeSuggestions}
      />
      <View style={styles.row}>
        <FormTextField
          control={control}
          name="destinationCity"
          label={LABELS.city}
          autoCapitalize="words"
          style={styles.city}
        />
        <FormTextField
          control={control}
          name="destinationZip"
          label={LABELS.zip}
          keyboardType="number-pad"
          style={styles.zip}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  city: { flexGrow: 3, flexBasis: 150 },
  zip: { flexGrow: 1, flexBasis: 100 },
});
