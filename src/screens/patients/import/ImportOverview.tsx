import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  ImportChoices,
  ImportPreview,
} from '../../../actions/patients/importActions';
import {
  AppText,
  Avatar,
  Banner,
  Card,
  ListGroup,
  ListRow,
  SectionHeader,
} from '../../../components';
import { TEXT } from '../../../constant/text';
import { formatPatientName } from '../../../domain/names';
import { formatLongDate } from '../../../utils/format';
import { COMPACT_FONT_SCALE, spacing } from '../../../utils/theme';
import ColumnMapping from './ColumnMapping';
import DateOrderChoice from './DateOrderChoice';

interface ImportOverviewProps {
  preview: ImportPreview;
  onChange(changes: ImportChoices): void;
  sharingSwitch: ReactNode;
}

function Counts({ preview }: { preview: ImportPreview }) {
  const labels = TEXT.imports.counts;
  const counts = {
    [labels.added]: preview.newCount,
    [labels.duplicates]: preview.duplicates.length,
    [labels.problems]: preview.problems.length,
  };
  return (
    <Card isEmphasis style={styles.counts}>
      {Object.entries(counts).map(([label, count], index) => (
        <View key={label} accessible style={styles.count}>
          <AppText
            variant="title"
            color={index === 0 ? 'accent' : 'onEmphasis'}
            isTabular
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {count.toLocaleString('en-US')}
          </AppText>
          <AppText
            variant="caption"
            color="onEmphasisSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

/** Everything above the list of skipped rows. */
export default function ImportOverview({
  preview,
  onChange,
  sharingSwitch,
}: ImportOverviewProps) {
  const text = TEXT.imports;
  const { missingFields, ambiguousDate, dateOrder, firstPatients } = preview;
  const isAskingDateOrder = ambiguousDate !== null && dateOrder === null;
  return (
    <View style={styles.overview}>
      {missingFields.length > 0 ? (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          {...text.formatMissing(
            missingFields.map(field => text.fields[field]),
          )}
        />
      ) : (
        !isAskingDateOrder && <Counts preview={preview} />
      )}
      {ambiguousDate !== null && (
        <DateOrderChoice
          example={ambiguousDate}
          value={dateOrder}
          onChange={order => onChange({ dateOrder: order })}
        />
      )}
      <ColumnMapping
        preview={preview}
        onChange={fields => onChange({ fields })}
      />
      {firstPatients.length > 0 && (
        <>
          {sharingSwitch}
          <SectionHeader isLarge title={text.firstPatients} />
          <ListGroup>
            {firstPatients.map((patient, index) => (
              <ListRow
                key={index}
                leading={<Avatar name={formatPatientName(patient)} />}
                title={formatPatientName(patient)}
                subtitle={[
                  [
                    formatLongDate(patient.dob),
                    patient.mrn && TEXT.patients.formatMrn(patient.mrn),
                  ]
                    .filter(Boolean)
                    .join(' · '),
                  patient.diagnosis,
                  patient.address,
                ]
                  .filter(Boolean)
                  .join('\n')}
              />
            ))}
          </ListGroup>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingTop: spacing.xs },
  counts: { flexDirection: 'row' },
  count: { flex: 1, alignItems: 'center' },
});
