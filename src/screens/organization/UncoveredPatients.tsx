import UserX from 'lucide-react-native/icons/user-x';
import { useCallback } from 'react';
import { ListGroup, ListRow, SectionHeader } from '../../components';
import { TEXT } from '../../constant/text';
import {
  COVERAGE_TABLES,
  listUncoveredPatients,
} from '../../database/coverageRepository';
import type { Database } from '../../database/Database';
import { toInstant } from '../../domain/dates';
import { formatPatientName } from '../../domain/names';
import { useCurrentDate } from '../../hooks/useCurrentTime';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useAppNavigation } from '../../navigation/routes';
import { formatWeekdayDate } from '../../utils/format';

// The most urgent ones. A patient leaves the list once their visits are covered.
const MAX_ROW_COUNT = 8;

const text = TEXT.coverage;

/** The patients whose upcoming visits belong to former members. */
export default function UncoveredPatients() {
  const navigation = useAppNavigation();
  const dayStart = toInstant(useCurrentDate());
  const load = useCallback(
    (database: Database) => listUncoveredPatients(database, dayStart),
    [dayStart],
  );
  const entries = useLocalQuery(COVERAGE_TABLES, load).data ?? [];
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={text.title} value={String(entries.length)} />
      <ListGroup>
        {entries
          .slice(0, MAX_ROW_COUNT)
          .map(({ patient, visitCount, firstStart }) => (
            <ListRow
              key={patient.id}
              icon={UserX}
              tone="warning"
              title={formatPatientName(patient)}
              subtitle={text.formatSummary(
                visitCount,
                formatWeekdayDate(firstStart),
              )}
              hasChevron
              onPress={() =>
                navigation.navigate('PatientChart', { patientId: patient.id })
              }
            />
          ))}
      </ListGroup>
    </>
  );
}
