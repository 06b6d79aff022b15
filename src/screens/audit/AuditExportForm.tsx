import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { exportAuditLog } from '../../actions/audit/auditActions';
import { Button, DateField } from '../../components';
import { TEXT } from '../../constant/text';
import { addDays } from '../../domain/dates';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentDate } from '../../hooks/useCurrentTime';
import { useSession } from '../../hooks/useSession';

const DEFAULT_DAY_COUNT = 30;

export default function AuditExportForm({ onDone }: { onDone(): void }) {
  const session = useSession();
  const today = useCurrentDate();
  const [startDate, setStartDate] = useState(
    addDays(today, -DEFAULT_DAY_COUNT),
  );
  const [endDate, setEndDate] = useState(today);
  const [error, setError] = useState<string>();
  const [shareLog, isSharing] = useAsyncAction(async () =>
    (await exportAuditLog(session, startDate, endDate))
      ? onDone()
      : setError(TEXT.audit.tooManyEntries),
  );
  return (
    <>
      <DateField
        hasYear
        label={TEXT.audit.from}
        value={startDate}
        maxDate={endDate}
        onChange={setStartDate}
        error={error}
      />
      <DateField
        hasYear
        label={TEXT.audit.to}
        value={endDate}
        minDate={startDate}
        maxDate={today}
        onChange={setEndDate}
      />
      <Button
        label={TEXT.audit.export}
        icon={Share}
        isLoading={isSharing}
        onPress={shareLog}
      />
    </>
  );
}
