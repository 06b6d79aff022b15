import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  importPatients,
  type ImportChoices,
} from '../../../actions/patients/importActions';
import {
  ActionBar,
  Button,
  ListCell,
  ListRow,
  SectionHeader,
  showToast,
  VirtualList,
} from '../../../components';
import { TEXT } from '../../../constant/text';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSession, useUser } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/routes';
import { spacing } from '../../../utils/theme';
import SharingSwitch from '../SharingSwitch';
import ImportOverview from './ImportOverview';
import type { PendingImport } from './usePatientImport';

const GROUP_APPEARANCES = {
  problems: { icon: CircleAlert, tone: 'danger' },
  duplicates: { icon: Copy, tone: 'neutral' },
} as const;

interface ImportReviewProps {
  pending: PendingImport;
  isLoading: boolean;
  onChange(changes: ImportChoices): void;
}

export default function ImportReview({
  pending: { file, choices, preview },
  isLoading,
  onChange,
}: ImportReviewProps) {
  const session = useSession();
  const { orgId } = useUser();
  const navigation = useAppNavigation();
  const [isShared, setIsShared] = useState(true);
  const text = TEXT.imports;
  const skippedRows = useMemo(
    () =>
      (['problems', 'duplicates'] as const).flatMap(group =>
        preview[group].map((row, index) => ({
          row,
          group,
          isFirst: index === 0,
          isLast: index === preview[group].length - 1,
        })),
      ),
    [preview],
  );

  const [addPatients, isAdding] = useAsyncAction(async () => {
    const addedCount = await importPatients(session, file, choices, isShared);
    showToast({ message: text.formatAdded(addedCount) });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <>
      <VirtualList
        data={skippedRows}
        keyExtractor={({ row }) => String(row.rowNumber)}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <ImportOverview
            preview={preview}
            onChange={onChange}
            sharingSwitch={
              orgId && (
                <SharingSwitch isShared={isShared} onChange={setIsShared} />
              )
            }
          />
        }
        renderItem={({ item: { row, group, isFirst, isLast } }) => (
          <>
            {isFirst && (
              <View style={styles.groupHeader}>
                <SectionHeader isLarge title={text[group]} />
              </View>
            )}
            <ListCell isFirst={isFirst} isLast={isLast}>
              <ListRow
                {...GROUP_APPEARANCES[group]}
                title={text.formatRow(row.rowNumber, row.name)}
                subtitle={text.describeSkippedRow(row)}
              />
            </ListCell>
          </>
        )}
        contentContainerStyle={styles.list}
      />
      <ActionBar>
        <Button
          label={text.formatSubmit(preview.newCount)}
          isDisabled={preview.newCount === 0}
          isLoading={isLoading || isAdding}
          onPress={addPatients}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  groupHeader: { paddingVertical: spacing.md },
});
