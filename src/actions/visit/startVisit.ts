import { clearTrack, replaceTrack } from '../../database/trackRepository';
import {
  getActiveVisit,
  type VisitDetail,
} from '../../database/visitRepository';
import { toInstant, toLocalDate } from '../../domain/dates';
import { deriveId } from '../../domain/ids';
import type { Visit } from '../../domain/records';
import { listAttempts, type VisitAttempt } from '../../domain/visitAttempts';
import type { Session } from '../../session/openSession';
import { finishDrive } from '../mileage/tripActions';
import { buildVisitTripDetails, getVisitTripId } from './visitTrip';

export type StartPhase = 'traveling' | 'on_site';

export type StartResult =
  | { status: 'started' | 'resumed' | 'finished'; visitId: string }
  | { status: 'blocked'; activeVisit: VisitDetail };

function buildVisit(
  { userId, services }: Session,
  appointmentId: string,
  phase: StartPhase,
  earlierAttempts: VisitAttempt[],
): Visit {
  const instant = toInstant(services.clock.getTime());
  return {
    id: deriveId('visit', userId, appointmentId),
    appointmentId,
    clinicianId: userId,
    phase,
    travelSec: 0,
    onSiteSec: 0,
    docSec: 0,
    phaseStartedAt: instant,
    startedAt: instant,
    date: toLocalDate(instant),
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    hasTravel: phase === 'traveling',
    arrivedAt: phase === 'on_site' ? instant : null,
    departedAt: null,
    distanceMeters: 0,
    reviewReasons: [],
    manualMiles: null,
    manualReason: null,
    notSeenReason: null,
    timeCorrections: [],
    earlierAttempts,
    isNoteSkipped: false,
    updatedAt: instant,
  };
}

/** The result when no new visit can start. A visit that ended as not seen can start again. */
export async function findExistingVisit(
  { database, records, userId }: Session,
  appointmentId: string,
): Promise<StartResult | null> {
  const visitId = deriveId('visit', userId, appointmentId);
  const visit = await records.get('visit', visitId);
  if (visit && !visit.notSeenReason) {
    return { status: visit.phase === 'done' ? 'finished' : 'resumed', visitId };
  }
  const activeVisit = await getActiveVisit(database, userId);
  return activeVisit && { status: 'blocked', activeVisit };
}

/** Logs a running drive first. Resolves once tracking runs or has been refused. */
export async function startVisit(
  session: Session,
  appointmentId: string,
  phase: StartPhase = 'traveling',
): Promise<StartResult> {
  const { records, tracker } = session;
  await finishDrive(session);
  const result = await records.transact<StartResult>(async transaction => {
    const existing = await findExistingVisit(session, appointmentId);
    if (existing) {
      return existing;
    }
    const appointment = await records.get('appointment', appointmentId);
    const patient =
      appointment && (await records.get('patient', appointment.patientId));
    if (!appointment || !patient) {
      throw new Error(`appointmentId=${appointmentId} is not on this phone`);
    }
    const notSeenVisit = await records.get(
      'visit',
      deriveId('visit', session.userId, appointmentId),
    );
    const visit = buildVisit(
      session,
      appointmentId,
      phase,
      notSeenVisit ? listAttempts(notSeenVisit) : [],
    );
    transaction.save('appointment', { ...appointment, status: 'in_progress' });
    transaction.save('visit', visit);
    if (visit.hasTravel) {
      replaceTrack(transaction, {
        id: visit.id,
        tripId: getVisitTripId(visit),
        startedAt: visit.updatedAt,
        isVisit: true,
        details: { ...buildVisitTripDetails(patient), category: 'business' },
      });
    } else {
      clearTrack(transaction);
    }
    return { status: 'started', visitId: visit.id };
  });
  if (result.status === 'started') {
    await tracker.requestTracking();
  }
  return result;
}
