import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import { Banner } from '..';
import { TEXT } from '../../constant/text';
import { findImplausiblePhase, getPhaseSeconds } from '../../domain/phases';
import type { Visit } from '../../domain/records';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatDuration } from '../../utils/format';

const CHECK_INTERVAL_MS = 5000;

interface LongPhaseBannerProps {
  visit: Visit;
  onCorrect(): void;
}

export default function LongPhaseBanner({
  visit,
  onCorrect,
}: LongPhaseBannerProps) {
  const currentTimeMs = useCurrentTime(CHECK_INTERVAL_MS);
  const phase = findImplausiblePhase(visit, currentTimeMs);
  const { correction, phases } = TEXT.visit;
  return phase ? (
    <Banner
      tone="warning"
      icon={Timer}
      title={correction.formatLongPhase(
        phases[phase],
        formatDuration(getPhaseSeconds(visit, phase, currentTimeMs)),
      )}
      message={
        phase === 'traveling'
          ? correction.longTravelMessage
          : correction.longPhaseMessage
      }
      links={[{ label: correction.action, icon: Pencil, onPress: onCorrect }]}
    />
  ) : null;
}
