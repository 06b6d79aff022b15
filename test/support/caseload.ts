import { createId } from '../../src/domain/ids';
import { buildAppointment } from './factories';

const DAY_MS = 86_400_000;

/** The [entity, record] pairs of a finished visit with its note. */
export function buildPastVisit(user, patient, daysAgo, noteOverrides = {}) {
  const start = new Date(Date.now() - daysAgo * DAY_MS).toISOString();
  const appointment = buildAppointment(user, patient, {
    start,
    status: 'completed',
  });
  const visit = {
    id: createId(),
    appointmentId: appointment.id,
    clinicianId: user.id,
    phase: 'done',
  };
  const note = {
    id: createId(),
    visitId: visit.id,
    authorId: user.id,
    transcript: '',
    subjective: 'Knee is stiff in the morning.',
    objective: 'R knee flexion 90°.',
    assessment: 'Less swelling, 90°',
    plan: 'Continue 2×/week.',
    status: 'signed',
    signedAt: start,
    icdCodes: null,
    cptCodes: null,
    ...noteOverrides,
  };
  return [
    ['appointment', appointment],
    ['visit', visit],
    ['note', note],
  ];
}

export function saveRecords(device, records) {
  return device.session.records.transact(transaction =>
    records.forEach(([entity, record]) => transaction.save(entity, record)),
  );
}
