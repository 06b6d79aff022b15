import Calendar from 'lucide-react-native/icons/calendar';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  ActionBar,
  AppText,
  Badge,
  Button,
  Chip,
  EmptyState,
  FLOATING_BUTTON_CLEARANCE,
  FloatingActionButton,
  QueryView,
  ScreenLayout,
  SearchField,
  TabHeader,
} from '../../components';
import PatientList from '../../components/patients/PatientList';
import PatientRow from '../../components/patients/PatientRow';
import { TEXT } from '../../constant/text';
import type { Patient } from '../../domain/records';
import { usePatientSearch } from '../../hooks/usePatientSearch';
import { useSubscriptionGate } from '../../hooks/useSubscriptionGate';
import { useAppNavigation } from '../../navigation/routes';
import { formatTime } from '../../utils/format';
import { spacing } from '../../utils/theme';
import {
  FILTER_NAMES,
  useCaseloadFilters,
  type FilterName,
} from './useCaseloadFilters';

export default function PatientsScreen() {
  const navigation = useAppNavigation();
  const runGated = useSubscriptionGate();
  const [filterName, setFilterName] = useState<FilterName>('all');
  const { filters, summaryQuery } = useCaseloadFilters();
  const { searchText, setSearchText, query, loadMore } = usePatientSearch(
    filters[filterName],
  );
  const summary = summaryQuery.data;
  if (filterName === 'deleted' && summary?.counts.deleted === 0) {
    setFilterName('all');
  }
  const terms = query.data?.criteria.terms;
  const openForm = () => runGated(() => navigation.navigate('PatientForm'));
  const openImport = () => runGated(() => navigation.navigate('PatientImport'));

  const renderRow = useCallback(
    (patient: Patient) => {
      const start = !patient.deletedAt && summary?.startTimes.get(patient.id);
      return (
        <PatientRow
          patient={patient}
          terms={terms}
          badge={
            start && (
              <Badge label={formatTime(start)} tone="info" icon={Calendar} />
            )
          }
          onPress={() =>
            navigation.navigate('PatientChart', { patientId: patient.id })
          }
        />
      );
    },
    [navigation, summary, terms],
  );

  if (summary?.counts.all === 0 && summary.counts.deleted === 0) {
    return (
      <ScreenLayout>
        <TabHeader title={TEXT.common.tabs.Patients} />
        <EmptyState icon={UserPlus} {...TEXT.patients.empty} />
        <ActionBar isPlain>
          <Button label={TEXT.patients.add} icon={Plus} onPress={openForm} />
          <Button
            label={TEXT.imports.openFromEmpty}
            variant="text"
            size="compact"
            onPress={openImport}
          />
        </ActionBar>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout>
      <TabHeader
        title={TEXT.common.tabs.Patients}
        trailing={
          <Button
            label={TEXT.imports.open}
            icon={FileUp}
            variant="outline"
            size="small"
            onPress={openImport}
          />
        }
      />
      <View style={styles.search}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={TEXT.patients.searchPlaceholder}
        />
      </View>
      {terms ? (
        <AppText
          variant="label"
          color="textSecondary"
          aria-live="polite"
          style={styles.matchCount}
        >
          {TEXT.patients.formatMatchCount(query.data?.totalCount ?? 0)}
        </AppText>
      ) : (
        <View role="radiogroup">
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.filters}
          >
            {FILTER_NAMES.filter(
              name => name !== 'deleted' || summary?.counts.deleted,
            ).map(name => (
              <Chip
                key={name}
                label={TEXT.patients.filters[name]}
                count={summary?.counts[name]}
                isSelected={name === filterName}
                onPress={() => setFilterName(name)}
              />
            ))}
          </ScrollView>
        </View>
      )}
      <View style={styles.results}>
        <QueryView query={query}>
          {({ patients, criteria }) =>
            patients.length > 0 || terms ? (
              <PatientList
                patients={patients}
                criteria={criteria}
                renderRow={renderRow}
                onEndReached={loadMore}
                contentStyle={styles.list}
              />
            ) : criteria.scheduledIn ? (
              <EmptyState icon={Calendar} {...TEXT.patients.noVisits} />
            ) : (
              <EmptyState icon={UserPlus} {...TEXT.patients.empty} />
            )
          }
        </QueryView>
        {query.status !== 'error' &&
          (!terms || query.data?.totalCount === 0) && (
            <FloatingActionButton
              label={TEXT.patients.add}
              icon={Plus}
              onPress={openForm}
            />
          )}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg },
  filters: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  matchCount: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  results: { flex: 1 },
  list: {
    paddingHorizontal: spacing.lg,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
});
