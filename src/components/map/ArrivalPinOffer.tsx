import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { saveManualPin } from '../../actions/schedule/pinActions';
import { TEXT } from '../../constant/text';
import { getPinState } from '../../domain/pins';
import type { Patient } from '../../domain/records';
import { useLocateAction } from '../../hooks/useLocateAction';
import { useSession } from '../../hooks/useSession';
import Banner from '../Banner';
import { showToast } from '../Toast';

/** Offers the GPS position as the pin of a patient whose pin is missing or approximate. */
export default function ArrivalPinOffer({ patient }: { patient: Patient }) {
  const session = useSession();
  const [isDeclined, setIsDeclined] = useState(false);
  const [savePosition, isLocating] = useLocateAction(
    async position => {
      await saveManualPin(session, patient.id, position);
      showToast({ message: TEXT.map.movePin.saved });
    },
    { isPrecise: true },
  );

  const state = getPinState(patient);
  if (isDeclined || state === 'manual' || state === 'exact') {
    return null;
  }
  const { title, message, accept, locating, decline } = TEXT.map.arrivalOffer;
  return (
    <Banner
      tone="info"
      icon={MapPin}
      title={title}
      message={message}
      links={[
        {
          label: isLocating ? locating : accept,
          icon: LocateFixed,
          onPress: savePosition,
        },
        { label: decline, onPress: () => setIsDeclined(true) },
      ]}
    />
  );
}
