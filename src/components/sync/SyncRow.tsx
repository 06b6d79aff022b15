import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { TEXT } from '../../constant/text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import type { SyncStatus } from '../../sync/SyncEngine';
import ListRow from '../ListRow';

function summarizeStatus(status: SyncStatus, isOnline: boolean): string {
  const text = TEXT.sync.summary;
  if (status.failedCount > 0) {
    return text.formatFailed(status.failedCount);
  }
  if (status.pendingCount > 0) {
    return text.formatWaiting(status.pendingCount);
  }
  if (!isOnline || status.isRetrying) {
    return text.offline;
  }
  const isFirstSync = !status.lastSyncedAt || status.downloadProgress !== null;
  return isFirstSync ? text.syncing : text.upToDate;
}

/** The Settings row that opens the Sync screen. */
export default function SyncRow() {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const summary = useAppSelector(state =>
    summarizeStatus(state.sync, isOnline),
  );
  const hasFailures = useAppSelector(state => state.sync.failedCount > 0);
  return (
    <ListRow
      icon={RefreshCw}
      tone={hasFailures ? 'danger' : 'primary'}
      title={TEXT.sync.title}
      value={summary}
      hasChevron
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
