import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  discardChange,
  listDependents,
  retryFailedChanges,
} from '../../actions/sync/syncActions';
import {
  AppText,
  Badge,
  Button,
  ButtonRow,
  Card,
  ConfirmSheet,
  ListRow,
} from '../../components';
import { TEXT } from '../../constant/text';
import type { OutboxChange } from '../../database/syncOverviewRepository';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../utils/theme';
import { getChangeIcon } from './describeChange';
import { useChangeHeading } from './useChangeHeading';
import { useFixAction } from './useFixAction';

interface FailedChangeCardProps {
  change: OutboxChange;
}

export default function FailedChangeCard({ change }: FailedChangeCardProps) {
  const session = useSession();
  const heading = useChangeHeading(change);
  const fix = useFixAction(change);
  const [dependentCount, setDependentCount] = useState<number | null>(null);
  const [resolve] = useAsyncAction(async () =>
    fix ? fix.open() : retryFailedChanges(session),
  );
  const [askToDiscard] = useAsyncAction(async () =>
    setDependentCount((await listDependents(session.database, change)).length),
  );
  const { error } = change;
  return (
    <Card isPadded={false}>
      <ListRow
        {...heading}
        icon={getChangeIcon(change)}
        tone="danger"
        trailing={<Badge label={TEXT.sync.failed} tone="danger" />}
      />
      <View style={styles.body}>
        <AppText variant="subhead">
          {TEXT.sync.formatFailure(error?.code ?? '', error?.fields[0])}
        </AppText>
        <ButtonRow>
          <Button
            label={TEXT.sync.discard.label}
            variant="outline"
            size="compact"
            isFlexible
            onPress={askToDiscard}
          />
          <Button
            label={fix?.label ?? TEXT.common.tryAgain}
            icon={fix ? Pencil : RotateCw}
            variant="secondary"
            size="compact"
            isFlexible
            onPress={resolve}
          />
        </ButtonRow>
      </View>
      <ConfirmSheet
        isOpen={dependentCount !== null}
        onClose={() => setDependentCount(null)}
        icon={Trash}
        title={TEXT.sync.discard.title}
        message={TEXT.sync.discard.formatMessage(dependentCount ?? 0)}
        confirmLabel={TEXT.sync.discard.confirm}
        onConfirm={() => discardChange(session, change)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
});
