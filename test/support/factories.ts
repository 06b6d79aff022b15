import { createId } from '../../src/domain/ids';

const updatedAt = '2026-01-01T00:00:00.000Z';

export function buildUser(overrides = {}) {
  return {
    id: createId(),
    email: 'dana@curbnote.example',
    displayName: 'Dana Whitfield',
    credentials: 'PT, DPT',
    discipline: 'PT',
    orgId: null,
    role: 'solo',
    billingEnabled: false,
    theme: 'system',
    units: 'mi',
    isOnboarded: true,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildPatient(user, overrides = {}) {
  return {
    id: createId(),
    orgId: user.orgId,
    ownerId: user.id,
    firstName: 'Walter',
    lastName: 'Okafor',
    mrn: '204817',
    dob: '1952-03-04',
    diagnosis: 'Right total knee replacement',
    precautions: '',
    address: '724 S Ann St, Baltimore, MD 21231',
    city: 'Baltimore',
    zip: '21231',
    lat: 39.2829,
    lng: -76.5915,
    pinPrecision: 'manual',
    phone: null,
    payer: null,
    deletedAt: null,
    updatedAt,
    ...overrides,
  };
}

export function buildAppointment(user, patient, overrides = {}) {
  return {
    id: createId(),
    patientId: patient.id,
    clinicianId: user.id,
    start: new Date().toISOString(),
    durationMin: 45,
    fixedTime: false,
    sortIndex: 0,
    type: 'routine',
    status: 'scheduled',
    notes: '',
    seriesId: null,
    updatedAt,
    ...overrides,
  };
}
