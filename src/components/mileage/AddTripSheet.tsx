import { useState } from 'react';
import { FormSheet, SegmentedControl, showToast } from '..';
import {
  addTypedTrip,
  startDrive,
  type TripInput,
} from '../../actions/mileage/tripActions';
import { TEXT } from '../../constant/text';
import type { TripCategory } from '../../domain/trips';
import { useSession } from '../../hooks/useSession';
import TripForm from './TripForm';

const LABELS = TEXT.mileage.trip;
const MODE_OPTIONS = (['typed', 'tracked'] as const).map(value => ({
  value,
  label: LABELS.modes[value],
}));

export interface NewTripDefaults {
  date: string;
  category: TripCategory;
}

interface AddTripSheetProps {
  defaults: NewTripDefaults;
  isOpen: boolean;
  onClose(): void;
  onSaved(date: string): void;
  onDriveStarted(): void;
}

function AddTripForm({
  defaults,
  onClose,
  onSaved,
  onDriveStarted,
}: AddTripSheetProps) {
  const session = useSession();
  const [mode, setMode] = useState<'typed' | 'tracked'>('typed');

  async function saveTypedTrip(input: TripInput) {
    await addTypedTrip(session, input);
    onClose();
    onSaved(input.date);
    showToast({ message: LABELS.saved });
  }

  async function trackDrive({
    purpose,
    category,
    destinationCity,
    destinationZip,
  }: TripInput) {
    if (
      await startDrive(session, {
        purpose,
        category,
        destinationCity,
        destinationZip,
      })
    ) {
      onClose();
      onDriveStarted();
    } else {
      showToast({ message: TEXT.mileage.drive.visitIsRunning, isError: true });
    }
  }

  return (
    <TripForm
      header={
        <SegmentedControl
          label={LABELS.mode}
          options={MODE_OPTIONS}
          value={mode}
          onChange={value => setMode(value)}
        />
      }
      trip={null}
      isTracked={mode === 'tracked'}
      defaultValues={{
        ...defaults,
        miles: '',
        reason: '',
        purpose: '',
        destinationCity: '',
        destinationZip: '',
      }}
      onSubmit={mode === 'tracked' ? trackDrive : saveTypedTrip}
    />
  );
}

export default function AddTripSheet(props: AddTripSheetProps) {
  return (
    <FormSheet
      isOpen={props.isOpen}
      onClose={props.onClose}
      title={LABELS.add}
      isFullHeight
    >
      <AddTripForm {...props} />
    </FormSheet>
  );
}
