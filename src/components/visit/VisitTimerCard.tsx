import { getVisitDistance } from '../../actions/visit/visitTrip';
import { TEXT } from '../../constant/text';
import {
  getPhaseSeconds,
  getTotalSeconds,
  storeElapsedTime,
  type TimedPhase,
} from '../../domain/phases';
import type { Appointment, Visit } from '../../domain/records';
import { formatMiles, getTripStatus } from '../../domain/trips';
import { useRecording } from '../../hooks/useRecording';
import { useSetting } from '../../hooks/useSession';
import { formatDuration, formatTime } from '../../utils/format';
import { COMPACT_FONT_SCALE } from '../../utils/theme';
import { TRIP_STATUS_APPEARANCES } from '../mileage/TripStatusBadge';
import TimerCard, { LiveDistanceStatistic, Statistic } from './TimerCard';
import TimerText from './TimerText';

interface VisitTimerCardProps {
  visit: Visit;
  phase: TimedPhase;
  appointment: Appointment;
}

function StoredDistanceStatistic({ visit }: { visit: Visit }) {
  const units = useSetting('units');
  const distance = getVisitDistance(visit);
  const status = getTripStatus(distance);
  return (
    <Statistic
      value={formatMiles(distance.miles, units)}
      label={TEXT.mileage.statuses[status]}
      icon={TRIP_STATUS_APPEARANCES[status].icon}
    />
  );
}

export default function VisitTimerCard({
  visit,
  phase,
  appointment,
}: VisitTimerCardProps) {
  const isTracking = useRecording(
    recording => recording?.track.id === visit.id && !recording.problem,
  );
  const started = (
    <Statistic
      value={formatTime(visit.startedAt ?? appointment.start)}
      label={TEXT.visit.started}
    />
  );
  const expected = (
    <Statistic
      value={formatDuration(appointment.durationMin * 60)}
      label={TEXT.visit.expected}
    />
  );
  const total = (
    <Statistic
      value={
        <TimerText
          variant="title"
          color="onEmphasis"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          getSeconds={timeMs =>
            getTotalSeconds(storeElapsedTime(visit, timeMs))
          }
        />
      }
      label={TEXT.visit.summary.totalTime}
    />
  );
  const storedDistance = <StoredDistanceStatistic visit={visit} />;
  const cardProps = {
    label: TEXT.visit.phases[phase],
    getSeconds: (timeMs: number) => getPhaseSeconds(visit, phase, timeMs),
  };

  if (phase !== 'traveling') {
    const first = visit.hasTravel ? storedDistance : started;
    const second = phase === 'on_site' ? expected : total;
    return <TimerCard {...cardProps} statistics={[first, second]} />;
  }
  const liveDistance = isTracking ? <LiveDistanceStatistic /> : null;
  const distance = visit.manualMiles === null ? liveDistance : storedDistance;
  return (
    <TimerCard {...cardProps} statistics={distance && [distance, started]} />
  );
}
