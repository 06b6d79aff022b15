import type { Schemas, Visit } from './records';

export type VisitAttempt = Schemas['VisitAttempt'];

/** The earlier attempts of `visit`, followed by its current one. */
export function listAttempts(visit: Visit): VisitAttempt[] {
  return [
    ...visit.earlierAttempts,
    {
      startedAt: visit.startedAt,
      date: visit.date,
      timeZone: visit.timeZone,
      hasTravel: visit.hasTravel,
      phaseStartedAt: visit.phaseStartedAt,
      travelSec: visit.travelSec,
      onSiteSec: visit.onSiteSec,
      docSec: visit.docSec,
      arrivedAt: visit.arrivedAt,
      departedAt: visit.departedAt,
      timeCorrections: visit.timeCorrections,
      distanceMeters: visit.distanceMeters,
      reviewReasons: visit.reviewReasons,
      manualMiles: visit.manualMiles,
      manualReason: visit.manualReason,
      notSeenReason: visit.notSeenReason,
    },
  ];
}

/** The visit as it was before its current attempt started, or null during the first attempt. */
export function revertAttempt(visit: Visit): Visit | null {
  const attempt = visit.earlierAttempts.at(-1);
  return attempt
    ? {
        ...visit,
        ...attempt,
        phase: 'done',
        earlierAttempts: visit.earlierAttempts.slice(0, -1),
      }
    : null;
}
