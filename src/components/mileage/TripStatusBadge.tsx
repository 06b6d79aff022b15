import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Badge } from '..';
import { TEXT } from '../../constant/text';
import type { TripStatus } from '../../domain/trips';

export const TRIP_STATUS_APPEARANCES = {
  verified: { tone: 'success', icon: CircleCheck },
  manual: { tone: 'warning', icon: Pencil },
  needs_review: { tone: 'warning', icon: TriangleAlert },
} as const;

export default function TripStatusBadge({ status }: { status: TripStatus }) {
  return (
    <Badge
      label={TEXT.mileage.statuses[status]}
      {...TRIP_STATUS_APPEARANCES[status]}
    />
  );
}
