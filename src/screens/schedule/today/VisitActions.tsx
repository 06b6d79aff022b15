import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Timer from 'lucide-react-native/icons/timer';
import UserX from 'lucide-react-native/icons/user-x';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  ButtonRow,
  ListGroup,
  ListRow,
} from '../../../components';
import { TEXT } from '../../../constant/text';
import { hasDriveAhead, type DayStop } from '../../../domain/dayPlan';
import { formatShortAddress, getPinState } from '../../../domain/pins';
import type { Units } from '../../../domain/records';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { useSetting } from '../../../hooks/useSession';
import { formatDrive } from '../formatDrive';

const ACTION_ICONS = {
  openChart: ClipboardList,
  edit: Pencil,
  startOnSite: House,
  markMissed: UserX,
  cancel: CalendarX,
  restore: RotateCcw,
  scheduleAgain: CalendarPlus,
  directions: Navigation,
  start: Play,
  openVisit: Timer,
  openNote: FileText,
};
const ACTION_LABELS = {
  ...TEXT.schedule.sheet,
  directions: TEXT.map.directions.label,
};

export type VisitAction = keyof typeof ACTION_ICONS;

/** The last of `buttons` is the primary action. */
function listActions(stop: DayStop): Record<'rows' | 'buttons', VisitAction[]> {
  const { appointment, patient, visit } = stop;
  const directions: VisitAction[] =
    hasDriveAhead(stop) && getPinState(patient) !== 'noAddress'
      ? ['directions']
      : [];
  if (appointment.status === 'scheduled') {
    return {
      rows: ['openChart', 'edit', 'startOnSite', 'markMissed', 'cancel'],
      buttons: [...directions, 'start'],
    };
  }
  if (appointment.status === 'in_progress') {
    return {
      rows: ['openChart'],
      buttons: [...directions, visit ? 'openVisit' : 'start'],
    };
  }
  if (appointment.status === 'completed') {
    return {
      rows: ['openChart', 'scheduleAgain'],
      buttons: visit ? ['openVisit', 'openNote'] : [],
    };
  }
  return {
    rows: ['openChart', visit ? 'openVisit' : 'restore'],
    buttons: ['scheduleAgain'],
  };
}

function describeLocation({ leg, patient }: DayStop, units: Units): string {
  const { formatFromPrevious, formatFromPosition } = TEXT.schedule.sheet;
  if (!leg?.distanceMeters) {
    return TEXT.map.pinStates[getPinState(patient)];
  }
  const drive = formatDrive(leg, units);
  return leg.from ? formatFromPrevious(drive) : formatFromPosition(drive);
}

interface VisitActionsProps {
  stop: DayStop;
  onAction(action: VisitAction): void;
}

export default function VisitActions({ stop, onAction }: VisitActionsProps) {
  const units = useSetting('units');
  // On a short screen, buttons under the list would be out of view.
  const isShortScreen = useIsShortScreen();
  const { rows, buttons } = listActions(stop);
  const address = formatShortAddress(stop.patient);
  const buttonRow = (
    <ButtonRow>
      {buttons.map(action => (
        <Button
          key={action}
          icon={ACTION_ICONS[action]}
          label={ACTION_LABELS[action]}
          variant={action === buttons.at(-1) ? 'primary' : 'secondary'}
          isFlexible
          onPress={() => onAction(action)}
        />
      ))}
    </ButtonRow>
  );
  return (
    <>
      <ListRow
        icon={MapPin}
        tone="info"
        title={address || TEXT.schedule.noAddress}
        subtitle={address && describeLocation(stop, units)}
        style={styles.address}
      />
      {isShortScreen && buttonRow}
      {stop.appointment.notes !== '' && (
        <Banner
          tone="neutral"
          icon={StickyNote}
          title={TEXT.schedule.form.notes}
          message={stop.appointment.notes}
        />
      )}
      <ListGroup>
        {rows.map(action => (
          <ListRow
            key={action}
            icon={ACTION_ICONS[action]}
            title={ACTION_LABELS[action]}
            isDestructive={action === 'cancel'}
            onPress={() => onAction(action)}
          />
        ))}
      </ListGroup>
      {!isShortScreen && buttonRow}
    </>
  );
}

const styles = StyleSheet.create({
  address: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
