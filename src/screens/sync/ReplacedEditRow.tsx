import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import {
  dismissReplacedEdit,
  restoreReplacedEdit,
} from '../../actions/sync/syncActions';
import {
  BottomSheet,
  Button,
  ConfirmSheet,
  ListRow,
  showToast,
} from '../../components';
import { TEXT } from '../../constant/text';
import type { ReplacedChange } from '../../database/syncOverviewRepository';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession, useSetting, useUser } from '../../hooks/useSession';
import { getChangeIcon, listDifferences } from './describeChange';
import EditComparison from './EditComparison';
import { useChangeHeading } from './useChangeHeading';

interface ReplacedEditRowProps {
  change: ReplacedChange;
}

export default function ReplacedEditRow({ change }: ReplacedEditRowProps) {
  const session = useSession();
  const { units } = useUser();
  const fields = listDifferences(change, useSetting('billingEnabled'));
  const [selectedFields, setSelectedFields] = useState<string[]>([]);
  // Colleagues share a chart, so some of its differences may be the other person's edit.
  const isByField = change.entity === 'patient' && fields.length > 0;
  const needsChoice = isByField && fields.length > 1;
  const restoredFields = needsChoice
    ? fields.filter(field => selectedFields.includes(field))
    : fields;
  const heading = useChangeHeading(change);
  const [sheet, setSheet] = useState<'comparison' | 'discard' | null>(null);
  const closeSheet = () => setSheet(null);
  const text = TEXT.sync.replaced;
  const [restore, isRestoring] = useAsyncAction(async () => {
    await restoreReplacedEdit(
      session,
      change.replacedEditId,
      isByField ? restoredFields : undefined,
    );
    closeSheet();
    showToast({ message: text.restored });
  });
  return (
    <>
      <ListRow
        {...heading}
        icon={getChangeIcon(change)}
        tone="warning"
        hasChevron
        onPress={() => setSheet('comparison')}
      />
      <BottomSheet
        {...heading}
        isOpen={sheet === 'comparison'}
        onClose={closeSheet}
      >
        <EditComparison
          change={change}
          fields={fields}
          units={units}
          selectedFields={needsChoice ? selectedFields : null}
          onSelect={setSelectedFields}
        />
        <Button
          label={text.restore}
          icon={RotateCcw}
          isLoading={isRestoring}
          isDisabled={needsChoice && restoredFields.length === 0}
          onPress={restore}
        />
        <Button
          label={text.dismiss}
          variant="text"
          size="compact"
          onPress={() => setSheet('discard')}
        />
      </BottomSheet>
      <ConfirmSheet
        isOpen={sheet === 'discard'}
        onClose={closeSheet}
        icon={Trash}
        title={text.dismissTitle}
        message={text.dismissMessage}
        confirmLabel={text.dismiss}
        onConfirm={() => dismissReplacedEdit(session, change.replacedEditId)}
      />
    </>
  );
}
