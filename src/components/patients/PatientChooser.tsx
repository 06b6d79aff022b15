import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet, View } from 'react-native';
import { TEXT } from '../../constant/text';
import { usePatientSearch } from '../../hooks/usePatientSearch';
import Button from '../Button';
import EmptyState from '../EmptyState';
import QueryView from '../QueryView';
import SearchField from '../SearchField';
import PatientList from './PatientList';
import PatientRow from './PatientRow';

interface PatientChooserProps {
  selectedId: string | null | undefined;
  onChoose(patientId: string): void;
  onAdd(): void;
}

/** The content of PatientPicker's sheet. */
export default function PatientChooser({
  selectedId,
  onChoose,
  onAdd,
}: PatientChooserProps) {
  const { searchText, setSearchText, query, loadMore } = usePatientSearch();
  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={TEXT.patients.searchPlaceholder}
      />
      <View style={styles.results}>
        <QueryView query={query} skeleton={null}>
          {({ patients, criteria }) =>
            patients.length === 0 && !criteria.terms ? (
              <EmptyState icon={UserPlus} {...TEXT.patients.empty} />
            ) : (
              <PatientList
                patients={patients}
                criteria={criteria}
                onEndReached={loadMore}
                renderRow={patient => (
                  <PatientRow
                    patient={patient}
                    terms={criteria.terms}
                    isSelected={patient.id === selectedId}
                    onPress={() => onChoose(patient.id)}
                  />
                )}
              />
            )
          }
        </QueryView>
      </View>
      <Button
        label={TEXT.patients.add}
        icon={Plus}
        variant="secondary"
        size="compact"
        onPress={onAdd}
      />
    </>
  );
}

const styles = StyleSheet.create({ results: { flex: 1 } });
