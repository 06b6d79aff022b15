import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {
  ActionBar,
  Button,
  EmptyState,
  QueryView,
  ScreenHeader,
  ScreenLayout,
} from '../../components';
import { TEXT } from '../../constant/text';
import {
  loadSyncOverview,
  SYNC_OVERVIEW_TABLES,
  type SyncOverview,
} from '../../database/syncOverviewRepository';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRenderTime } from '../../hooks/useCurrentTime';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useAppSelector } from '../../redux/hooks';
import { formatMoment } from './describeChange';
import SyncOverviewList from './SyncOverviewList';

export default function SyncScreen() {
  const { sync } = useSession();
  const isOnline = useIsOnline();
  const status = useAppSelector(state => state.sync);
  const overviewQuery = useLocalQuery(SYNC_OVERVIEW_TABLES, loadSyncOverview);
  const [syncNow] = useAsyncAction(sync.syncNow);
  const currentTimeMs = useRenderTime();
  const subtitle = status.lastSyncedAt
    ? TEXT.sync.formatLastSynced(
        formatMoment(status.lastSyncedAt, currentTimeMs),
      )
    : TEXT.sync.neverSynced;

  function renderOverview(overview: SyncOverview) {
    const { failed, waiting, replaced, uploadCount, messageCount } = overview;
    const changeCount = failed.length + waiting.length + replaced.length;
    if (
      changeCount + uploadCount + messageCount > 0 ||
      status.downloadProgress !== null
    ) {
      return <SyncOverviewList overview={overview} status={status} />;
    }
    if (isOnline && !status.isRetrying) {
      return (
        <EmptyState icon={CloudCheck} tone="success" {...TEXT.sync.empty} />
      );
    }
    const text = isOnline ? TEXT.sync.unreachable : TEXT.sync.offline;
    return <EmptyState icon={CloudOff} {...text} />;
  }

  return (
    <ScreenLayout>
      <ScreenHeader title={TEXT.sync.title} subtitle={subtitle} />
      <QueryView query={overviewQuery}>{renderOverview}</QueryView>
      <ActionBar>
        <Button
          label={status.isSyncing ? TEXT.sync.syncing : TEXT.sync.syncNow}
          icon={isOnline ? RefreshCw : CloudOff}
          isLoading={status.isSyncing}
          isDisabled={!isOnline}
          onPress={syncNow}
        />
      </ActionBar>
    </ScreenLayout>
  );
}
