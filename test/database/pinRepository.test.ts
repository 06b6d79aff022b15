import fc from 'fast-check';
import {
  getPinBounds,
  listNearestPatients,
  listPinClusters,
} from '../../src/database/pinRepository';
import { fitBounds, fitRegion } from '../../src/domain/mapLayout';
import { createDevice } from '../support/device';
import { buildPatient } from '../support/factories';

const SPOT = { lat: 39.3, lng: -76.6 };
const CASELOAD = Array.from({ length: 2000 }, (_, index) => ({
  lat: SPOT.lat + Math.sin(index) / 10,
  lng: SPOT.lng + Math.cos(index * 7.3) / 10,
}));

async function createCaseload(patientFields) {
  const { session, user, fakes } = await createDevice();
  fakes.environment.isAirplaneMode.set(true);
  const patients = patientFields.map(fields => buildPatient(user, fields));
  await session.records.transact(transaction =>
    patients.forEach(patient => transaction.save('patient', patient)),
  );
  return { database: session.database, ids: patients.map(({ id }) => id) };
}

test('2,000 patients never need more than 200 markers at any zoom', async () => {
  const { database } = await createCaseload(CASELOAD);

  await fc.assert(
    fc.asyncProperty(
      fc.double({ min: 0.001, max: 50, noNaN: true }),
      async span => {
        const region = { ...SPOT, latSpan: span, lngSpan: span };

        const clusters = await listPinClusters(database, region, []);

        expect(clusters.length).toBeLessThanOrEqual(200);
      },
    ),
    { seed: 1 },
  );
});

test('a fitted region shows every patient exactly once', async () => {
  const { database, ids } = await createCaseload(CASELOAD);

  const region = fitBounds(await getPinBounds(database));
  const clusters = await listPinClusters(database, region, []);

  expect(clusters.flatMap(cluster => cluster.patientIds).sort()).toEqual(
    ids.sort(),
  );
});

test('a small caseload merges only the pins on one spot', async () => {
  const pins = [SPOT, SPOT, SPOT, { ...SPOT, lat: 39.3001 }];
  const { database } = await createCaseload(pins);

  const clusters = await listPinClusters(database, fitRegion(pins), []);

  expect(
    clusters.map(({ lat, patientIds }) => [lat, patientIds.length]),
  ).toEqual([
    [39.3, 3],
    [39.3001, 1],
  ]);
});

test('clusters omit excluded, deleted and unlocated patients', async () => {
  const { database, ids } = await createCaseload([
    SPOT,
    SPOT,
    { ...SPOT, deletedAt: '2026-01-01T00:00:00.000Z' },
    { lat: null, lng: null },
  ]);

  const clusters = await listPinClusters(database, fitRegion([SPOT]), [ids[0]]);

  expect(clusters.map(cluster => cluster.patientIds)).toEqual([[ids[1]]]);
});

test('a caseload without pins has no bounds', async () => {
  const { database } = await createCaseload([{ lat: null, lng: null }]);

  expect(await getPinBounds(database)).toBeNull();
});

test('a degree of longitude counts as shorter than one of latitude', async () => {
  const { database, ids } = await createCaseload([
    { ...SPOT, lat: SPOT.lat + 0.01 },
    { ...SPOT, lng: SPOT.lng + 0.012 },
  ]);

  const patients = await listNearestPatients(database, SPOT, [], 1);

  expect(patients.map(patient => patient.id)).toEqual([ids[1]]);
});
