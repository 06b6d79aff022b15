import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import X from 'lucide-react-native/icons/x';
import { TEXT } from '../constant/text';
import type { Appointment, Note } from '../domain/records';
import Badge, { type BadgeProps } from './Badge';

type Appearance = Omit<BadgeProps, 'label'>;

const APPOINTMENT_APPEARANCES: Record<Appointment['status'], Appearance> = {
  scheduled: { tone: 'neutral' },
  in_progress: { tone: 'info' },
  completed: { tone: 'success' },
  cancelled: { tone: 'neutral', icon: X },
  missed: { tone: 'danger' },
};

const NOTE_APPEARANCES: Record<Note['status'], Appearance> = {
  recording: { tone: 'warning', icon: Pause },
  awaiting_ai: { tone: 'documenting', icon: Clock },
  draft: { tone: 'warning' },
  signed: { tone: 'success', icon: Lock },
};

export function AppointmentStatusBadge({
  status,
}: Pick<Appointment, 'status'>) {
  return (
    <Badge
      label={TEXT.common.appointmentStatuses[status]}
      {...APPOINTMENT_APPEARANCES[status]}
    />
  );
}

export function NoteStatusBadge({ status }: Pick<Note, 'status'>) {
  return (
    <Badge
      label={TEXT.common.noteStatuses[status]}
      {...NOTE_APPEARANCES[status]}
    />
  );
}
