import Clock from 'lucide-react-native/icons/clock';
import { Badge, ListRow } from '../../components';
import { TEXT } from '../../constant/text';
import type { OutboxChange } from '../../database/syncOverviewRepository';
import { useUser } from '../../hooks/useSession';
import { formatLongDate } from '../../utils/format';
import { formatRecordName, getChangeIcon } from './describeChange';

interface WaitingChangeRowProps {
  change: OutboxChange;
}

export default function WaitingChangeRow({ change }: WaitingChangeRowProps) {
  const name = formatRecordName(change, useUser().units);
  const label =
    change.state === 'blocked' ? TEXT.sync.blocked : TEXT.sync.queued;
  return (
    <ListRow
      icon={getChangeIcon(change)}
      tone="primary"
      title={change.op === 'delete' ? TEXT.sync.formatDeletion(name) : name}
      subtitle={change.patientName ?? formatLongDate(change.payload.updatedAt)}
      trailing={<Badge label={label} icon={Clock} />}
    />
  );
}
