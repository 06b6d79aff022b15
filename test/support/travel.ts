import { createId, deriveId } from '../../src/domain/ids';

export function buildTrip(user, overrides = {}) {
  const miles = overrides.miles ?? 5.8;
  return {
    id: createId(),
    ownerId: user.id,
    visitId: null,
    date: '2026-06-30',
    startedAt: null,
    miles,
    measuredMiles: miles,
    manual: false,
    reason: null,
    reviewReasons: [],
    purpose: 'Patient visit',
    category: 'business',
    destinationCity: 'Baltimore',
    destinationZip: '21231',
    updatedAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildRate(user, year, centsPerMile, effectiveDate = null) {
  return {
    id: deriveId('mileageRate', user.id, effectiveDate ?? `${year}-01-01`),
    year,
    centsPerMile,
    effectiveDate,
    updatedAt: '2026-01-01T00:00:00.000Z',
  };
}
