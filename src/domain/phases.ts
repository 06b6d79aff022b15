import { toInstant } from './dates';
import type { Visit } from './records';
import type { VisitAttempt } from './visitAttempts';

export type Phase = Visit['phase'];
export type TimedPhase = Exclude<Phase, 'done'>;

export const TIMED_PHASES = ['traveling', 'on_site', 'documenting'] as const;
export const PHASES = [...TIMED_PHASES, 'done'] as const;

const COUNTER_FIELDS = {
  traveling: 'travelSec',
  on_site: 'onSiteSec',
  documenting: 'docSec',
} as const;

const MAX_PLAUSIBLE_SECONDS: Record<TimedPhase, number> = {
  traveling: 3 * 3600,
  on_site: 5 * 3600,
  documenting: 2 * 3600,
};

export function getNextPhase(phase: TimedPhase): Phase {
  return PHASES[PHASES.indexOf(phase) + 1];
}

/** Null in the phase that the visit started in, and for a visit that ended as not seen. */
export function getPreviousPhase(visit: Visit): TimedPhase | null {
  const phase = TIMED_PHASES[PHASES.indexOf(visit.phase) - 1];
  return !phase ||
    visit.notSeenReason ||
    (phase === 'traveling' && !visit.hasTravel)
    ? null
    : phase;
}

/** The timed phases that the visit has been in. */
export function listEnteredPhases(visit: Visit): TimedPhase[] {
  const phaseIndex = PHASES.indexOf(visit.phase);
  return TIMED_PHASES.slice(visit.hasTravel ? 0 : 1, phaseIndex + 1).filter(
    (phase, index) =>
      index === 0 || !visit.notSeenReason || visit[COUNTER_FIELDS[phase]] > 0,
  );
}

/** The stored counter plus, for the running phase, the time since `phaseStartedAt`. */
export function getPhaseSeconds(
  visit: Visit,
  phase: TimedPhase,
  currentTimeMs: number,
): number {
  const elapsedMs =
    visit.phase === phase && visit.phaseStartedAt
      ? currentTimeMs - Date.parse(visit.phaseStartedAt)
      : 0;
  return (
    visit[COUNTER_FIELDS[phase]] + Math.max(0, Math.floor(elapsedMs / 1000))
  );
}

export function getTotalSeconds(visit: VisitAttempt): number {
  return visit.travelSec + visit.onSiteSec + visit.docSec;
}

/**
 * When the attempt began. Corrected times that exceed the elapsed time move this back, because
 * the timer was started late.
 */
export function getStartMs(attempt: VisitAttempt): number | null {
  const { startedAt, phaseStartedAt } = attempt;
  return startedAt && phaseStartedAt
    ? Math.min(
        Date.parse(startedAt),
        Date.parse(phaseStartedAt) - getTotalSeconds(attempt) * 1000,
      )
    : null;
}

/** After a correction, arrival and departure follow from the counters, not from the taps. */
function alignWithCorrections(visit: Visit): Visit {
  const startMs = getStartMs(visit);
  if (startMs === null || visit.timeCorrections.length === 0) {
    return visit;
  }
  const arrivalMs = startMs + visit.travelSec * 1000;
  return {
    ...visit,
    arrivedAt: visit.arrivedAt && toInstant(arrivalMs),
    departedAt:
      visit.departedAt && toInstant(arrivalMs + visit.onSiteSec * 1000),
  };
}

/** Adds the running time to the current phase's counter. */
export function storeElapsedTime(visit: Visit, currentTimeMs: number): Visit {
  const { phase } = visit;
  return phase === 'done'
    ? visit
    : {
        ...visit,
        [COUNTER_FIELDS[phase]]: getPhaseSeconds(visit, phase, currentTimeMs),
        phaseStartedAt: toInstant(currentTimeMs),
      };
}

export function enterPhase(
  visit: Visit,
  phase: Phase,
  currentTimeMs: number,
): Visit {
  const instant = toInstant(currentTimeMs);
  return alignWithCorrections({
    ...storeElapsedTime(visit, currentTimeMs),
    phase,
    arrivedAt: visit.phase === 'traveling' ? instant : visit.arrivedAt,
    departedAt: visit.phase === 'on_site' ? instant : visit.departedAt,
  });
}

/** Keeps `phaseStartedAt`, so the time since the undone tap counts in the previous phase. */
export function revertPhase(visit: Visit): Visit {
  const phase = getPreviousPhase(visit);
  if (!phase || visit.phase === 'done') {
    return { ...visit, phase: phase ?? visit.phase };
  }
  const undoneField = COUNTER_FIELDS[visit.phase];
  const field = COUNTER_FIELDS[phase];
  return {
    ...visit,
    phase,
    [undoneField]: 0,
    [field]: visit[field] + visit[undoneField],
    arrivedAt: phase === 'traveling' ? null : visit.arrivedAt,
    departedAt: null,
  };
}

/** Sets the given counters, records each change, and moves arrival and departure to match. */
export function correctPhaseTimes(
  visit: Visit,
  secondsByPhase: Partial<Record<TimedPhase, number>>,
  reason: string,
  currentTimeMs: number,
): Visit {
  const corrected = { ...storeElapsedTime(visit, currentTimeMs) };
  for (const phase of TIMED_PHASES) {
    const correctedSec = secondsByPhase[phase];
    if (correctedSec !== undefined) {
      const originalSec = corrected[COUNTER_FIELDS[phase]];
      const correctedAt = toInstant(currentTimeMs);
      corrected[COUNTER_FIELDS[phase]] = correctedSec;
      corrected.timeCorrections = [
        ...corrected.timeCorrections,
        { phase, originalSec, correctedSec, reason, correctedAt },
      ];
    }
  }
  return alignWithCorrections(corrected);
}

/** The first phase that is so long that its timer was probably left running. */
export function findImplausiblePhase(
  visit: Visit,
  currentTimeMs: number,
): TimedPhase | undefined {
  return TIMED_PHASES.find(phase => {
    const maxSeconds = MAX_PLAUSIBLE_SECONDS[phase];
    return (
      getPhaseSeconds(visit, phase, currentTimeMs) > maxSeconds &&
      !visit.timeCorrections.some(
        correction =>
          correction.phase === phase && correction.correctedSec > maxSeconds,
      )
    );
  });
}
