import { TEXT } from '../../constant/text';
import { formatDistance } from '../../domain/distance';
import type { Schemas, Units } from '../../domain/records';
import { formatDuration } from '../../utils/format';

/** "14 min · 5.8 mi". Two approximate pins in one ZIP code coincide, and have no figures. */
export function formatDrive(
  drive: Pick<Schemas['RouteLeg'], 'driveSeconds' | 'distanceMeters'>,
  units: Units,
): string {
  return drive.distanceMeters === 0
    ? TEXT.schedule.nearby
    : `${formatDuration(Math.max(60, drive.driveSeconds))} · ${formatDistance(
        drive.distanceMeters,
        units,
      )}`;
}
