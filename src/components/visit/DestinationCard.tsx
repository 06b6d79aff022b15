import Navigation from 'lucide-react-native/icons/navigation';
import { Button, Card, ListRow } from '..';
import { TEXT } from '../../constant/text';
import { formatShortAddress } from '../../domain/pins';
import type { Appointment, Patient } from '../../domain/records';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOpenDirections } from '../../hooks/useOpenDirections';

interface DestinationCardProps {
  patient: Patient;
  appointment: Appointment;
}

export default function DestinationCard({
  patient,
  appointment,
}: DestinationCardProps) {
  const [openDirections] = useAsyncAction(useOpenDirections());
  const [street, ...locality] = formatShortAddress(patient).split(', ');
  return (
    <Card isPadded={false}>
      <ListRow
        title={street || TEXT.visit.noAddress}
        subtitle={[locality.join(', '), appointment.notes]
          .filter(Boolean)
          .join(' · ')}
        trailing={
          street ? (
            <Button
              variant="secondary"
              size="small"
              icon={Navigation}
              label={TEXT.visit.directions}
              onPress={() => openDirections(patient)}
            />
          ) : null
        }
      />
    </Card>
  );
}
