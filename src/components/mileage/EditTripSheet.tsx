import { Button, FormSheet, showToast } from '..';
import {
  editTrip,
  removeTrip,
  restoreTrip,
} from '../../actions/mileage/tripActions';
import { TEXT } from '../../constant/text';
import type { TripEntry } from '../../database/tripRepository';
import { formatPatientName } from '../../domain/names';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession, useSetting } from '../../hooks/useSession';
import { formatShortDate } from '../../utils/format';
import { formatMilesInput } from './fieldSchemas';
import TripForm from './TripForm';

interface EditTripSheetProps {
  entry: TripEntry;
  isOpen: boolean;
  onClose(): void;
}

export function formatTripTitle({ trip, patient }: TripEntry): string {
  return patient && !patient.deletedAt
    ? formatPatientName(patient)
    : trip.purpose || TEXT.mileage.untitledTrip;
}

export default function EditTripSheet({
  entry,
  isOpen,
  onClose,
}: EditTripSheetProps) {
  const session = useSession();
  const units = useSetting('units');
  const { trip } = entry;
  const [restore] = useAsyncAction(() => restoreTrip(session, trip));
  const [remove] = useAsyncAction(async () => {
    await removeTrip(session, trip);
    onClose();
    showToast({
      message: TEXT.mileage.trip.removed,
      action: { label: TEXT.common.undo, onPress: restore },
    });
  });
  return (
    <FormSheet
      isOpen={isOpen}
      onClose={onClose}
      title={TEXT.mileage.trip.edit}
      subtitle={`${formatTripTitle(entry)} · ${formatShortDate(trip.date)}`}
      hasOwnScroll
    >
      <TripForm
        key={trip.id}
        trip={trip}
        defaultValues={{
          date: trip.date,
          miles: formatMilesInput(trip.miles, units),
          reason: trip.reason ?? '',
          category: trip.category,
          purpose: trip.purpose,
          destinationCity: trip.destinationCity,
          destinationZip: trip.destinationZip,
        }}
        onSubmit={async input => {
          await editTrip(session, trip, input);
          onClose();
        }}
        footer={
          !trip.visitId && (
            <Button
              variant="text"
              size="compact"
              label={TEXT.mileage.trip.remove}
              onPress={remove}
            />
          )
        }
      />
    </FormSheet>
  );
}
