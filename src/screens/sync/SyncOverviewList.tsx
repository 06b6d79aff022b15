import MessageCircle from 'lucide-react-native/icons/message-circle';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { retryFailedChanges } from '../../actions/sync/syncActions';
import {
  AppText,
  HelpText,
  LinkButton,
  ListGroup,
  ListRow,
  ScreenScroll,
  SectionHeader,
} from '../../components';
import { TEXT } from '../../constant/text';
import type { SyncOverview } from '../../database/syncOverviewRepository';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useSession';
import type { SyncStatus } from '../../sync/SyncEngine';
import FailedChangeCard from './FailedChangeCard';
import ReplacedEditRow from './ReplacedEditRow';
import SyncStatusBanner from './SyncStatusBanner';
import WaitingChangeRow from './WaitingChangeRow';

interface SyncOverviewListProps {
  overview: SyncOverview;
  status: SyncStatus;
}

function UnlistedCount({ count }: { count: number }) {
  return count > 0 ? (
    <AppText variant="caption" color="textSecondary" isCentered>
      {TEXT.sync.formatMore(count)}
    </AppText>
  ) : null;
}

export default function SyncOverviewList({
  overview: { failed, waiting, replaced, uploadCount, messageCount },
  status,
}: SyncOverviewListProps) {
  const session = useSession();
  const [retryAll] = useAsyncAction(() => retryFailedChanges(session));
  const waitingCount = status.pendingCount + uploadCount + messageCount;
  return (
    <ScreenScroll>
      <SyncStatusBanner status={status} />
      {failed.length > 0 && (
        <>
          <SectionHeader
            title={TEXT.sync.needsAttention}
            trailing={
              failed.length > 1 && (
                <LinkButton label={TEXT.sync.retryAll} onPress={retryAll} />
              )
            }
          />
          {failed.map(change => (
            <FailedChangeCard key={change.id} change={change} />
          ))}
          <UnlistedCount count={status.failedCount - failed.length} />
        </>
      )}
      {replaced.length > 0 && (
        <>
          <SectionHeader
            title={TEXT.sync.replacedEdits}
            value={status.replacedCount.toLocaleString('en-US')}
          />
          <ListGroup>
            {replaced.map(change => (
              <ReplacedEditRow key={change.replacedEditId} change={change} />
            ))}
          </ListGroup>
          <UnlistedCount count={status.replacedCount - replaced.length} />
          <HelpText>{TEXT.sync.replacedHelp}</HelpText>
        </>
      )}
      {waitingCount > 0 && (
        <>
          <SectionHeader
            title={TEXT.sync.waitingToSync}
            value={waitingCount.toLocaleString('en-US')}
          />
          <ListGroup>
            {uploadCount > 0 && (
              <ListRow
                icon={Paperclip}
                tone="primary"
                title={TEXT.sync.formatUploads(uploadCount)}
                subtitle={TEXT.sync.uploadsHelp}
              />
            )}
            {messageCount > 0 && (
              <ListRow
                icon={MessageCircle}
                tone="primary"
                title={TEXT.sync.formatMessages(messageCount)}
                subtitle={TEXT.sync.messagesHelp}
              />
            )}
            {waiting.map(change => (
              <WaitingChangeRow key={change.id} change={change} />
            ))}
          </ListGroup>
          <UnlistedCount count={status.pendingCount - waiting.length} />
        </>
      )}
    </ScreenScroll>
  );
}
