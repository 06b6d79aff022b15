import type { Transaction } from '../../database/RecordStore';
import { clearTrack } from '../../database/trackRepository';
import {
  getActiveVisit,
  getVisitDetail,
  getVisitNoteStatus,
  type VisitDetail,
} from '../../database/visitRepository';
import { createId } from '../../domain/ids';
import {
  correctPhaseTimes,
  enterPhase,
  getNextPhase,
  getPreviousPhase,
  revertPhase,
  type Phase,
  type TimedPhase,
} from '../../domain/phases';
import type { Visit } from '../../domain/records';
import { revertAttempt } from '../../domain/visitAttempts';
import type { Session } from '../../session/openSession';
import { logVisitTrip } from '../mileage/tripActions';
import { buildVisitTrip, getVisitTripId } from './visitTrip';

type VisitChange = (
  detail: VisitDetail,
  transaction: Transaction,
) => Promise<boolean>;

/** Applies `change` only if the stored visit is in `phase`, so a repeated tap changes nothing. */
function changeVisit(
  session: Session,
  { id, phase }: Pick<Visit, 'id' | 'phase'>,
  change: VisitChange,
): Promise<boolean> {
  return session.records.transact(async transaction => {
    const detail = await getVisitDetail(session.database, id);
    return detail?.visit.phase === phase && change(detail, transaction);
  });
}

async function leavePhase(
  { services, tracker }: Session,
  visit: Visit,
  nextPhase: Phase,
): Promise<Visit> {
  return {
    ...enterPhase(visit, nextPhase, services.clock.getTime()),
    ...(visit.phase === 'traveling' && (await tracker.measure(visit.id))),
  };
}

async function saveEndedVisit(
  session: Session,
  transaction: Transaction,
  detail: VisitDetail,
): Promise<void> {
  const { visit, appointment } = detail;
  transaction.save('appointment', {
    ...appointment,
    status: visit.notSeenReason ? 'missed' : 'completed',
  });
  transaction.save('visit', visit);
  if (visit.hasTravel) {
    await logVisitTrip(session, transaction, buildVisitTrip(detail));
  }
}

export function advanceVisit(
  session: Session,
  shownVisit: Pick<Visit, 'id' | 'phase'>,
): Promise<boolean> {
  return changeVisit(session, shownVisit, async (detail, transaction) => {
    const { phase } = detail.visit;
    if (phase === 'done') {
      return false;
    }
    const visit = await leavePhase(session, detail.visit, getNextPhase(phase));
    if (visit.phase === 'done') {
      await saveEndedVisit(session, transaction, { ...detail, visit });
    } else {
      transaction.save('visit', visit);
    }
    return true;
  });
}

/** Goes back one phase. A finished visit reopens, without its trip, unless another is running. */
export function undoAdvance(
  session: Session,
  shownVisit: Pick<Visit, 'id' | 'phase'>,
): Promise<boolean> {
  const { database, records, userId } = session;
  return changeVisit(session, shownVisit, async (detail, transaction) => {
    const { visit, appointment } = detail;
    if (!getPreviousPhase(visit)) {
      return false;
    }
    if (visit.phase === 'done') {
      if (await getActiveVisit(database, userId)) {
        return false;
      }
      transaction.save('appointment', {
        ...appointment,
        status: 'in_progress',
      });
      if (await records.get('trip', getVisitTripId(visit))) {
        transaction.remove('trip', getVisitTripId(visit));
      }
    }
    transaction.save('visit', revertPhase(visit));
    return true;
  });
}

export function markNotSeen(
  session: Session,
  shownVisit: Visit,
  notSeenReason: string,
): Promise<boolean> {
  return changeVisit(session, shownVisit, async (detail, transaction) => {
    const visit = await leavePhase(session, detail.visit, 'done');
    await saveEndedVisit(session, transaction, {
      ...detail,
      visit: { ...visit, notSeenReason },
    });
    return true;
  });
}

/**
 * Returns the appointment to its state before the start, and keeps any miles. Refuses a visit
 * with a note.
 */
export function cancelStart(
  session: Session,
  shownVisit: Visit,
): Promise<boolean> {
  return changeVisit(session, shownVisit, async (detail, transaction) => {
    if (await getVisitNoteStatus(session.database, shownVisit.id)) {
      return false;
    }
    const visit = await leavePhase(session, detail.visit, 'done');
    const trip = buildVisitTrip({ ...detail, visit });
    if (trip.miles > 0) {
      await logVisitTrip(session, transaction, {
        ...trip,
        id: createId(),
        visitId: null,
      });
    }
    const notSeenVisit = revertAttempt(visit);
    transaction.save('appointment', {
      ...detail.appointment,
      status: notSeenVisit ? 'missed' : 'scheduled',
    });
    if (notSeenVisit) {
      transaction.save('visit', notSeenVisit);
    } else {
      transaction.remove('visit', visit.id);
    }
    clearTrack(transaction);
    return true;
  });
}

export function correctVisitTimes(
  session: Session,
  shownVisit: Visit,
  secondsByPhase: Partial<Record<TimedPhase, number>>,
  reason: string,
): Promise<boolean> {
  return changeVisit(session, shownVisit, async ({ visit }, transaction) => {
    const currentTimeMs = session.services.clock.getTime();
    transaction.save(
      'visit',
      correctPhaseTimes(visit, secondsByPhase, reason, currentTimeMs),
    );
    return true;
  });
}

export function setManualMiles(
  { records }: Session,
  visitId: string,
  manualMiles: number,
  manualReason: string,
): Promise<void> {
  return records.update('visit', visitId, { manualMiles, manualReason });
}
