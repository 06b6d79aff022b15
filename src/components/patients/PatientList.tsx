import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';
import { TEXT } from '../../constant/text';
import type { PatientCriteria } from '../../database/patientRepository';
import type { Patient } from '../../domain/records';
import EmptyState from '../EmptyState';
import ListCell from '../ListCell';
import VirtualList from '../VirtualList';

// Otherwise the list keeps its first row in view when a new search inserts rows above it.
const POSITION_ANCHORING = { disabled: true };

interface PatientListProps {
  patients: Patient[];
  /** The list returns to its top when this changes. */
  criteria: PatientCriteria;
  renderRow(patient: Patient): ReactNode;
  onEndReached(): void;
  contentStyle?: StyleProp<ViewStyle>;
}

function PatientList({
  patients,
  criteria,
  renderRow,
  onEndReached,
  contentStyle,
}: PatientListProps) {
  const list = useRef<FlashListRef<Patient>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  if (patients.length === 0) {
    return <EmptyState icon={SearchX} {...TEXT.patients.noMatches} />;
  }
  return (
    <VirtualList
      ref={list}
      data={patients}
      keyExtractor={patient => patient.id}
      renderItem={({ item, index }) => (
        <ListCell isFirst={index === 0} isLast={index === patients.length - 1}>
          {renderRow(item)}
        </ListCell>
      )}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={POSITION_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={contentStyle}
    />
  );
}

// A keystroke renders the screen before its results arrive.
export default memo(PatientList);
