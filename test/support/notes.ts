import { deriveId } from '../../src/domain/ids';
import { buildEmptyNote } from '../../src/domain/notes/note';
import { buildAppointment, buildPatient } from './factories';

const MINUTE_MS = 60_000;

export const SECTION_TEXTS = {
  subjective:
    'Morning stiffness, pain 3/10. Sleeping through the night. Denies falls.',
  objective:
    'R knee flexion 98°, extension lacking 5°. Walked 150 ft with cane, standby assist.',
  assessment:
    'Motion and gait are improving. Stairs remain limited by quad weakness.',
  plan: 'Continue 2×/week. Progress step-ups and begin outdoor walking.',
};

/** A visit in its documenting phase. `note` is null unless overrides for it are given. */
export function buildVisitNote(user, overrides = {}) {
  const patient = buildPatient(user, overrides.patient);
  const appointment = buildAppointment(user, patient, {
    status: overrides.visit?.phase === 'done' ? 'completed' : 'in_progress',
    ...overrides.appointment,
  });
  const startMs = Date.parse(appointment.start);
  const visit = {
    id: deriveId('visit', user.id, appointment.id),
    appointmentId: appointment.id,
    clinicianId: user.id,
    phase: 'documenting',
    phaseStartedAt: appointment.start,
    arrivedAt: new Date(startMs - 45 * MINUTE_MS).toISOString(),
    departedAt: appointment.start,
    timeZone: 'America/New_York',
    ...overrides.visit,
  };
  const note = overrides.note
    ? { ...buildEmptyNote(visit), ...overrides.note }
    : null;
  return { patient, appointment, visit, note };
}

export function listEntityRecords(visitNote) {
  return Object.entries(visitNote).filter(([, record]) => record);
}

export async function saveVisitNote(device, overrides) {
  const visitNote = buildVisitNote(device.user, overrides);
  for (const [entity, record] of listEntityRecords(visitNote)) {
    await device.session.records.save(entity, record);
  }
  return visitNote;
}
