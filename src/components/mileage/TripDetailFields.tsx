import { StyleSheet, View } from 'react-native';
import { FormTextField } from '..';
import { TEXT } from '../../constant/text';
import { useColumnStyle } from '../../hooks/useColumnStyle';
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
  const cityColumn = useColumnStyle(150);
  const zipColumn = useColumnStyle(100);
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
          style={[cityColumn, styles.city]}
        />
        <FormTextField
          control={control}
          name="destinationZip"
          label={LABELS.zip}
          keyboardType="number-pad"
          style={zipColumn}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  city: { flexGrow: 3 },
});
