import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { Banner } from '..';
import type { TrackingProblem } from '../../actions/tracking/tracker';
import { TEXT } from '../../constant/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSession';

interface TrackingBannerProps {
  problem: TrackingProblem;
  message: string;
  onEnterMiles?(): void;
}

export default function TrackingBanner({
  problem,
  message,
  onEnterMiles,
}: TrackingBannerProps) {
  const { links } = useServices();
  const units = useSetting('units');
  const [openSettings] = useAsyncAction(links.openSystemSettings);
  const settingsLink = {
    label: TEXT.common.openSettings,
    onPress: openSettings,
  };
  const label = TEXT.visit.enterMiles[units];
  return (
    <Banner
      tone="warning"
      icon={MapPinOff}
      title={TEXT.visit.problems[problem]}
      message={message}
      links={
        onEnterMiles
          ? [{ label, icon: Pencil, onPress: onEnterMiles }, settingsLink]
          : [settingsLink]
      }
    />
  );
}
