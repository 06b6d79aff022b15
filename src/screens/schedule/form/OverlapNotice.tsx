import { useCallback } from 'react';
import { FieldMessage } from '../../../components';
import { TEXT } from '../../../constant/text';
import { listDayEntries } from '../../../database/appointmentRepository';
import type { Database } from '../../../database/Database';
import {
  toStartInstant,
  type AppointmentDetails,
} from '../../../domain/appointments';
import { isOpen, isOverlapping } from '../../../domain/dayPlan';
import { formatPatientName } from '../../../domain/names';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useSession } from '../../../hooks/useSession';
import { formatTime } from '../../../utils/format';

interface OverlapNoticeProps
  extends Pick<AppointmentDetails, 'date' | 'time' | 'durationMin'> {
  editedId: string | undefined;
}

/** Names another visit at the chosen time. It never blocks saving. */
export default function OverlapNotice({
  date,
  time,
  durationMin,
  editedId,
}: OverlapNoticeProps) {
  const { userId } = useSession();
  const loadEntries = useCallback(
    (database: Database) => listDayEntries(database, userId, date),
    [userId, date],
  );
  const interval = { start: toStartInstant(date, time), durationMin };
  // Observes no appointment: saving the form would make the new visit overlap itself.
  const other = useLocalQuery(['patients'], loadEntries).data?.find(
    ({ appointment }) =>
      appointment.id !== editedId &&
      isOpen(appointment) &&
      isOverlapping(appointment, interval),
  );
  return other ? (
    <FieldMessage
      tone="warning"
      message={TEXT.schedule.form.formatOverlap(
        formatPatientName(other.patient),
        formatTime(other.appointment.start),
      )}
    />
  ) : null;
}
